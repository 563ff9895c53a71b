import type { ItemKind, ItemReference } from '../catalog';
import { rankHits } from './rankHits';
import { searchSymbols } from './searchSymbols';
import { searchWords } from './searchWords';
import { removeStopWords } from './terms';

const MAX_QUERY_LENGTH = 200;
/** Too long for a product of symbols, as in "force = mass × acceleration". */
const LONG_WORD = /[a-z]{5}/i;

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
    new Set(symbolEntries.concat(wordEntries)),
    entry => entry.reference,
  );
  return kind ? references.filter(reference => reference.kind === kind) : references;
}
