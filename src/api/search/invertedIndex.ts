// Ranking is the app's own, so only minisearch's radix tree is used, and not its BM25 scoring.
import SearchableMap from 'minisearch/SearchableMap';

/** The bit of each field in a `fieldMask`. */
export const FIELDS = { name: 1, keywords: 2, details: 4, context: 8, bigrams: 16, symbols: 32 };

/** The occurrences of one term in one document. */
export interface Posting {
  term: string;
  documentId: number;
  fieldMask: number;
}

export interface InvertedIndex {
  /** Add all the fields of one document before those of the next. */
  addTerms(documentId: number, field: number, terms: readonly string[]): void;
  listPostings(term: string): readonly Posting[];
  /** Ignores bigrams, as does `listSimilarTerms`. */
  listPrefixPostings(prefix: string): readonly Posting[];
  /** The terms within Levenshtein `maxDistance` that start with the first or second letter of `term`. */
  listSimilarTerms(term: string, maxDistance: number): string[];
}

export function createInvertedIndex(): InvertedIndex {
  const postingsByTerm = new Map<string, Posting[]>();
  // The trees share their lists with `postingsByTerm`, which is much faster for a whole term.
  const radixTreesByInitial = new Map<string, SearchableMap<Posting[]>>();

  function getRadixTree(initial: string): SearchableMap<Posting[]> {
    return radixTreesByInitial.get(initial) ?? new SearchableMap();
  }

  function addTerm(documentId: number, field: number, term: string): void {
    let postings = postingsByTerm.get(term);
    if (!postings) {
      postings = [];
      postingsByTerm.set(term, postings);
      if (field !== FIELDS.bigrams) {
        radixTreesByInitial.set(term[0], getRadixTree(term[0]).set(term, postings));
      }
    }
    const lastPosting = postings.length > 0 ? postings[postings.length - 1] : undefined;
    if (lastPosting?.documentId === documentId) lastPosting.fieldMask |= field;
    else postings.push({ term, documentId, fieldMask: field });
  }

  return {
    addTerms: (documentId, field, terms) => terms.forEach(term => addTerm(documentId, field, term)),
    listPostings: term => postingsByTerm.get(term) ?? [],
    listPrefixPostings: prefix =>
      Array.from(getRadixTree(prefix[0]).atPrefix(prefix).values()).flat(),
    listSimilarTerms: (term, maxDistance) =>
      Array.from(new Set(term.slice(0, 2))).flatMap(initial =>
        Array.from(getRadixTree(initial).fuzzyGet(term, maxDistance).keys()),
      ),
  };
}

export function isInName({ fieldMask }: Posting): boolean {
  return (fieldMask & FIELDS.name) !== 0;
}
