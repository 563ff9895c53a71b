import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import type { ItemKind, ItemReference } from '../../api/catalog';
import { prepareSearchIndex, searchCatalog } from '../../api/search';
import { useAnnouncement } from '../providers/useAnnouncement';

/** Lets the screen's transition and first frames finish before indexing starts. */
const INDEXING_DELAY_MS = 600;

interface CatalogSearch {
  /** Best first. Null while `query` is blank or the index is being built. */
  matches: ItemReference[] | null;
  /** A query is waiting for the index. */
  isPending: boolean;
}

export function useCatalogSearch(query: string, kind?: ItemKind): CatalogSearch {
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = deferredQuery !== '';
  const [isIndexReady, setIsIndexReady] = useState(false);

  useEffect(() => {
    const timeout = setTimeout(prepareSearchIndex, INDEXING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  useEffect(() => {
    if (hasQuery) void prepareSearchIndex().then(() => setIsIndexReady(true));
  }, [hasQuery]);

  const matches = useMemo(
    () => (hasQuery && isIndexReady ? searchCatalog(deferredQuery, { kind }) : null),
    [hasQuery, isIndexReady, deferredQuery, kind],
  );
  useAnnouncement(matches?.length ? `Matches: ${matches.length}` : undefined);
  return { matches, isPending: query.trim() !== '' && !isIndexReady };
}
