import type { Query } from 'minisearch';
import { getSearchIndex, WORD_FIELDS } from './searchIndex';

const CORRECTABLE_TERM = /^[a-z]{4,20}$/;
const MIN_TWO_EDIT_TERM_LENGTH = 7;
const MIN_COMPOUND_PART_LENGTH = 3;
const MIN_PREFIX_LENGTH = 5;
const IGNORED_SUFFIX_LENGTH = 3;

/** The index measures Levenshtein distance, where a transposition would count as two edits. */
function listTranspositions(term: string): string[] {
  return Array.from(
    term.slice(1),
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

/** Returns the queries that may find the intended word, likeliest first. */
function listCorrectionQueries(term: string): Query[] {
  const oneEditQuery = { queries: [{ queries: [term], fuzzy: 1 }, ...listTranspositions(term)] };
  if (term.length < MIN_TWO_EDIT_TERM_LENGTH) return [oneEditQuery];
  // An unfinished word with a typo near its end is many edits from the whole word.
  const prefix = term.slice(0, Math.max(MIN_PREFIX_LENGTH, term.length - IGNORED_SUFFIX_LENGTH));
  return [oneEditQuery, { queries: [prefix], prefix: true }, { queries: [term], fuzzy: 2 }];
}

function findMostFrequent(words: readonly string[]): string | undefined {
  const countsByWord = new Map<string, number>();
  words.forEach(word => countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1));
  return Array.from(countsByWord).sort((first, second) => second[1] - first[1])[0]?.[0];
}

/** Returns the most frequent of the indexed words that are nearest to a misspelt `term`. */
export function findCorrection(term: string): string | undefined {
  if (!CORRECTABLE_TERM.test(term)) return undefined;
  for (const query of listCorrectionQueries(term)) {
    const words = getSearchIndex()
      .miniSearch.search(query, { fields: WORD_FIELDS })
      .flatMap(result => result.terms)
      // A typo rarely changes the first letter, except by swapping it with the second.
      .filter(word => word[0] === term[0] || word.startsWith(term[1] + term[0]));
    if (words.length > 0) return findMostFrequent(words);
  }
  return undefined;
}

function isSplitCompound(firstPart: string, secondPart: string): boolean {
  if (Math.min(firstPart.length, secondPart.length) < MIN_COMPOUND_PART_LENGTH) return false;
  return (
    getSearchIndex().miniSearch.search(firstPart + secondPart, { fields: ['name'] }).length > 0
  );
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
