import type { Change, WriteResult } from './changes';
import {
  COLLECTION_NAMES,
  COLLECTION_RULES,
  type CollectionName,
  type Collections,
  EMPTY_COLLECTIONS,
  type RecordTypes,
} from './collections';
import { createId } from './createId';
import { decodeCollection, encodeCollection, exceedsSizeLimit } from './format';
import type { Repository } from './repository';

/** The persisted state. Calls must not overlap, and a write rejects when the repository does. */
export interface Database {
  getCollections(): Collections;
  /** Reads every collection that has not been read. One that cannot be read stays empty. */
  readAll(): Promise<void>;
  writeChange<Name extends CollectionName>(
    name: Name,
    change: Change<RecordTypes[Name]>,
  ): Promise<WriteResult>;
  clearAll(): Promise<WriteResult>;
}

export function createDatabase(repository: Repository): Database {
  let collections = EMPTY_COLLECTIONS;
  /** The collections whose stored value has been read and does not have a newer version. */
  const writableNames = new Set<CollectionName>();
  /** Corrupt values that have no backup yet. */
  const corruptTexts = new Map<CollectionName, string>();

  async function readCollection<Name extends CollectionName>(name: Name): Promise<void> {
    if (writableNames.has(name)) return;
    const text = await repository.getItem(name);
    const decoded = decodeCollection<RecordTypes[Name]>(text, COLLECTION_RULES[name].schema);
    if (decoded.status === 'newer-version') return;
    if (decoded.status === 'corrupt') corruptTexts.set(name, decoded.text);
    else collections = { ...collections, [name]: decoded.collection };
    writableNames.add(name);
  }

  async function backUpCorruptText(name: CollectionName): Promise<void> {
    const corruptText = corruptTexts.get(name);
    if (corruptText === undefined) return;
    // The id keeps a second corruption from overwriting the first backup.
    await repository.setItem(`${name}.backup.${createId()}`, corruptText);
    corruptTexts.delete(name);
  }

  return {
    getCollections: () => collections,

    async readAll() {
      await Promise.all(COLLECTION_NAMES.map(name => readCollection(name).catch(() => {})));
    },

    async writeChange(name, change) {
      await readCollection(name);
      if (!writableNames.has(name)) return { status: 'failed' };

      const collection = collections[name];
      const outcome = change(collection, COLLECTION_RULES[name]);
      if ('status' in outcome) return outcome;
      if (outcome === collection) return { status: 'saved' };
      const text = encodeCollection(outcome);
      if (exceedsSizeLimit(text)) {
        return { status: 'limit-reached', limit: collection.records.length };
      }

      await backUpCorruptText(name);
      await repository.setItem(name, text);
      collections = { ...collections, [name]: outcome };
      return { status: 'saved' };
    },

    async clearAll() {
      await repository.clear();
      collections = EMPTY_COLLECTIONS;
      corruptTexts.clear();
      return { status: 'saved' };
    },
  };
}
