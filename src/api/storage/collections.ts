import type { GenericSchema } from 'valibot';
import {
  type Favourite,
  favouriteSchema,
  type Plot,
  plotSchema,
  type RecentItem,
  recentItemSchema,
  type SavedCalculation,
  savedCalculationSchema,
  type Settings,
  settingsSchema,
  type SolverEntry,
  solverEntrySchema,
} from './records';

export const MAX_CALCULATIONS = 2000;
export const MAX_PLOTS = 500;
export const MAX_SOLVER_ENTRIES = 50;
export const MAX_RECENT_ITEMS = 5;

/** The record type of each collection. A collection's name is also its key in the repository. */
export interface RecordTypes {
  favourites: Favourite;
  calculations: SavedCalculation;
  plots: Plot;
  solverEntries: SolverEntry;
  recentItems: RecentItem;
  settings: Settings;
}

export type CollectionName = keyof RecordTypes;
export type DeletableCollectionName = 'favourites' | 'calculations' | 'plots' | 'solverEntries';

/** The immutable in-memory state of one collection. */
export interface Collection<Item> {
  /** Newest first. */
  records: readonly Item[];
  /** Stored entries that do not match the schema. They are hidden and written back unchanged. */
  invalidRecords: readonly unknown[];
  /** The list at the latest deletion, including every record deleted since launch. Not stored. */
  undoRecords: readonly Item[];
}

export type Collections = { [Name in CollectionName]: Collection<RecordTypes[Name]> };

export interface CollectionRules<Item> {
  schema: GenericSchema<Item>;
  /** Two records with the same unique key are duplicates. */
  getUniqueKey(record: Item): string;
  /** A record that would exceed this count is refused. */
  maxCount?: number;
  /** The oldest records beyond this count are evicted. */
  retainedCount?: number;
}

export const COLLECTION_RULES: { [Name in CollectionName]: CollectionRules<RecordTypes[Name]> } = {
  favourites: { schema: favouriteSchema, getUniqueKey: getReferenceKey },
  calculations: { schema: savedCalculationSchema, getUniqueKey: getId, maxCount: MAX_CALCULATIONS },
  plots: { schema: plotSchema, getUniqueKey: getId, maxCount: MAX_PLOTS },
  solverEntries: {
    schema: solverEntrySchema,
    getUniqueKey: entry => `${entry.mode}:${entry.input}`,
    retainedCount: MAX_SOLVER_ENTRIES,
  },
  recentItems: {
    schema: recentItemSchema,
    getUniqueKey: getReferenceKey,
    retainedCount: MAX_RECENT_ITEMS,
  },
  settings: { schema: settingsSchema, getUniqueKey: () => 'settings' },
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_RULES) as CollectionName[];

export const EMPTY_COLLECTION: Collection<never> = {
  records: [],
  invalidRecords: [],
  undoRecords: [],
};

export const EMPTY_COLLECTIONS: Collections = {
  favourites: EMPTY_COLLECTION,
  calculations: EMPTY_COLLECTION,
  plots: EMPTY_COLLECTION,
  solverEntries: EMPTY_COLLECTION,
  recentItems: EMPTY_COLLECTION,
  settings: EMPTY_COLLECTION,
};

export function getId(record: { id: string }): string {
  return record.id;
}

function getReferenceKey(record: { kind: string; refId: string }): string {
  return `${record.kind}:${record.refId}`;
}
