import { DEFAULT_SETTINGS, type Store } from '../../../src/api/storage';
import {
  createCalculationDraft,
  createPlotDraft,
  createSolverDraft,
  createStoredRecord,
  encodeCalculations,
  encodeRecords,
  FAILED,
  listTitles,
  loadStore,
  restartStore,
  SAVED,
} from './support';

type WriteCase = [string, (store: Store) => Promise<{ status: string }>];

const INITIAL_VALUES = {
  calculations: encodeCalculations(['B', 'A']),
  plots: encodeRecords([createStoredRecord(createPlotDraft('Sine'))]),
};

describe.each<WriteCase>([
  ['addCalculation', store => store.addCalculation(createCalculationDraft('C'))],
  ['updateCalculation', store => store.updateCalculation('A', { title: 'Renamed' })],
  ['addPlot', store => store.addPlot(createPlotDraft('Cosine'))],
  ['updatePlot', store => store.updatePlot('Sine', { colour: 'teal' })],
  ['addSolverEntry', store => store.addSolverEntry(createSolverDraft('x = 1'))],
  ['addFavourite', store => store.addFavourite('constant', 'c')],
  ['addRecentItem', store => store.addRecentItem('element', 'Fe')],
  ['updateSettings', store => store.updateSettings({ theme: 'dark' })],
  ['deleteRecord', store => store.deleteRecord('plots', 'Sine')],
  ['clearAll', store => store.clearAll()],
])('%s', (_name, runWrite) => {
  test('notifies subscribers before the write finishes', async () => {
    const { store } = await loadStore(INITIAL_VALUES);
    const listener = jest.fn();
    store.subscribe(listener);
    void runWrite(store);
    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('keeps the optimistic snapshot when the write succeeds', async () => {
    const { store } = await loadStore(INITIAL_VALUES);
    const result = runWrite(store);
    const optimisticState = store.getState();
    expect(await result).toMatchObject(SAVED);
    expect(store.getState()).toBe(optimisticState);
  });

  test('persists across a restart', async () => {
    const { store, repository } = await loadStore(INITIAL_VALUES);
    await runWrite(store);
    expect((await restartStore(repository)).getState()).toEqual(store.getState());
  });

  test('rolls back when the write fails', async () => {
    const { store, repository } = await loadStore(INITIAL_VALUES);
    const initialState = store.getState();
    repository.shouldFailWrites = true;
    expect(await runWrite(store)).toEqual(FAILED);
    expect(store.getState()).toEqual(initialState);
  });
});

test.each<WriteCase>([
  ['an empty title', store => store.addCalculation(createCalculationDraft(' '))],
  ['a title of 61 characters', store => store.addPlot(createPlotDraft('a'.repeat(61)))],
  ['a NaN result', store => store.updateCalculation('A', { result: NaN })],
  ['an infinite range', store => store.updatePlot('Sine', { xMax: Infinity })],
  ['an unknown id', store => store.updateCalculation('Z', { title: 'Renamed' })],
  ['2 significant figures', store => store.updateSettings({ sigFigs: 2 })],
  ['11 significant figures', store => store.updateSettings({ sigFigs: 11 })],
])('a write with %s fails and changes nothing', async (_name, runWrite) => {
  const { store, repository } = await loadStore(INITIAL_VALUES);
  const initialState = store.getState();
  expect(await runWrite(store)).toEqual(FAILED);
  expect(store.getState()).toBe(initialState);
  expect(Object.fromEntries(repository.values)).toEqual(INITIAL_VALUES);
});

test('a fresh install has no records and the default settings', async () => {
  const { store } = await loadStore();
  expect(store.getState()).toEqual({
    favourites: [],
    calculations: [],
    plots: [],
    solverEntries: [],
    recentItems: [],
    settings: { theme: 'system', sigFigs: 6, lastConverterCategory: 'energy', lastFormulaId: null },
  });
});

test('a new record goes first', async () => {
  const { store } = await loadStore(INITIAL_VALUES);
  await store.addCalculation(createCalculationDraft('C'));
  expect(listTitles(store)).toEqual(['C', 'B', 'A']);
});

test('an update keeps the index and createdAt, and sets updatedAt', async () => {
  const { store } = await loadStore(INITIAL_VALUES);
  const original = store.getState().calculations[1];
  const updatedAt = '2027-03-04T05:06:07.000Z';
  jest.useFakeTimers({ now: new Date(updatedAt) });
  await store.updateCalculation('A', { title: 'Renamed' });
  jest.useRealTimers();
  expect(store.getState().calculations[1]).toEqual({ ...original, title: 'Renamed', updatedAt });
});

test('an update keeps the references of other records and collections', async () => {
  const { store } = await loadStore(INITIAL_VALUES);
  const { calculations, plots } = store.getState();
  await store.updateCalculation('A', { title: 'Renamed' });
  expect(store.getState().calculations[0]).toBe(calculations[0]);
  expect(store.getState().plots).toBe(plots);
});

test('an unsubscribed listener is not called', async () => {
  const { store } = await loadStore();
  const listener = jest.fn();
  const unsubscribe = store.subscribe(listener);
  unsubscribe();
  await store.addFavourite('constant', 'c');
  expect(listener).not.toHaveBeenCalled();
});

test('adding an existing favourite changes nothing', async () => {
  const { store } = await loadStore();
  void store.addFavourite('constant', 'c');
  const { favourites } = store.getState();
  expect(await store.addFavourite('constant', 'c')).toEqual(SAVED);
  expect(store.getState().favourites).toBe(favourites);
});

test('a formula and a constant with the same id are separate favourites', async () => {
  const { store } = await loadStore();
  await store.addFavourite('constant', 'c');
  await store.addFavourite('formula', 'c');
  expect(store.getState().favourites).toHaveLength(2);
});

test('a repeated solver input moves to index 0', async () => {
  const { store } = await loadStore();
  for (const input of ['x', 'y', 'x']) await store.addSolverEntry(createSolverDraft(input));
  expect(store.getState().solverEntries.map(entry => entry.input)).toEqual(['x', 'y']);
});

test('a reopened recent item moves to index 0', async () => {
  const { store } = await loadStore();
  for (const symbol of ['H', 'He', 'H']) await store.addRecentItem('element', symbol);
  expect(store.getState().recentItems.map(item => item.refId)).toEqual(['H', 'He']);
});

test('concurrent settings updates merge', async () => {
  const { store } = await loadStore();
  await Promise.all([
    store.updateSettings({ sigFigs: 3 }),
    store.updateSettings({ theme: 'dark' }),
  ]);
  expect(store.getState().settings).toEqual({ ...DEFAULT_SETTINGS, sigFigs: 3, theme: 'dark' });
});

test('a settings update with the current values writes nothing', async () => {
  const { store, repository } = await loadStore();
  expect(await store.updateSettings({ sigFigs: 6 })).toEqual(SAVED);
  expect(repository.values.size).toBe(0);
});

test.each(['__proto__', 'constructor', '</script>', '\\href{x}{"y"}', '👩‍🔬', 'قانون نيوتن'])(
  'the title %s survives a restart unchanged',
  async title => {
    const { store, repository } = await loadStore();
    await store.addCalculation(createCalculationDraft(title));
    expect(listTitles(await restartStore(repository))).toEqual([title]);
  },
);
