import type { Change, WriteResult } from './changes';
import {
  COLLECTION_RULES,
  type Collection,
  type Collections,
  EMPTY_COLLECTIONS,
} from './collections';
import type { Database } from './database';

type OptimisticUpdate = (collections: Collections) => Collections;

/**
 * Wraps `database` so that calls are serialised, never reject, and take effect in `getCollections`
 * at once. That state is always the persisted state with the pending writes replayed on top, so a
 * failed write rolls back only its own change. `onChange` runs whenever it may have changed.
 */
export function createOptimisticDatabase(database: Database, onChange: () => void): Database {
  let collections = database.getCollections();
  const pendingUpdates: OptimisticUpdate[] = [];
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(
    update: OptimisticUpdate,
    runOperation: () => Promise<Result>,
  ): Promise<Result> {
    const result = queueTail.then(runOperation).finally(() => {
      pendingUpdates.shift();
      setCollections(
        pendingUpdates.reduce(
          (state, applyUpdate) => applyUpdate(state),
          database.getCollections(),
        ),
      );
    });
    queueTail = result;
    pendingUpdates.push(update);
    setCollections(update(collections));
    return result;
  }

  function enqueueWrite(
    update: OptimisticUpdate,
    runWrite: () => Promise<WriteResult>,
  ): Promise<WriteResult> {
    return enqueueOperation(update, () => runWrite().catch(() => ({ status: 'failed' })));
  }

  function setCollections(nextCollections: Collections): void {
    collections = nextCollections;
    onChange();
  }

  return {
    getCollections: () => collections,
    readAll: () => enqueueOperation(state => state, database.readAll),
    clearAll: () => enqueueWrite(() => EMPTY_COLLECTIONS, database.clearAll),

    writeChange(name, change) {
      const memoizedChange = memoizeChange(change);
      return enqueueWrite(
        state => {
          const outcome = memoizedChange(state[name], COLLECTION_RULES[name]);
          return 'status' in outcome ? state : { ...state, [name]: outcome };
        },
        () => database.writeChange(name, memoizedChange),
      );
    },
  };
}

/** Makes a replay on the same collection return the same objects, so nothing renders twice. */
function memoizeChange<Item>(change: Change<Item>): Change<Item> {
  let lastCall: { collection: Collection<Item>; outcome: ReturnType<Change<Item>> } | undefined;
  return (collection, rules) => {
    if (lastCall?.collection !== collection) {
      lastCall = { collection, outcome: change(collection, rules) };
    }
    return lastCall.outcome;
  };
}
