export { matchesFilter } from './matchesFilter';
export { prepareSearchIndex } from './prepareSearchIndex';
export { searchCatalog } from './searchCatalog';
export { isSearchIndexReady } from './searchIndex';
