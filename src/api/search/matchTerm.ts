import type { SearchResult } from 'minisearch';
import { findCorrection } from './correctSpelling';
import { getSearchIndex, markBigram, WORD_FIELDS } from './searchIndex';
import { getStem } from './terms';

interface DocumentMatch {
  /** About 1 for the whole word in the name; less for other fields and for related words. */
  weight: number;
  fields: readonly string[];
}

/** How well each document matches one query term. */
export interface TermMatches {
  /** Keyed by document id. */
  documents: ReadonlyMap<number, DocumentMatch>;
  /** The inverse document frequency of the term. */
  rarity: number;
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

const FIELD_WEIGHTS: Record<string, number> = {
  name: 1,
  bigrams: 0.9,
  keywords: 0.8,
  details: 0.7,
  context: 0.25,
};
/** The share of its weight that a field adds when the term is in a better field too. */
const SECONDARY_FIELD_FACTOR = 0.1;
/** Added to a term's frequency, so that one incidental word cannot outweigh the subject. */
const RARITY_SMOOTHING = 10;
const RELATED_WORD_SIMILARITY = 0.55;
const CORRECTION_CONFIDENCE = 0.6;
/** A finished word of this length also matches as a prefix, as in "grav potential". */
const MIN_ABBREVIATION_LENGTH = 4;

let previousWords: readonly WordMatches[] = [];

function getFieldsWeight(fields: readonly string[]): number {
  let maxWeight = 0;
  let totalWeight = 0;
  for (let index = 0; index < fields.length; index++) {
    maxWeight = Math.max(maxWeight, FIELD_WEIGHTS[fields[index]]);
    totalWeight += FIELD_WEIGHTS[fields[index]];
  }
  return maxWeight + SECONDARY_FIELD_FACTOR * (totalWeight - maxWeight);
}

/** Weighs each result by its best word, which may be `term` or a word related to it. */
function weighResults(results: readonly SearchResult[], term: string): TermMatches {
  const documents = new Map<number, DocumentMatch>();
  let frequency = 0;
  results.forEach(({ id, match }) => {
    for (const word in match) {
      const similarity = word === term ? 1 : RELATED_WORD_SIMILARITY;
      const weight = similarity * getFieldsWeight(match[word]);
      const previousWeight = documents.get(id)?.weight ?? 0;
      if (weight <= previousWeight) continue;
      documents.set(id, { weight, fields: match[word] });
      frequency += weight - previousWeight;
    }
  });
  return {
    documents,
    rarity: Math.log(1 + getSearchIndex().entries.length / (RARITY_SMOOTHING + frequency)),
  };
}

function searchBigram(term: string): SearchResult[] {
  return getSearchIndex().miniSearch.search(markBigram(term), { fields: ['bigrams'] });
}

function searchWholeTerm(term: string): SearchResult[] {
  const { miniSearch } = getSearchIndex();
  return miniSearch.search(term, { fields: WORD_FIELDS }).concat(searchBigram(term));
}

function searchInitial(letter: string): SearchResult[] {
  const { miniSearch, entries } = getSearchIndex();
  return miniSearch.search(letter, {
    fields: ['name'],
    prefix: true,
    boostDocument: id => (entries[id].nameTerms[0][0] === letter ? 1 : 0),
  });
}

function searchTerm(term: string, position: TermPosition): SearchResult[] {
  const { miniSearch } = getSearchIndex();
  const isPrefix = position !== 'inner' || term.length >= MIN_ABBREVIATION_LENGTH;
  if (!isPrefix || /^\d/.test(term)) return searchWholeTerm(term);
  // The first letter of a further word says too little to change the results.
  if (term.length === 1) return position === 'only' ? searchInitial(term) : [];
  if (term.length === 2) {
    return miniSearch
      .search(term, { fields: ['name'], prefix: true })
      .concat(searchWholeTerm(term));
  }
  return miniSearch
    .search(getStem(term), { fields: WORD_FIELDS, prefix: true })
    .concat(searchBigram(term));
}

/** Matches `typedTerm`, its completions and words with its stem; failing those, its correction. */
function matchWord(typedTerm: string, position: TermPosition): WordMatches {
  const typedResults = searchTerm(typedTerm, position);
  const correction = typedResults.length === 0 ? findCorrection(typedTerm) : undefined;
  const term = correction ?? typedTerm;
  const results = correction ? searchWholeTerm(correction) : typedResults;
  const confidence = correction ? CORRECTION_CONFIDENCE : Math.min(1, results.length);
  return { ...weighResults(results, term), typedTerm, position, term, confidence };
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
  return weighResults(searchWholeTerm(bigram), bigram);
}
