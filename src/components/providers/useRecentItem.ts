import { useEffect } from 'react';
import type { ItemKind } from '../../api/catalog';
import { useStore } from './StoreProvider';

/**
 * Adds the opened item to Home's Recent strip, and stores a formula's `refId` as
 * `settings.lastFormulaId`. The user made no change, so a failure is silent.
 */
export function useRecentItem(kind: ItemKind, refId: string | undefined): void {
  const store = useStore();
  useEffect(() => {
    if (refId === undefined) return;
    void store.addRecentItem(kind, refId);
    if (kind === 'formula') void store.updateSettings({ lastFormulaId: refId });
  }, [store, kind, refId]);
}
