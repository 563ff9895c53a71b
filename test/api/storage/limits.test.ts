import {
  MAX_CALCULATIONS,
  MAX_PLOTS,
  MAX_RECENT_ITEMS,
  MAX_SOLVER_ENTRIES,
} from '../../../src/api/storage';
import {
  createCalculationDraft,
  createPlotDraft,
  createSolverDraft,
  createStoredRecord,
  deleteRecord,
  encodeCalculations,
  encodeRecords,
  loadStore,
  SAVED,
} from './support';

function createNames(count: number) {
  return Array.from({ length: count }, (_, index) => `x${index}`);
}

test('calculation 2,001 is refused', async () => {
  const { store } = await loadStore({
    calculations: encodeCalculations(createNames(MAX_CALCULATIONS - 1)),
  });
  const results = await Promise.all(
    ['A', 'B'].map(createCalculationDraft).map(store.addCalculation),
  );
  expect(results).toEqual([SAVED, { status: 'limit-reached', limit: 2000 }]);
  expect(store.getState().calculations).toHaveLength(2000);
});

test('plot 501 is the first refused, even with the longest titles and expressions', async () => {
  const draft = { ...createPlotDraft('🚀'.repeat(60)), expression: '√'.repeat(500) };
  const records = createNames(MAX_PLOTS - 1).map(id => ({ ...createStoredRecord(draft), id }));
  const { store } = await loadStore({ plots: encodeRecords(records) });
  expect(await store.addPlot(draft)).toEqual(SAVED);
  expect(await store.addPlot(draft)).toEqual({ status: 'limit-reached', limit: 500 });
});

test('an undo that would exceed the limit is refused', async () => {
  const { store } = await loadStore({
    calculations: encodeCalculations(createNames(MAX_CALCULATIONS)),
  });
  const undoDeletion = await deleteRecord(store, 'calculations', 'x0');
  await store.addCalculation(createCalculationDraft('A'));
  expect(await undoDeletion()).toEqual({ status: 'limit-reached', limit: 2000 });
});

test('solver entry 51 evicts the oldest', async () => {
  const { store } = await loadStore();
  const inputs = createNames(MAX_SOLVER_ENTRIES + 1);
  await Promise.all(inputs.map(createSolverDraft).map(store.addSolverEntry));
  expect(store.getState().solverEntries.map(entry => entry.input)).toEqual(
    inputs.slice(-50).reverse(),
  );
});

test('recent item 6 evicts the oldest', async () => {
  const { store } = await loadStore();
  for (const id of createNames(MAX_RECENT_ITEMS + 1)) await store.addRecentItem('formula', id);
  expect(store.getState().recentItems.map(item => item.refId)).toEqual([
    'x5',
    'x4',
    'x3',
    'x2',
    'x1',
  ]);
});

test.each([
  ['1-byte', 'x'],
  ['2-byte', 'π'],
  ['3-byte', '√'],
  ['4-byte', '🚀'],
])('a value of %s characters is refused before it reaches 2 MB', async (_name, character) => {
  const { store, repository } = await loadStore();
  const expression = character.repeat(450_000 / Buffer.byteLength(character));
  const results = await Promise.all(
    createNames(5).map(title => store.addPlot({ ...createPlotDraft(title), expression })),
  );
  expect(results[0]).toEqual(SAVED);
  expect(results[4]).toEqual({ status: 'limit-reached', limit: store.getState().plots.length });
  expect(Buffer.byteLength(repository.values.get('plots') ?? '')).toBeLessThan(2_000_000);
});
