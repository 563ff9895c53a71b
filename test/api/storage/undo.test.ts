import {
  createCalculationDraft,
  deleteRecord,
  encodeCalculations,
  FAILED,
  listTitles,
  loadStore,
  restartStore,
  SAVED,
} from './support';

const TITLES = ['D', 'C', 'B', 'A'];
const INITIAL_VALUES = { calculations: encodeCalculations(TITLES) };
const PERMUTATIONS = ['ABC', 'ACB', 'BAC', 'BCA', 'CAB', 'CBA'];

async function loadStoreAndDelete(id: string) {
  const { store, repository } = await loadStore(INITIAL_VALUES);
  return { store, repository, undoDeletion: await deleteRecord(store, 'calculations', id) };
}

test('a deletion is written without waiting for its undo to expire', async () => {
  const { repository } = await loadStoreAndDelete('B');
  expect(listTitles(await restartStore(repository))).toEqual(['D', 'C', 'A']);
});

describe.each(PERMUTATIONS)('after deletions in the order %s', deletionOrder => {
  test.each(PERMUTATIONS)('undos in the order %s restore the stored value', async undoOrder => {
    const { store, repository } = await loadStore(INITIAL_VALUES);
    const undoById = new Map();
    for (const id of deletionOrder) undoById.set(id, await deleteRecord(store, 'calculations', id));
    for (const id of undoOrder) await undoById.get(id)();
    expect(repository.values.get('calculations')).toBe(INITIAL_VALUES.calculations);
  });
});

test('a restored record follows the records added since its deletion', async () => {
  const { store, undoDeletion } = await loadStoreAndDelete('D');
  await store.addCalculation(createCalculationDraft('E'));
  await undoDeletion();
  expect(listTitles(store)).toEqual(['E', ...TITLES]);
});

test('undo restores the latest version of the record', async () => {
  const { store } = await loadStoreAndDelete('D');
  await store.updateCalculation('B', { title: 'Renamed' });
  const undoDeletion = await deleteRecord(store, 'calculations', 'B');
  await undoDeletion();
  expect(listTitles(store)).toEqual(['C', 'Renamed', 'A']);
});

test('a repeated undo restores the record once', async () => {
  const { store, undoDeletion } = await loadStoreAndDelete('B');
  await Promise.all([undoDeletion(), undoDeletion()]);
  expect(listTitles(store)).toEqual(TITLES);
});

test('the undo of a repeated deletion restores the record', async () => {
  const { store } = await loadStoreAndDelete('B');
  const undoSecondDeletion = await deleteRecord(store, 'calculations', 'B');
  await undoSecondDeletion();
  expect(listTitles(store)).toEqual(TITLES);
});

test('a failed undo can be retried', async () => {
  const { store, repository, undoDeletion } = await loadStoreAndDelete('B');
  jest.spyOn(repository, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  expect([await undoDeletion(), await undoDeletion()]).toEqual([FAILED, SAVED]);
  expect(listTitles(store)).toEqual(TITLES);
});

test('undo does not duplicate a favourite that was added again', async () => {
  const { store } = await loadStore();
  await store.addFavourite('constant', 'c');
  const undoDeletion = await deleteRecord(store, 'favourites', store.getState().favourites[0].id);
  await store.addFavourite('constant', 'c');
  await undoDeletion();
  expect(store.getState().favourites).toHaveLength(1);
});

test('undo does nothing after clearAll', async () => {
  const { store, repository, undoDeletion } = await loadStoreAndDelete('B');
  await Promise.all([store.clearAll(), undoDeletion()]);
  expect(listTitles(store)).toEqual([]);
  expect(repository.values.size).toBe(0);
});
