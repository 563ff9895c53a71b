import { useMemo } from 'react';
import type { DeletableCollectionName, WriteResult } from '../../api/storage';
import { useStore } from './StoreProvider';
import { useToastActions } from './ToastProvider';

interface WriteActions {
  /** Shows a toast if `write` is refused or fails. Resolves to true if it was saved. */
  reportWrite: (write: Promise<WriteResult>) => Promise<boolean>;
  /** Deletes a record, then shows `message` with an Undo action. */
  deleteWithUndo: (
    collection: DeletableCollectionName,
    id: string,
    message: string,
  ) => Promise<void>;
}

export function useWriteActions(): WriteActions {
  const store = useStore();
  const { showToast } = useToastActions();

  return useMemo(() => {
    async function reportWrite(write: Promise<WriteResult>): Promise<boolean> {
      const result = await write;
      if (result.status === 'failed') showToast('That change wasn’t saved. Please try again.');
      if (result.status === 'limit-reached') {
        showToast(`You’ve reached the limit of ${result.limit}. Delete some to make room.`);
      }
      return result.status === 'saved';
    }

    async function deleteWithUndo(
      collection: DeletableCollectionName,
      id: string,
      message: string,
    ): Promise<void> {
      const deletion = store.deleteRecord(collection, id);
      void reportWrite(deletion);
      const result = await deletion;
      if (result.status === 'saved') {
        showToast(message, { label: 'Undo', onPress: () => reportWrite(result.undo()) });
      }
    }

    return { reportWrite, deleteWithUndo };
  }, [store, showToast]);
}
