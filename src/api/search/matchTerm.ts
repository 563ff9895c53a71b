import type { SearchResult } from 'minisearch';
import { type Field, getSearchIndex } from './searchIndex';
import { getStem } from './terms';

interface DocumentMatch {
  /** About 1 for the whole word in the name; less for other fields and for related words. */
  weight: number;
  isInName: boolean;
}

/** How well each document matches one query term. */
export interface TermMatches {
  /** Keyed by document id. */
  documents: ReadonlyMap<number, DocumentMatch>;
  /** The inverse document frequency of the term. */
  rarity: number;
  /** 1 if the index holds the term or its completion, less after a correction, 0 for no match. */
  confidence: number;
}

const WORD_FIELDS: Field[] = ['name', 'keywords', 'details', 'context'];
const FIELD_WEIGHTS: Record<string, number> = {
  name: 1,
  bigrams: 0.8,
  keywords: 0.65,
  details: 0.45,
  context: 0.25,
};
/** The share of its weight that a field adds when the term is in a better field too. */
const SECONDARY_FIELD_FACTOR = 0.2;
/** Added to a term's frequency, so that one incidental word cannot outweigh the subject. */
const RARITY_SMOOTHING = 10;
const RELATED_WORD_SIMILARITY = 0.55;
const CORRECTION_CONFIDENCE = 0.6;
const MIN_WORD_LENGTH = 4;
const MIN_TWO_EDIT_WORD_LENGTH = 7;
const MAX_NAME_ONLY_PREFIX_LENGTH = 2;

function getFieldsWeight(fields: readonly string[]): number {
  let maxWeight = 0;
  let totalWeight = 0;
  for (let index = 0; index < fields.length; index++) {
    maxWeight = Math.max(maxWeight, FIELD_WEIGHTS[fields[index]]);
    totalWeight += FIELD_WEIGHTS[fields[index]];
  }
  return maxWeight + SECONDARY_FIELD_FACTOR * (totalWeight - maxWeight);
}

/** Weighs each result by its best word. `getSimilarity` rates an indexed word from 0 to 1. */
function weighResults(
  results: readonly SearchResult[],
  getSimilarity: (word: string) => number,
  confidence = 1,
): TermMatches {
  const documents = new Map<number, DocumentMatch>();
  let frequency = 0;
  results.forEach(({ id, match }) => {
    for (const word in match) {
      const weight = getSimilarity(word) * getFieldsWeight(match[word]);
      const previousWeight = documents.get(id)?.weight ?? 0;
      if (weight <= previousWeight) continue;
      documents.set(id, { weight, isInName: match[word].includes('name') });
      frequency += weight - previousWeight;
    }
  });
  return {
    documents,
    rarity: Math.log(1 + getSearchIndex().entries.length / (RARITY_SMOOTHING + frequency)),
    confidence: documents.size > 0 ? confidence : 0,
  };
}

function listTranspositions(term: string): string[] {
  return Array.from(
    term.slice(1),
    (letter, index) => term.slice(0, index) + letter + term[index] + term.slice(index + 2),
  );
}

/** Matches words one edit from `term`, or two if it is long. Typos rarely hit the first letter. */
function matchMisspelling(term: string): TermMatches {
  const { miniSearch } = getSearchIndex();
  const transpositions = listTranspositions(term);
  const getSimilarity = (word: string): number =>
    word[0] === term[0] || transpositions.includes(word) ? 1 : 0;
  const oneEditResults = miniSearch.search(
    { queries: [{ queries: [term], fuzzy: 1 }, ...transpositions] },
    { fields: WORD_FIELDS },
  );
  const matches = weighResults(oneEditResults, getSimilarity, CORRECTION_CONFIDENCE);
  if (matches.confidence > 0 || term.length < MIN_TWO_EDIT_WORD_LENGTH) return matches;
  const twoEditResults = miniSearch.search(term, { fields: WORD_FIELDS, fuzzy: 2 });
  return weighResults(twoEditResults, getSimilarity, CORRECTION_CONFIDENCE);
}

function searchWholeTerm(term: string): SearchResult[] {
  return getSearchIndex().miniSearch.search(term, { fields: [...WORD_FIELDS, 'bigrams'] });
}

function searchWord(term: string, isBeingTyped: boolean): SearchResult[] {
  const { miniSearch } = getSearchIndex();
  const isPrefix = /^[a-z]/.test(term) && (isBeingTyped || term.length >= MIN_WORD_LENGTH);
  if (!isPrefix) return searchWholeTerm(term);
  if (term.length <= MAX_NAME_ONLY_PREFIX_LENGTH) {
    return searchWholeTerm(term).concat(
      miniSearch.search(term, { fields: ['name'], prefix: true }),
    );
  }
  const results = miniSearch.search(getStem(term), { fields: WORD_FIELDS, prefix: true });
  return results.concat(miniSearch.search(term, { fields: ['bigrams'] }));
}

/** Matches `term`, its completions and words with its stem; failing those, its corrections. */
export function matchWord(term: string, isBeingTyped: boolean): TermMatches {
  const results = searchWord(term, isBeingTyped);
  const isCorrectable = term.length >= MIN_WORD_LENGTH && !/\d/.test(term);
  if (results.length === 0 && isCorrectable) return matchMisspelling(term);
  return weighResults(results, word => (word === term ? 1 : RELATED_WORD_SIMILARITY));
}

/** Matches two joined query terms, as adjacent words or as one compound ("wave length"). */
export function matchBigram(bigram: string): TermMatches {
  return weighResults(searchWholeTerm(bigram), () => 1);
}
