import type { KeyValueStoragePort } from '../../src/ports/keyValueStorage';
import { MB } from '../../src/utils/units';

const MAX_ROW_BYTES = 2 * MB;
const MAX_TOTAL_BYTES = 6 * MB;

interface FakeKeyValueStorage extends KeyValueStoragePort {
  rows: Map<string, string>;
  unreadableKeys: Set<string>;
  isDiskFull: boolean;
}

function sumSizes(texts: string[]): number {
  return texts.reduce((sizeBytes, text) => sizeBytes + Buffer.byteLength(text), 0);
}

/** As on Android, a write above the total limit fails, and a row above its limit fails when read. */
export function createFakeKeyValueStorage(rows: Record<string, string> = {}): FakeKeyValueStorage {
  const storage: FakeKeyValueStorage = {
    rows: new Map(Object.entries(rows)),
    unreadableKeys: new Set(),
    isDiskFull: false,
    async getItem(key) {
      const value = storage.rows.get(key) ?? null;
      if (storage.unreadableKeys.has(key)) {
        throw new Error('disk I/O error (code 10 SQLITE_IOERR)');
      }
      if (value !== null && sumSizes([value]) > MAX_ROW_BYTES) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return value;
    },
    async setItem(key, value) {
      const totalBytes = sumSizes([...new Map(storage.rows).set(key, value)].flat());
      if (storage.isDiskFull || totalBytes > MAX_TOTAL_BYTES) {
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
