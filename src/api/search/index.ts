export { searchCatalog } from './searchCatalog';
export { isSearchIndexReady, prepareSearchIndex } from './searchIndex';
