import type { StorageEntry } from '../../ports/fileSystem';
import { reportError } from '../../utils/errors';
import { isDescendantPath } from '../../utils/paths';
import type { TimeSlicer } from '../../utils/timeSlicer';
import type { Database } from '../database/database';
import { forEachPage, ROWS_PER_PAGE } from '../database/pages';
import type { EntryMove } from '../storage/storageChange';

const HASH_SEPARATOR = '|';

export interface HashedFile {
  file: StorageEntry;
  /** The hashes of its first byte ranges, in the order in which they are compared. */
  hashes: string[];
}

interface HashRow {
  fileIndex: number;
  hashes: string;
}

const SELECT_HASHES_SQL = `
  SELECT file.key AS fileIndex, stored.hashes
  FROM json_each(?) AS file CROSS JOIN content_hashes AS stored
  WHERE stored.path = file.value ->> 0
    AND stored.size_bytes = file.value ->> 1
    AND stored.modified_ms = file.value ->> 2`;
const REPLACE_HASHES_SQL = `
  REPLACE INTO content_hashes (path, size_bytes, modified_ms, hashes)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?)`;
const SELECT_NEXT_PATHS_SQL = `
  SELECT path FROM content_hashes WHERE path > ? ORDER BY path LIMIT ${ROWS_PER_PAGE}`;
const DELETE_PATHS_SQL = `
  DELETE FROM content_hashes WHERE path IN (SELECT value FROM json_each(?))`;
/** "0" follows "/", so the range, which uses the index, holds the source and its descendants. */
const MOVE_PATHS_SQL = `
  UPDATE OR REPLACE content_hashes SET path = target || substr(path, length(source) + 1)
  FROM (SELECT value ->> 0 AS source, value ->> 1 AS target FROM json_each(?))
  WHERE path BETWEEN source AND source || '0' AND substr(path, length(source) + 1, 1) IN ('', '/')`;

function runWithValues(database: Database, sql: string, values: readonly unknown[]): Promise<void> {
  return database.runTransaction([{ sql, parameters: [JSON.stringify(values)] }]);
}

function getRowKey({ path, sizeBytes, modifiedMs }: StorageEntry) {
  return [path, sizeBytes, modifiedMs];
}

export type HashCache = ReturnType<typeof createHashCache>;

/**
 * One search's access to the stored hashes. A database failure only disables the cache, and is not
 * retried, because each attempt on a locked database waits for a timeout.
 */
export function createHashCache(database: Database, slicer: TimeSlicer) {
  let isReadable = true;
  let isWritable = true;

  async function readRows<Row>(sql: string, parameter: string): Promise<Row[]> {
    try {
      return isReadable ? await database.queryRows<Row>(sql, [parameter]) : [];
    } catch (error) {
      reportError('readHashCache', error);
      isReadable = false;
      isWritable = false;
      return [];
    }
  }

  async function writeRows(sql: string, values: unknown[]): Promise<void> {
    try {
      if (isWritable && values.length > 0) {
        await runWithValues(database, sql, values);
      }
    } catch (error) {
      reportError('writeHashCache', error);
      isWritable = false;
    }
  }

  return {
    /** Sets the `hashes` of each file whose path, size and modification time match a row. */
    loadHashes: (files: readonly HashedFile[]) =>
      forEachPage(
        files,
        async (page) => {
          const keys = page.map(({ file }) => getRowKey(file));
          for (const row of await readRows<HashRow>(SELECT_HASHES_SQL, JSON.stringify(keys))) {
            page[row.fileIndex].hashes = row.hashes.split(HASH_SEPARATOR);
          }
        },
        slicer,
      ),

    saveHashes: (files: readonly HashedFile[]) =>
      forEachPage(
        files,
        (page) => {
          const rows = page.map(({ file, hashes }) => [
            ...getRowKey(file),
            hashes.join(HASH_SEPARATOR),
          ]);
          return writeRows(REPLACE_HASHES_SQL, rows);
        },
        slicer,
      ),

    /** Removes the rows below `rootPath` other than those of `retainedPaths`. */
    async pruneHashes(rootPath: string, retainedPaths: ReadonlySet<string>): Promise<void> {
      let lastPath: string | undefined = '';
      while (lastPath !== undefined) {
        const rows: { path: string }[] = await readRows(SELECT_NEXT_PATHS_SQL, lastPath);
        const paths = rows.map((row) => row.path);
        await writeRows(
          DELETE_PATHS_SQL,
          paths.filter((path) => !retainedPaths.has(path) && isDescendantPath(rootPath, path)),
        );
        await slicer.yieldIfExpired();
        lastPath = paths.at(-1);
      }
    },
  };
}

export function moveHashes(database: Database, moves: readonly EntryMove[]): Promise<void> {
  const pathPairs = moves.map((move) => [move.sourcePath, move.target.path]);
  return runWithValues(database, MOVE_PATHS_SQL, pathPairs);
}

export function removeHashes(database: Database, paths: readonly string[]): Promise<void> {
  return runWithValues(database, DELETE_PATHS_SQL, paths);
}

export function clearHashes(database: Database): Promise<void> {
  return database.runTransaction([{ sql: 'DELETE FROM content_hashes' }]);
}
