import { matchBigram, matchWord, type TermMatches } from './matchTerm';
import { getSearchIndex, type IndexEntry, listBigrams } from './searchIndex';
import { listQueryTerms } from './terms';

export interface Hit {
  entry: IndexEntry;
  score: number;
  /** Whether the record matches every query term that the catalogue knows. */
  isComplete: boolean;
}

const MAX_TERM_COUNT = 8;
/** One known word in three is a question about that word; fewer is nonsense. */
const MIN_MEAN_CONFIDENCE = 1 / 3;
const BIGRAM_FACTOR = 0.35;
const NAME_COVERAGE_FACTOR = 0.6;
const EXACT_NAME_FACTOR = 1.6;
const EXACT_KEYWORD_FACTOR = 1.3;

function getPhraseFactor({ phrases }: IndexEntry, queryPhrase: string): number {
  if (phrases[0] === queryPhrase) return EXACT_NAME_FACTOR;
  return phrases.includes(queryPhrase) ? EXACT_KEYWORD_FACTOR : 1;
}

function countBits(mask: number): number {
  let bitCount = 0;
  for (let bits = mask; bits > 0; bits >>= 1) bitCount += bits & 1;
  return bitCount;
}

/** Bit n of a mask stands for query term n. */
interface Tally {
  score: number;
  termMask: number;
  nameTermMask: number;
}

function addMatches(
  tallies: Map<number, Tally>,
  matches: TermMatches,
  termMask: number,
  factor: number,
): void {
  matches.documents.forEach(({ weight, isInName }, documentId) => {
    const tally = tallies.get(documentId) ?? { score: 0, termMask: 0, nameTermMask: 0 };
    tally.score += factor * weight * matches.rarity * matches.confidence;
    tally.termMask |= termMask;
    if (isInName) tally.nameTermMask |= termMask;
    tallies.set(documentId, tally);
  });
}

/**
 * Ranks the records that match any word of `query`, best first. Each word scores by its rarity and
 * its best field, and adjacent words score again as a pair. The sum grows with the share of the
 * query that the record matches, and with the share of the record's name that the query matches.
 */
export function searchWords(query: string): Hit[] {
  const terms = listQueryTerms(query).slice(0, MAX_TERM_COUNT);
  const wordMatches = terms.map((term, index) => matchWord(term, index === terms.length - 1));
  const totalConfidence = wordMatches.reduce((sum, matches) => sum + matches.confidence, 0);
  if (totalConfidence < terms.length * MIN_MEAN_CONFIDENCE) return [];

  const tallies = new Map<number, Tally>();
  wordMatches.forEach((matches, index) => addMatches(tallies, matches, 0b1 << index, 1));
  listBigrams(terms).forEach((bigram, index) =>
    addMatches(tallies, matchBigram(bigram), 0b11 << index, BIGRAM_FACTOR),
  );

  const { entries } = getSearchIndex();
  const knownTermCount = wordMatches.filter(matches => matches.confidence > 0).length;
  const queryPhrase = terms.join(' ');
  const hits: Hit[] = [];
  tallies.forEach((tally, documentId) => {
    const entry = entries[documentId];
    const queryCoverage = Math.min(1, countBits(tally.termMask) / knownTermCount);
    const nameCoverage = Math.min(1, countBits(tally.nameTermMask) / entry.nameTermCount);
    const factor =
      queryCoverage *
      (1 + NAME_COVERAGE_FACTOR * nameCoverage) *
      getPhraseFactor(entry, queryPhrase);
    hits.push({
      entry,
      score: tally.score * factor * entry.boost,
      isComplete: queryCoverage === 1,
    });
  });
  return hits.sort(
    (first, second) => second.score - first.score || first.entry.id - second.entry.id,
  );
}
