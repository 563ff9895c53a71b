import * as title from '../../../src/api/storage/title';
import storageV1 from '../../fixtures/storage-v1.json';
import { encodeCalculations, listTitles, loadStore } from './support';

// The fixture is data that users already have. A format change adds a migration and a new fixture.
test('storage format 1 opens with every record intact', async () => {
  const { store } = await loadStore(
    Object.fromEntries(
      Object.entries(storageV1).map(([key, value]) => [key, JSON.stringify(value)]),
    ),
  );
  expect(store.getState()).toEqual({
    favourites: storageV1.favourites.records,
    calculations: storageV1.calculations.records,
    plots: storageV1.plots.records,
    solverEntries: storageV1.solverEntries.records,
    recentItems: storageV1.recentItems.records,
    settings: storageV1.settings.records[0],
  });
});

describe('stored calculations', () => {
  const validateTitle = jest.spyOn(title, 'validateTitle');
  const storedValues = { calculations: encodeCalculations(['A']) };
  beforeEach(() => validateTitle.mockClear());

  test('are not validated by load', async () => {
    await loadStore(storedValues);
    expect(validateTitle).not.toHaveBeenCalled();
  });

  test('are validated once, on first access', async () => {
    const { store } = await loadStore(storedValues);
    listTitles(store);
    listTitles(store);
    expect(validateTitle).toHaveBeenCalledTimes(1);
  });
});
