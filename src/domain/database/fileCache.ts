import type { Database } from './database';
import { forEachPage, ROWS_PER_PAGE } from './pages';
import type { StorageEntry } from '../../ports/fileSystem';
import { reportError } from '../../utils/errors';
import { isDescendantPath } from '../../utils/paths';
import type { TimeSlicer } from '../../utils/timeSlicer';
import type { EntryMove } from '../storage/storageChange';

export type CacheEntry = [file: StorageEntry, value: string];

interface ValueRow {
  fileIndex: number;
  value: string;
}

function createStatements(table: string, valueColumn: string) {
  return {
    selectValues: `
      SELECT file.key AS fileIndex, stored.${valueColumn} AS value
      FROM json_each(?) AS file CROSS JOIN ${table} AS stored
      WHERE stored.path = file.value ->> 0
        AND stored.size_bytes = file.value ->> 1
        AND stored.modified_ms = file.value ->> 2`,
    replaceValues: `
      REPLACE INTO ${table} (path, size_bytes, modified_ms, ${valueColumn})
      SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`,
    selectNextPaths: `SELECT path FROM ${table} WHERE path > ? ORDER BY path LIMIT ${ROWS_PER_PAGE}`,
    deletePaths: `DELETE FROM ${table} WHERE path IN (SELECT value FROM json_each(?))`,
    deleteAll: `DELETE FROM ${table}`,
    // "0" follows "/", so the range, which uses the index, holds the source and its descendants.
    movePaths: `
      UPDATE OR REPLACE ${table} SET path = target || substr(path, length(source) + 1)
      FROM (SELECT value ->> 0 AS source, value ->> 1 AS target FROM json_each(?))
      WHERE path BETWEEN source AND source || '0' AND substr(path, length(source) + 1, 1) IN ('', '/')`,
  };
}

/** Each cache holds a value that was computed from a file's content. */
const STATEMENTS_BY_CACHE = {
  hashes: createStatements('content_hashes', 'hashes'),
  fingerprints: createStatements('photo_fingerprints', 'fingerprint'),
};
const ALL_CACHES = Object.values(STATEMENTS_BY_CACHE);

function bindValues(sql: string, values: readonly unknown[]) {
  return { sql, parameters: [JSON.stringify(values)] };
}

function getRowKey({ path, sizeBytes, modifiedMs }: StorageEntry) {
  return [path, sizeBytes, modifiedMs];
}

export type FileCache = ReturnType<typeof createFileCache>;

/**
 * One search's access to a cache. A database failure only disables the cache, and is not retried,
 * because each attempt on a locked database waits for a timeout.
 */
export function createFileCache(
  database: Database,
  cacheName: keyof typeof STATEMENTS_BY_CACHE,
  slicer: TimeSlicer,
) {
  const statements = STATEMENTS_BY_CACHE[cacheName];
  let isReadable = true;
  let isWritable = true;

  async function readRows<Row>(sql: string, parameter: string): Promise<Row[]> {
    try {
      return isReadable ? await database.queryRows<Row>(sql, [parameter]) : [];
    } catch (error) {
      reportError('readFileCache', error);
      isReadable = false;
      isWritable = false;
      return [];
    }
  }

  async function writeRows(sql: string, values: unknown[]): Promise<void> {
    try {
      if (isWritable && values.length > 0) {
        await database.runTransaction([bindValues(sql, values)]);
      }
    } catch (error) {
      reportError('writeFileCache', error);
      isWritable = false;
    }
  }

  return {
    /** Returns the value of each file whose path, size and modification time match a row. */
    async loadValues(files: readonly StorageEntry[]): Promise<Map<StorageEntry, string>> {
      const values = new Map<StorageEntry, string>();
      async function loadPage(page: StorageEntry[]): Promise<void> {
        const keys = JSON.stringify(page.map(getRowKey));
        for (const row of await readRows<ValueRow>(statements.selectValues, keys)) {
          values.set(page[row.fileIndex], row.value);
        }
      }
      await forEachPage(files, loadPage, slicer);
      return values;
    },

    saveValues(entries: readonly CacheEntry[]): Promise<void> {
      function savePage(page: CacheEntry[]): Promise<void> {
        const rows = page.map(([file, value]) => [...getRowKey(file), value]);
        return writeRows(statements.replaceValues, rows);
      }
      return forEachPage(entries, savePage, slicer);
    },

    /** Removes the rows below `rootPath` other than those of `retainedPaths`. */
    async pruneRows(rootPath: string, retainedPaths: ReadonlySet<string>): Promise<void> {
      let lastPath: string | undefined = '';
      while (lastPath !== undefined) {
        const rows: { path: string }[] = await readRows(statements.selectNextPaths, lastPath);
        const paths = rows.map((row) => row.path);
        await writeRows(
          statements.deletePaths,
          paths.filter((path) => !retainedPaths.has(path) && isDescendantPath(rootPath, path)),
        );
        await slicer.yieldIfExpired();
        lastPath = paths.at(-1);
      }
    },
  };
}

export function moveCachedFiles(database: Database, moves: readonly EntryMove[]): Promise<void> {
  const pathPairs = moves.map((move) => [move.sourcePath, move.target.path]);
  return database.runTransaction(
    ALL_CACHES.map(({ movePaths }) => bindValues(movePaths, pathPairs)),
  );
}

export function removeCachedFiles(database: Database, paths: readonly string[]): Promise<void> {
  return database.runTransaction(
    ALL_CACHES.map(({ deletePaths }) => bindValues(deletePaths, paths)),
  );
}

export function clearFileCaches(database: Database): Promise<void> {
  return database.runTransaction(ALL_CACHES.map(({ deleteAll }) => ({ sql: deleteAll })));
}
