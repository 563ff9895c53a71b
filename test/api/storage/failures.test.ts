import { createStore } from '../../../src/api/storage';
import { createFakeRepository, type FakeRepository } from '../../fakes/repository';
import {
  createCalculationDraft,
  createStoredRecord,
  encodeCalculations,
  encodeRecords,
  FAILED,
  listTitles,
  loadStore,
  restartStore,
  SAVED,
} from './support';

const STORED_TEXT = encodeCalculations(['A']);
const DRAFT = createCalculationDraft('B');
const CORRUPT_TEXT = '{"version":1,"records":[{"id":';

function listBackups(repository: FakeRepository) {
  return [...repository.values]
    .filter(([key]) => key.startsWith('calculations.backup.'))
    .map(([, text]) => text);
}

describe('after a failed read', () => {
  async function loadUnreadableStore() {
    const repository = createFakeRepository({ calculations: STORED_TEXT });
    repository.shouldFailReads = true;
    const store = createStore(repository);
    await store.load();
    return { store, repository };
  }

  test('the collection is empty', async () => {
    const { store } = await loadUnreadableStore();
    expect(listTitles(store)).toEqual([]);
  });

  test('a write fails while reads still fail', async () => {
    const { store, repository } = await loadUnreadableStore();
    expect(await store.addCalculation(DRAFT)).toEqual(FAILED);
    expect(repository.values.get('calculations')).toBe(STORED_TEXT);
  });

  test('a write reads again and keeps the stored records', async () => {
    const { store, repository } = await loadUnreadableStore();
    repository.shouldFailReads = false;
    expect(await store.addCalculation(DRAFT)).toEqual(SAVED);
    expect(listTitles(store)).toEqual(['B', 'A']);
  });
});

test('one unreadable key does not hide the other collections', async () => {
  const repository = createFakeRepository({ calculations: STORED_TEXT });
  const store = createStore({
    ...repository,
    getItem: key =>
      key === 'favourites' ? Promise.reject(new Error('I/O error')) : repository.getItem(key),
  });
  await store.load();
  expect(listTitles(store)).toEqual(['A']);
});

test('a write before load keeps the stored records', async () => {
  const store = createStore(createFakeRepository({ calculations: STORED_TEXT }));
  await Promise.all([store.addCalculation(DRAFT), store.load()]);
  expect(listTitles(store)).toEqual(['B', 'A']);
});

describe('a corrupt value', () => {
  test.each([CORRUPT_TEXT, '', 'null', '[]', '{"version":1}', '{"version":"2","records":[]}'])(
    '%j is copied to one backup key before it is replaced',
    async text => {
      const { store, repository } = await loadStore({ calculations: text });
      await store.addCalculation(DRAFT);
      await store.addCalculation(DRAFT);
      expect(listBackups(repository)).toEqual([text]);
      expect(listTitles(await restartStore(repository))).toEqual(['B', 'B']);
    },
  );

  test('is kept when its backup cannot be written', async () => {
    const { store, repository } = await loadStore({ calculations: CORRUPT_TEXT });
    jest.spyOn(repository, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    expect(await store.addCalculation(DRAFT)).toEqual(FAILED);
    expect(repository.values.get('calculations')).toBe(CORRUPT_TEXT);
  });

  test('does not overwrite an earlier backup', async () => {
    const { store, repository } = await loadStore({ calculations: 'first' });
    await store.addCalculation(DRAFT);
    repository.values.set('calculations', 'second');
    await createStore(repository).addCalculation(DRAFT);
    expect(listBackups(repository)).toEqual(['first', 'second']);
  });

  test('has its backup removed by clearAll', async () => {
    const { store, repository } = await loadStore({ calculations: CORRUPT_TEXT });
    await store.addCalculation(DRAFT);
    await store.clearAll();
    expect(repository.values.size).toBe(0);
  });

  test('is not backed up after clearAll', async () => {
    const { store, repository } = await loadStore({ calculations: CORRUPT_TEXT });
    await store.clearAll();
    await store.addCalculation(DRAFT);
    expect(listBackups(repository)).toEqual([]);
  });
});

describe.each([
  ['null', null],
  ['missing fields', { id: 'Z' }],
  ['a null result', { ...createStoredRecord(DRAFT), result: null }],
  ['a malformed timestamp', { ...createStoredRecord(DRAFT), createdAt: 'yesterday' }],
])('an invalid record (%s)', (_name, invalidRecord) => {
  const calculations = encodeRecords([
    invalidRecord,
    createStoredRecord(createCalculationDraft('A')),
  ]);

  test('does not hide the others', async () => {
    const { store } = await loadStore({ calculations });
    expect(listTitles(store)).toEqual(['A']);
  });

  test('is written back unchanged', async () => {
    const { store, repository } = await loadStore({ calculations });
    await store.deleteRecord('calculations', 'A');
    expect(repository.values.get('calculations')).toBe(encodeRecords([invalidRecord]));
  });
});

test('a value with a newer version is not written', async () => {
  const initialValues = { calculations: '{"version":2,"pages":[]}' };
  const { store, repository } = await loadStore(initialValues);
  expect(await store.addCalculation(DRAFT)).toEqual(FAILED);
  expect(Object.fromEntries(repository.values)).toEqual(initialValues);
});

describe('concurrent writes', () => {
  const drafts = ['A', 'B', 'C'].map(createCalculationDraft);

  test('a failed write rolls back only its own change', async () => {
    const { store, repository } = await loadStore();
    jest.spyOn(repository, 'setItem').mockRejectedValueOnce(new Error('disk full'));
    const results = drafts.map(store.addCalculation);
    await results[0];
    expect(listTitles(store)).toEqual(['C', 'B']);
    expect(await Promise.all(results)).toEqual([FAILED, SAVED, SAVED]);
    expect(listTitles(await restartStore(repository))).toEqual(['C', 'B']);
  });

  test('a write does not start until the previous one finishes', async () => {
    const { store, repository } = await loadStore();
    const setItem = jest.spyOn(repository, 'setItem').mockReturnValue(new Promise(() => {}));
    drafts.forEach(store.addCalculation);
    await new Promise(setImmediate);
    expect(setItem).toHaveBeenCalledTimes(1);
  });

  test('clearAll removes the writes before it and keeps those after it', async () => {
    const { store, repository } = await loadStore();
    await Promise.all([
      store.addCalculation(drafts[0]),
      store.clearAll(),
      store.addCalculation(drafts[1]),
    ]);
    expect(listTitles(await restartStore(repository))).toEqual(['B']);
  });
});
