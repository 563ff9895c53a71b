import { getSearchIndex } from './searchIndex';

const CORRECTABLE_TERM = /^[a-z]{4,20}$/;
const MIN_TWO_EDIT_TERM_LENGTH = 7;
const MIN_PREFIX_LENGTH = 5;
const IGNORED_SUFFIX_LENGTH = 3;

/** The index measures Levenshtein distance, where a transposition would count as two edits. */
function listTranspositions(term: string): string[] {
  return Array.from(
    term.slice(1),
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

/** Yields lists of words that may hold the intended one, likeliest list first. */
function* generateCandidateLists(term: string): Generator<string[], void> {
  const { listSimilarTerms, listPrefixPostings } = getSearchIndex().invertedIndex;
  yield [...listSimilarTerms(term, 1), ...listTranspositions(term)];
  if (term.length < MIN_TWO_EDIT_TERM_LENGTH) return;
  // An unfinished word with a typo near its end is many edits from the whole word.
  const prefix = term.slice(0, Math.max(MIN_PREFIX_LENGTH, term.length - IGNORED_SUFFIX_LENGTH));
  yield Array.from(new Set(listPrefixPostings(prefix).map(posting => posting.term)));
  yield listSimilarTerms(term, 2);
}

function countDocuments(word: string): number {
  return getSearchIndex().invertedIndex.listPostings(word).length;
}

/** Returns the most frequent of the indexed words that are nearest to a misspelt `term`. */
export function findCorrection(term: string): string | undefined {
  if (!CORRECTABLE_TERM.test(term)) return undefined;
  for (const candidates of generateCandidateLists(term)) {
    const [correction] = candidates
      .filter(word => countDocuments(word) > 0)
      // A typo rarely changes the first letter, except by swapping it with the second.
      .filter(word => word[0] === term[0] || word.startsWith(term[1] + term[0]))
      .sort((first, second) => countDocuments(second) - countDocuments(first));
    if (correction) return correction;
  }
  return undefined;
}
