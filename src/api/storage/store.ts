import {
  addRecord,
  addRecordIfAbsent,
  getSettings,
  mergeSettings,
  removeRecord,
  restoreRecord,
  updateRecord,
  type WriteResult,
} from './changes';
import { COLLECTION_NAMES, type Collections, type DeletableCollectionName } from './collections';
import { createId } from './createId';
import { createDatabase } from './database';
import { createOptimisticDatabase } from './optimisticDatabase';
import type {
  CalculationDraft,
  Favourite,
  Plot,
  PlotDraft,
  RecentItem,
  SavedCalculation,
  Settings,
  SolverEntry,
  SolverEntryDraft,
} from './records';
import type { Repository } from './repository';

/** An immutable snapshot. Lists are newest first, and an unchanged part keeps its reference. */
export interface UserData {
  readonly favourites: readonly Favourite[];
  readonly calculations: readonly SavedCalculation[];
  readonly plots: readonly Plot[];
  readonly solverEntries: readonly SolverEntry[];
  readonly recentItems: readonly RecentItem[];
  readonly settings: Readonly<Settings>;
}

export type DeleteResult = { status: 'saved'; undo(): Promise<WriteResult> } | { status: 'failed' };

/**
 * A change shows in `getState` at once and resolves when it has been written or rolled back. No
 * method rejects or depends on `this`. A draft that does not match its schema resolves to `failed`.
 */
export interface Store {
  load(): Promise<void>;
  getState(): UserData;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: () => void): () => void;
  addCalculation(draft: CalculationDraft): Promise<WriteResult>;
  /** Resolves to `failed` when no calculation has `id`. */
  updateCalculation(id: string, changes: Partial<CalculationDraft>): Promise<WriteResult>;
  addPlot(draft: PlotDraft): Promise<WriteResult>;
  /** Resolves to `failed` when no plot has `id`. */
  updatePlot(id: string, changes: Partial<PlotDraft>): Promise<WriteResult>;
  /** Replaces an older entry that has the same `mode` and `input`. */
  addSolverEntry(draft: SolverEntryDraft): Promise<WriteResult>;
  /** Idempotent. */
  addFavourite(kind: Favourite['kind'], refId: string): Promise<WriteResult>;
  addRecentItem(kind: RecentItem['kind'], refId: string): Promise<WriteResult>;
  updateSettings(changes: Partial<Settings>): Promise<WriteResult>;
  /** Idempotent, as is `undo`, which restores the record at its index relative to the others. */
  deleteRecord(collectionName: DeletableCollectionName, id: string): Promise<DeleteResult>;
  /** Removes every collection and backup. A later `undo` of an earlier deletion does nothing. */
  clearAll(): Promise<WriteResult>;
}

export function createStore(repository: Repository): Store {
  const database = createOptimisticDatabase(createDatabase(repository), publishState);
  const listeners = new Set<() => void>();
  let collections = database.getCollections();
  let state = selectUserData(collections);

  function publishState(): void {
    const nextCollections = database.getCollections();
    if (COLLECTION_NAMES.every(name => nextCollections[name] === collections[name])) return;
    collections = nextCollections;
    state = selectUserData(collections);
    listeners.forEach(listener => listener());
  }

  return {
    load: database.readAll,
    clearAll: database.clearAll,
    getState: () => state,

    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    addCalculation: draft =>
      database.writeChange('calculations', addRecord(createEditableRecord(draft))),

    updateCalculation: (id, changes) =>
      database.writeChange('calculations', updateRecord(id, addUpdateTimestamp(changes))),

    addPlot: draft => database.writeChange('plots', addRecord(createEditableRecord(draft))),

    updatePlot: (id, changes) =>
      database.writeChange('plots', updateRecord(id, addUpdateTimestamp(changes))),

    addSolverEntry: draft => database.writeChange('solverEntries', addRecord(createRecord(draft))),

    addFavourite: (kind, refId) =>
      database.writeChange('favourites', addRecordIfAbsent(createRecord({ kind, refId }))),

    addRecentItem: (kind, refId) =>
      database.writeChange('recentItems', addRecord({ kind, refId, openedAt: getTimestamp() })),

    updateSettings: changes => database.writeChange('settings', mergeSettings(changes)),

    async deleteRecord(collectionName, id) {
      const { status } = await database.writeChange(collectionName, removeRecord(id));
      if (status !== 'saved') return { status: 'failed' };
      return { status, undo: () => database.writeChange(collectionName, restoreRecord(id)) };
    },
  };
}

/** The lists that can be long are getters, because the first access validates their records. */
function selectUserData(collections: Collections): UserData {
  return {
    get favourites() {
      return collections.favourites.records;
    },
    get calculations() {
      return collections.calculations.records;
    },
    get plots() {
      return collections.plots.records;
    },
    solverEntries: collections.solverEntries.records,
    recentItems: collections.recentItems.records,
    settings: getSettings(collections.settings),
  };
}

function createRecord<Draft>(draft: Draft): Draft & { id: string; createdAt: string } {
  return { ...draft, id: createId(), createdAt: getTimestamp() };
}

function createEditableRecord<Draft>(
  draft: Draft,
): Draft & { id: string; createdAt: string; updatedAt: string } {
  const record = createRecord(draft);
  return { ...record, updatedAt: record.createdAt };
}

function addUpdateTimestamp<Fields>(fields: Fields): Fields & { updatedAt: string } {
  return { ...fields, updatedAt: getTimestamp() };
}

function getTimestamp(): string {
  return new Date().toISOString();
}
