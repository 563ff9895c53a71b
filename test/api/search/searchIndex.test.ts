const IRON = { kind: 'element', id: 'Fe' };
let search;

/** Makes each reading of the clock take 1 ms, so that a chunk holds a fixed number of records. */
function mockAdvancingClock() {
  let timeMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => timeMs++);
}

beforeEach(() => {
  jest.resetModules();
  jest.useFakeTimers();
  mockAdvancingClock();
  search = jest.requireActual('../../../src/api/search');
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('importing the module does not build the index', () => {
  expect(search.isSearchIndexReady()).toBe(false);
});

test('the first chunk leaves the rest of the index to later timers', () => {
  search.prepareSearchIndex();
  jest.runOnlyPendingTimers();
  expect(search.isSearchIndexReady()).toBe(false);
});

test('prepareSearchIndex resolves once the index is ready', async () => {
  const readiness = search.prepareSearchIndex().then(search.isSearchIndexReady);
  await jest.runAllTimersAsync();
  await expect(readiness).resolves.toBe(true);
});

test('concurrent preparations share one build', () => {
  search.prepareSearchIndex();
  search.prepareSearchIndex();
  expect(jest.getTimerCount()).toBe(1);
});

test('a search during the preparation finds each record once', () => {
  search.prepareSearchIndex();
  jest.advanceTimersToNextTimer(50);
  expect(search.searchCatalog('26')).toEqual([IRON]);
});

test('the preparation resolves after a search has completed the index', async () => {
  const preparation = search.prepareSearchIndex();
  search.searchCatalog('Fe');
  jest.runOnlyPendingTimers();
  await expect(preparation).resolves.toBeUndefined();
});
