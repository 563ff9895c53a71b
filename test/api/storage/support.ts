import {
  type CalculationDraft,
  createStore,
  type DeletableCollectionName,
  type PlotDraft,
  type SolverEntryDraft,
  type Store,
} from '../../../src/api/storage';
import { createFakeRepository, type FakeRepository } from '../../fakes/repository';
import * as fixtures from '../../fixtures/records';

export const SAVED = { status: 'saved' };
export const FAILED = { status: 'failed' };
const TIMESTAMP = '2027-01-01T00:00:00.000Z';

export function createCalculationDraft(title: string): CalculationDraft {
  return fixtures.createCalculationDraft({ title });
}

export function createPlotDraft(title: string): PlotDraft {
  return fixtures.createPlotDraft({ title });
}

export function createSolverDraft(input: string): SolverEntryDraft {
  return { mode: 'algebraic', input, decimalSeparator: '.', resultText: 'x = 1' };
}

/** The record's id is its title. */
export function createStoredRecord<Draft extends { title: string }>(draft: Draft) {
  return { ...draft, id: draft.title, createdAt: TIMESTAMP, updatedAt: TIMESTAMP };
}

export function encodeRecords(records: unknown[]) {
  return JSON.stringify({ version: 1, records });
}

export function encodeCalculations(titles: string[]) {
  return encodeRecords(titles.map(createCalculationDraft).map(createStoredRecord));
}

export async function loadStore(initialValues: Record<string, string> = {}) {
  const repository = createFakeRepository(initialValues);
  const store = createStore(repository);
  await store.load();
  return { store, repository };
}

export async function restartStore(repository: FakeRepository) {
  return (await loadStore(Object.fromEntries(repository.values))).store;
}

export function listTitles(store: Store) {
  return store.getState().calculations.map(calculation => calculation.title);
}

/** Returns the deletion's `undo`. */
export async function deleteRecord(store: Store, name: DeletableCollectionName, id: string) {
  const result = await store.deleteRecord(name, id);
  if (result.status !== 'saved') throw new Error(`deleteRecord failed for id "${id}"`);
  return result.undo;
}
