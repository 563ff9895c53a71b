import type { ItemKind, ItemReference } from '../catalog';
import { rankHits } from './rankHits';
import type { IndexEntry } from './searchIndex';
import { searchSymbols } from './searchSymbols';
import { searchWords } from './searchWords';
import { MAX_QUERY_LENGTH, removeStopWords } from './terms';

/** Too long for a product of symbols, as in "force = mass × acceleration". */
const LONG_WORD = /[a-z]{5}/i;

function findUnitEntry(text: string): IndexEntry | undefined {
  const isUnit = (entry: IndexEntry): boolean => entry.reference.kind === 'unit';
  return (
    searchSymbols(text).find(isUnit) ??
    rankHits(searchWords(text))
      .slice(0, 1)
      .map(hit => hit.entry)
      .find(isUnit)
  );
}

/** Returns the source unit of a query such as "km/h to m/s". */
function searchConversion(text: string): IndexEntry[] {
  const sides = text.split(' to ');
  if (sides.length !== 2) return [];
  const [source, target] = sides.map(findUnitEntry);
  return source && target ? [source] : [];
}

/**
 * Returns the records that match `query`, best first: matches of a whole symbol or equation, then
 * matches of words. Text after `MAX_QUERY_LENGTH` characters is ignored. If the index is not ready,
 * the call blocks while it completes the index.
 */
export function searchCatalog(query: string, { kind }: { kind?: ItemKind } = {}): ItemReference[] {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  const hasEqualsSign = text.includes('=');
  const symbolEntries = searchSymbols(hasEqualsSign ? text : removeStopWords(text));
  const isEquation = hasEqualsSign && (symbolEntries.length > 0 || !LONG_WORD.test(text));
  const wordEntries = isEquation ? [] : rankHits(searchWords(text)).map(hit => hit.entry);
  const references = Array.from(
    new Set([...searchConversion(text), ...symbolEntries, ...wordEntries]),
    entry => entry.reference,
  );
  return kind ? references.filter(reference => reference.kind === kind) : references;
}
