import MiniSearch from 'minisearch';
import type { ItemReference } from '../catalog';
import { generateSearchItems, type SearchItem } from './searchItems';
import { listExpressionKeys, listLiteralKeys } from './symbolKeys';
import { listTerms } from './terms';

const FIELDS = ['name', 'keywords', 'details', 'context', 'bigrams', 'symbols'] as const;

type Field = (typeof FIELDS)[number];

export const WORD_FIELDS: Field[] = ['name', 'keywords', 'details', 'context'];

/** Each field holds its terms, separated by spaces. `id` is that of its `IndexEntry`. */
type IndexDocument = Record<Field, string> & { id: number };

/** What ranking needs to know of a document, besides the terms that matched. */
export interface IndexEntry {
  /** Its index in `entries`, which follows the display order within a kind. */
  id: number;
  reference: ItemReference;
  boost: number;
  nameTerms: readonly string[];
  detailCount: number;
  /** The result of `createPhraseKey` for its name. */
  nameKey: string;
  keywordKeys: readonly string[];
}

interface SearchIndex {
  miniSearch: MiniSearch<IndexDocument>;
  entries: IndexEntry[];
}

const CHUNK_DURATION_MS = 5;

const searchIndex: SearchIndex = {
  miniSearch: new MiniSearch<IndexDocument>({
    fields: [...FIELDS],
    tokenize: text => text.split(' '),
    processTerm: term => term,
  }),
  entries: [],
};
const pendingItems = generateSearchItems();
let isReady = false;
let preparation: Promise<void> | undefined;

/** Joins adjacent terms without a separator, so that "half life" also matches "halflife". */
export function listBigrams(terms: readonly string[]): string[] {
  return terms.slice(1).map((term, index) => terms[index] + term);
}

/** The marker keeps bigrams out of prefix and fuzzy searches, which would visit each one. */
export function markBigram(bigram: string): string {
  return `#bigram:${bigram}`;
}

/** Ignores word order, so that "mass of the electron" and "electron mass" have one key. */
export function createPhraseKey(terms: readonly string[]): string {
  return terms.slice().sort().join(' ');
}

function joinDistinctTerms(terms: readonly string[]): string {
  return Array.from(new Set(terms)).join(' ');
}

function addItem(item: SearchItem): void {
  const { reference, boost, details = [], context = [], symbols = [], equations = [] } = item;
  const nameTerms = listTerms(item.name);
  const keywordTerms = item.keywords.map(listTerms);
  const symbolKeys = [
    ...symbols.flatMap(listLiteralKeys),
    ...equations.flatMap(listExpressionKeys),
  ];
  const id = searchIndex.entries.length;
  searchIndex.miniSearch.add({
    id,
    name: joinDistinctTerms(nameTerms),
    keywords: joinDistinctTerms(keywordTerms.flat()),
    details: joinDistinctTerms(listTerms(details.join(' '))),
    context: joinDistinctTerms(listTerms(context.join(' '))),
    bigrams: joinDistinctTerms([nameTerms, ...keywordTerms].flatMap(listBigrams).map(markBigram)),
    symbols: joinDistinctTerms(symbolKeys),
  });
  searchIndex.entries.push({
    id,
    reference,
    boost,
    nameTerms,
    detailCount: details.length,
    nameKey: createPhraseKey(nameTerms),
    keywordKeys: keywordTerms.map(createPhraseKey),
  });
}

function addPendingItems(durationMs: number): void {
  const deadline = Date.now() + durationMs;
  do {
    const { done, value: item } = pendingItems.next();
    if (done) isReady = true;
    else addItem(item);
  } while (!isReady && Date.now() < deadline);
}

export function isSearchIndexReady(): boolean {
  return isReady;
}

/** Builds the index in chunks of about `CHUNK_DURATION_MS`, each in its own timer callback. */
export function prepareSearchIndex(): Promise<void> {
  if (isReady) return Promise.resolve();
  preparation ??= new Promise(resolve => {
    function addChunk(): void {
      addPendingItems(CHUNK_DURATION_MS);
      if (isReady) resolve();
      else setTimeout(addChunk, 0);
    }
    setTimeout(addChunk, 0);
  });
  return preparation;
}

/** Returns the complete index, first adding whatever `prepareSearchIndex` has not reached. */
export function getSearchIndex(): SearchIndex {
  if (!isReady) addPendingItems(Infinity);
  return searchIndex;
}
