import { getSearchIndex, type IndexEntry } from './searchIndex';
import { listLetterKeys, listLiteralKeys } from './symbolKeys';

function searchKey(key: string, isPrefix: boolean): IndexEntry[] {
  const { invertedIndex, entries } = getSearchIndex();
  const postings = isPrefix
    ? invertedIndex.listPrefixPostings(key)
    : invertedIndex.listPostings(key);
  return postings
    .map(posting => entries[posting.documentId])
    .sort((first, second) => second.boost - first.boost || first.id - second.id);
}

/**
 * Returns the records whose symbol or equation is the whole of `query` or, if there are none, the
 * formulas with the same letters. The formulas whose equation starts with `query` follow. A record
 * can occur more than once.
 */
export function searchSymbols(query: string): IndexEntry[] {
  const literalKeys = listLiteralKeys(query);
  const wholeMatches = literalKeys.flatMap(key => searchKey(key, false));
  const prefixMatches = query.includes('=') ? literalKeys.flatMap(key => searchKey(key, true)) : [];
  const letterMatches = listLetterKeys(query).map(key => searchKey(key, false));
  const closestMatches = [wholeMatches, ...letterMatches].find(matches => matches.length > 0) ?? [];
  return closestMatches.concat(prefixMatches);
}
