import type { ItemReference } from '../catalog';
import { createInvertedIndex, FIELDS, type InvertedIndex } from './invertedIndex';
import { generateSearchItems, type SearchItem } from './searchItems';
import { listExpressionKeys, listLiteralKeys } from './symbolKeys';
import { listTerms } from './terms';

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
  invertedIndex: InvertedIndex;
  entries: IndexEntry[];
}

const searchIndex: SearchIndex = { invertedIndex: createInvertedIndex(), entries: [] };
const pendingItems = generateSearchItems();
let isReady = false;

/** Joins adjacent terms without a separator, so that "half life" also matches "halflife". */
export function listBigrams(terms: readonly string[]): string[] {
  return terms.slice(1).map((term, index) => terms[index] + term);
}

/** The marker distinguishes a bigram from the word with the same letters. */
export function markBigram(bigram: string): string {
  return `#bigram:${bigram}`;
}

/** Ignores word order, so that "mass of the electron" and "electron mass" have one key. */
export function createPhraseKey(terms: readonly string[]): string {
  return terms.slice().sort().join(' ');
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
  const { addTerms } = searchIndex.invertedIndex;
  addTerms(id, FIELDS.name, nameTerms);
  addTerms(id, FIELDS.keywords, keywordTerms.flat());
  addTerms(id, FIELDS.details, listTerms(details.join(' ')));
  addTerms(id, FIELDS.context, listTerms(context.join(' ')));
  addTerms(id, FIELDS.bigrams, [nameTerms, ...keywordTerms].flatMap(listBigrams).map(markBigram));
  addTerms(id, FIELDS.symbols, symbolKeys);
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

export function addPendingItems(durationMs: number): void {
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

/** Returns the complete index, first adding whatever `prepareSearchIndex` has not reached. */
export function getSearchIndex(): SearchIndex {
  if (!isReady) addPendingItems(Infinity);
  return searchIndex;
}
