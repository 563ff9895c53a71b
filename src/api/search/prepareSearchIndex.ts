// Separate from searchIndex.ts, so that importing it does not load the index or minisearch.
import { addPendingItems, isSearchIndexReady } from './searchIndex';

const CHUNK_DURATION_MS = 5;

let preparation: Promise<void> | undefined;

/** Builds the index in chunks of about `CHUNK_DURATION_MS`, each in its own timer callback. */
export function prepareSearchIndex(): Promise<void> {
  if (isSearchIndexReady()) return Promise.resolve();
  preparation ??= new Promise(resolve => {
    function addChunk(): void {
      addPendingItems(CHUNK_DURATION_MS);
      if (isSearchIndexReady()) resolve();
      else setTimeout(addChunk, 0);
    }
    setTimeout(addChunk, 0);
  });
  return preparation;
}
