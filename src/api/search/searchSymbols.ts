import { getSearchIndex, type IndexEntry } from './searchIndex';
import { listEquationKeys, listLiteralKeys } from './symbolKeys';

function searchKey(key: string, isPrefix: boolean): IndexEntry[] {
  const { miniSearch, entries } = getSearchIndex();
  return miniSearch
    .search(key, { fields: ['symbols'], prefix: isPrefix })
    .map(result => entries[result.id])
    .sort((first, second) => second.boost - first.boost || first.id - second.id);
}

/**
 * Returns the records whose symbol or equation is the whole of `query`, closest first, then those
 * whose equation starts with it. A record can occur more than once.
 */
export function searchSymbols(query: string): IndexEntry[] {
  const wholeMatches = listEquationKeys(query).flatMap(key => searchKey(key, false));
  if (!query.includes('=')) return wholeMatches;
  return wholeMatches.concat(listLiteralKeys(query).flatMap(key => searchKey(key, true)));
}
