import type { Repository } from '../../src/api/storage';

export interface FakeRepository extends Repository {
  values: Map<string, string>;
  /** While true, `getItem` rejects. */
  shouldFailReads: boolean;
  /** While true, `setItem` and `clear` reject and change nothing. */
  shouldFailWrites: boolean;
}

export function createFakeRepository(initialValues: Record<string, string> = {}): FakeRepository {
  const repository: FakeRepository = {
    values: new Map(Object.entries(initialValues)),
    shouldFailReads: false,
    shouldFailWrites: false,

    async getItem(key) {
      if (repository.shouldFailReads) throw new Error(`getItem failed for key "${key}"`);
      return repository.values.get(key) ?? null;
    },

    async setItem(key, value) {
      if (repository.shouldFailWrites) throw new Error(`setItem failed for key "${key}"`);
      repository.values.set(key, value);
    },

    async clear() {
      if (repository.shouldFailWrites) throw new Error('clear failed');
      repository.values.clear();
    },
  };
  return repository;
}
