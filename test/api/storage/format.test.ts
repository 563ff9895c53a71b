import storageV1 from '../../fixtures/storage-v1.json';
import { loadStore } from './support';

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
