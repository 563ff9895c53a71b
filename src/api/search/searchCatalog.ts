import type { ItemKind, ItemReference } from '../catalog';
import { removeWeakHits } from './removeWeakHits';
import { searchSymbols } from './searchSymbols';
import { searchWords } from './searchWords';

const MAX_QUERY_LENGTH = 200;

/**
 * Returns the records that match `query`, best first: matches of a whole symbol or equation, then
 * matches of words. Text after `MAX_QUERY_LENGTH` characters is ignored. If the index is not ready,
 * the call blocks while it completes the index.
 */
export function searchCatalog(query: string, { kind }: { kind?: ItemKind } = {}): ItemReference[] {
  const text = query.slice(0, MAX_QUERY_LENGTH);
  const symbolEntries = searchSymbols(text);
  const isKnownEquation = text.includes('=') && symbolEntries.length > 0;
  const wordEntries = isKnownEquation
    ? []
    : removeWeakHits(searchWords(text)).map(hit => hit.entry);
  const references = Array.from(
    new Set(symbolEntries.concat(wordEntries)),
    entry => entry.reference,
  );
  return kind ? references.filter(reference => reference.kind === kind) : references;
}
