import { findCorrection } from './correctSpelling';
import { FIELDS, isInName, type Posting } from './invertedIndex';
import { getSearchIndex, markBigram } from './searchIndex';
import { getStem } from './terms';

interface DocumentMatch {
  /** About 1 for the whole word in the name; less for other fields and for related words. */
  weight: number;
  fieldMask: number;
}

/** How well each document matches one query term. */
export interface TermMatches {
  /** Keyed by document id. */
  documents: ReadonlyMap<number, DocumentMatch>;
  inverseDocumentFrequency: number;
}

/** The last or only term of a query may be unfinished. */
type TermPosition = 'inner' | 'last' | 'only';

interface WordMatches extends TermMatches {
  typedTerm: string;
  position: TermPosition;
  /** `typedTerm` or its correction. */
  term: string;
  /** 1 if `typedTerm` has matches, less if only its correction has, and otherwise 0. */
  confidence: number;
}

const FIELD_WEIGHTS = [
  { field: FIELDS.name, weight: 1 },
  { field: FIELDS.bigrams, weight: 0.9 },
  { field: FIELDS.keywords, weight: 0.8 },
  { field: FIELDS.details, weight: 0.7 },
  { field: FIELDS.context, weight: 0.25 },
];
/** The share of its weight that a field adds when the term is in a better field too. */
const SECONDARY_FIELD_FACTOR = 0.1;
/** Added to a term's frequency, so that one incidental word cannot outweigh the subject. */
const FREQUENCY_SMOOTHING = 10;
const RELATED_WORD_SIMILARITY = 0.55;
const CORRECTION_CONFIDENCE = 0.6;
/** A finished word of this length also matches as a prefix, as in "grav potential". */
const MIN_ABBREVIATION_LENGTH = 4;

let previousWords: readonly WordMatches[] = [];
const weightsByFieldMask: number[] = [];

function getFieldsWeight(fieldMask: number): number {
  const weights = FIELD_WEIGHTS.map(({ field, weight }) => (fieldMask & field ? weight : 0));
  const maxWeight = Math.max(...weights);
  const totalWeight = weights.reduce((sum, weight) => sum + weight);
  return maxWeight + SECONDARY_FIELD_FACTOR * (totalWeight - maxWeight);
}

/** Weighs each document by its best word, which may be `queryTerm` or a word related to it. */
function weighPostings(postings: readonly Posting[], queryTerm: string): TermMatches {
  const documents = new Map<number, DocumentMatch>();
  let frequency = 0;
  postings.forEach(({ term, documentId, fieldMask }) => {
    weightsByFieldMask[fieldMask] ??= getFieldsWeight(fieldMask);
    const similarity = term === queryTerm ? 1 : RELATED_WORD_SIMILARITY;
    const weight = similarity * weightsByFieldMask[fieldMask];
    const previousWeight = documents.get(documentId)?.weight ?? 0;
    if (weight <= previousWeight) return;
    documents.set(documentId, { weight, fieldMask });
    frequency += weight - previousWeight;
  });
  return {
    documents,
    inverseDocumentFrequency: Math.log(
      1 + getSearchIndex().entries.length / (FREQUENCY_SMOOTHING + frequency),
    ),
  };
}

function searchBigram(term: string): readonly Posting[] {
  return getSearchIndex().invertedIndex.listPostings(markBigram(term));
}

function searchWholeTerm(term: string): Posting[] {
  return getSearchIndex().invertedIndex.listPostings(term).concat(searchBigram(term));
}

function searchNamePrefix(prefix: string): Posting[] {
  return getSearchIndex()
    .invertedIndex.listPrefixPostings(prefix)
    .filter(isInName)
    .map(({ term, documentId }) => ({ term, documentId, fieldMask: FIELDS.name }));
}

function searchInitial(letter: string): Posting[] {
  return getSearchIndex()
    .entries.filter(({ nameTerms }) => nameTerms[0][0] === letter)
    .map(({ id, nameTerms }) => ({ term: nameTerms[0], documentId: id, fieldMask: FIELDS.name }));
}

function searchTerm(term: string, position: TermPosition): Posting[] {
  const isPrefix = position !== 'inner' || term.length >= MIN_ABBREVIATION_LENGTH;
  if (!isPrefix || /^\d/.test(term)) return searchWholeTerm(term);
  // The first letter of a further word says too little to change the results.
  if (term.length === 1) return position === 'only' ? searchInitial(term) : [];
  if (term.length === 2) return searchNamePrefix(term).concat(searchWholeTerm(term));
  return getSearchIndex()
    .invertedIndex.listPrefixPostings(getStem(term))
    .concat(searchBigram(term));
}

/** Matches `typedTerm`, its completions and words with its stem; failing those, its correction. */
function matchWord(typedTerm: string, position: TermPosition): WordMatches {
  const typedPostings = searchTerm(typedTerm, position);
  const correction = typedPostings.length === 0 ? findCorrection(typedTerm) : undefined;
  const term = correction ?? typedTerm;
  const postings = correction ? searchWholeTerm(correction) : typedPostings;
  const confidence = correction ? CORRECTION_CONFIDENCE : Math.min(1, postings.length);
  return { ...weighPostings(postings, term), typedTerm, position, term, confidence };
}

function getTermPosition(index: number, termCount: number): TermPosition {
  if (termCount === 1) return 'only';
  return index === termCount - 1 ? 'last' : 'inner';
}

/** Matches each term of a query. A keystroke changes one term, so the others are reused. */
export function matchWords(terms: readonly string[]): readonly WordMatches[] {
  previousWords = terms.map((term, index) => {
    const position = getTermPosition(index, terms.length);
    const previousWord = previousWords[index];
    const isUnchanged = previousWord?.typedTerm === term && previousWord.position === position;
    return isUnchanged ? previousWord : matchWord(term, position);
  });
  return previousWords;
}

/** Matches two joined query terms, as adjacent words or as one word. */
export function matchBigram(bigram: string): TermMatches {
  return weighPostings(searchWholeTerm(bigram), bigram);
}
