import { joinCompounds } from './joinCompounds';
import { FIELDS } from './invertedIndex';
import { matchBigram, matchWords, type TermMatches } from './matchTerm';
import { createPhraseKey, getSearchIndex, type IndexEntry, listBigrams } from './searchIndex';
import { listQueryTerms } from './terms';

export interface Hit {
  entry: IndexEntry;
  score: number;
  /** Whether the record matches every query term that the index knows. */
  isComplete: boolean;
}

/** The sum of one document's matches. */
interface MatchTotal {
  score: number;
  /** Bit n is set if the document matches query term n. */
  termMask: number;
  nameMatchCount: number;
  detailMatchCount: number;
}

/** The query terms that a document matches. */
interface TermSubset {
  /** Their share of the terms that any document matches. */
  coverage: number;
  phraseKey: string;
}

const MAX_TERM_COUNT = 8;
/** A query with fewer than one known word in three has no results. */
const MIN_MEAN_CONFIDENCE = 1 / 3;
const BIGRAM_FACTOR = 0.35;
const SPECIFICITY_BONUS = 0.7;
const EXACT_NAME_FACTOR = 1.6;
const EXACT_PHRASE_FACTOR = 1.4;
/** A query that names one of these usually asks for a property of it: "mass of Mars". */
const SUBJECT_KINDS = ['body', 'element'];
const SUBJECT_FACTOR = 2.6;

function addMatches(
  totals: Map<number, MatchTotal>,
  matches: TermMatches,
  termMask: number,
  factor: number,
): void {
  const { name: nameField, details: detailsField } = FIELDS;
  matches.documents.forEach(({ weight, fieldMask }, documentId) => {
    const total = totals.get(documentId) ?? {
      score: 0,
      termMask: 0,
      nameMatchCount: 0,
      detailMatchCount: 0,
    };
    total.score += factor * weight * matches.inverseDocumentFrequency;
    total.termMask |= termMask;
    if (fieldMask & nameField) total.nameMatchCount += 1;
    if (fieldMask & detailsField) total.detailMatchCount += 1;
    totals.set(documentId, total);
  });
}

function selectTerms(terms: readonly string[], termMask: number): string[] {
  return terms.filter((_, index) => termMask & (1 << index));
}

function getCoverage(matchCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.min(1, matchCount / totalCount);
}

function createHit(entry: IndexEntry, total: MatchTotal, { coverage, phraseKey }: TermSubset): Hit {
  const isComplete = coverage === 1;
  const isName = entry.nameKey === phraseKey;
  let phraseFactor = 1;
  if (isName && isComplete) phraseFactor = EXACT_NAME_FACTOR;
  else if (isName && SUBJECT_KINDS.includes(entry.reference.kind)) phraseFactor = SUBJECT_FACTOR;
  else if (isName || entry.keywordKeys.includes(phraseKey)) phraseFactor = EXACT_PHRASE_FACTOR;

  // Favours the record that has little in its name or its variables beyond what the query says.
  const nameCoverage = isName ? 1 : getCoverage(total.nameMatchCount, entry.nameTerms.length);
  const detailCoverage = getCoverage(total.detailMatchCount, entry.detailCount);
  const specificityFactor = 1 + SPECIFICITY_BONUS * Math.max(nameCoverage, detailCoverage ** 2);

  const score = total.score * coverage * phraseFactor * specificityFactor * entry.boost;
  return { entry, score, isComplete };
}

function createHits(totals: ReadonlyMap<number, MatchTotal>, terms: readonly string[]): Hit[] {
  let knownTermMask = 0;
  totals.forEach(total => (knownTermMask |= total.termMask));

  function createSubset(termMask: number): TermSubset {
    const matchedTerms = selectTerms(terms, termMask);
    const coverage = matchedTerms.length / selectTerms(terms, knownTermMask).length;
    return { coverage, phraseKey: createPhraseKey(matchedTerms) };
  }

  const { entries } = getSearchIndex();
  const subsetsByMask: TermSubset[] = [];
  const hits: Hit[] = [];
  totals.forEach((total, documentId) => {
    subsetsByMask[total.termMask] ??= createSubset(total.termMask);
    hits.push(createHit(entries[documentId], total, subsetsByMask[total.termMask]));
  });
  return hits;
}

/**
 * Scores the records that match any word of `query`. Each word scores by its rarity and
 * its best field, and adjacent words score again as a pair. The sum is scaled by the share of the
 * query that the record matches, and raised if the matched words are its whole name or keyword.
 */
export function searchWords(query: string): Hit[] {
  const words = matchWords(joinCompounds(listQueryTerms(query).slice(0, MAX_TERM_COUNT)));
  const totalConfidence = words.reduce((sum, word) => sum + word.confidence, 0);
  if (totalConfidence < words.length * MIN_MEAN_CONFIDENCE) return [];

  const terms = words.map(word => word.term);
  const totals = new Map<number, MatchTotal>();
  words.forEach((word, index) => addMatches(totals, word, 0b1 << index, word.confidence));
  listBigrams(terms).forEach((bigram, index) =>
    addMatches(totals, matchBigram(bigram), 0b11 << index, BIGRAM_FACTOR),
  );
  return createHits(totals, terms);
}
