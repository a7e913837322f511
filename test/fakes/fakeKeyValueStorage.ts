import type { KeyValueStoragePort } from '../../src/ports/keyValueStorage';

export interface FakeKeyValueStorage extends KeyValueStoragePort {
  rows: Map<string, string>;
  isDiskFull: boolean;
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    rows: new Map(),
    isDiskFull: false,
    getItem: async (key) => storage.rows.get(key) ?? null,
    async setItem(key, value) {
      if (storage.isDiskFull) {
        throw new Error('database or disk is full (code 13 SQLITE_FULL)');
      }
      storage.rows.set(key, value);
    },
    async removeItem(key) {
      storage.rows.delete(key);
    },
  };
  return storage;
}
