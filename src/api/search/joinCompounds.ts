import { isInName } from './invertedIndex';
import { getSearchIndex } from './searchIndex';

const MIN_COMPOUND_PART_LENGTH = 3;

function isSplitCompound(firstPart: string, secondPart: string): boolean {
  if (Math.min(firstPart.length, secondPart.length) < MIN_COMPOUND_PART_LENGTH) return false;
  return getSearchIndex()
    .invertedIndex.listPostings(firstPart + secondPart)
    .some(isInName);
}

/** Joins adjacent terms that a record's name spells as one word, such as wave and length. */
export function joinCompounds(terms: readonly string[]): string[] {
  const joinedTerms: string[] = [];
  for (const term of terms) {
    const lastIndex = joinedTerms.length - 1;
    if (lastIndex >= 0 && isSplitCompound(joinedTerms[lastIndex], term))
      joinedTerms[lastIndex] += term;
    else joinedTerms.push(term);
  }
  return joinedTerms;
}
