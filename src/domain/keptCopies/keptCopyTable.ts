import type { StorageEntry } from '../../ports/fileSystem';
import { createMoveResolver } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import type { Database, SqlStatement } from '../database/database';
import { forEachPage, forEachRow, ROWS_PER_PAGE } from '../database/pages';
import type { EntryMove } from '../storage/storageChange';
import { createUndoDiscardsStatement } from '../swipeReview/decisionTable';

export interface KeptCopyRow extends Omit<StorageEntry, 'type'> {
  isChosen: 0 | 1;
}

const SELECT_PAGE_SQL = `
  SELECT path, size_bytes AS sizeBytes, modified_ms AS modifiedMs, is_chosen AS isChosen
  FROM kept_copies WHERE path > ? ORDER BY path LIMIT ${ROWS_PER_PAGE}`;

export async function readKeptCopyRows(
  database: Database,
  signal?: AbortSignal,
): Promise<KeptCopyRow[]> {
  const rows: KeptCopyRow[] = [];
  await forEachRow<KeptCopyRow>(
    (lastRow) => database.queryRows(SELECT_PAGE_SQL, [lastRow?.path ?? '']),
    (row) => rows.push(row),
    signal,
  );
  return rows;
}

/** A copy that the user has chosen stays chosen. */
function createUpsertStatement(rows: readonly KeptCopyRow[]): SqlStatement {
  const values = rows.map((row) => [row.path, row.sizeBytes, row.modifiedMs, row.isChosen]);
  return {
    // SQLite's parser needs the WHERE clause to tell ON CONFLICT from a join constraint.
    sql: `INSERT INTO kept_copies (path, size_bytes, modified_ms, is_chosen)
          SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3 FROM json_each(?) WHERE true
          ON CONFLICT (path) DO UPDATE SET
            size_bytes = excluded.size_bytes,
            modified_ms = excluded.modified_ms,
            is_chosen = is_chosen OR excluded.is_chosen`,
    parameters: [JSON.stringify(values)],
  };
}

function createDeleteStatement(paths: readonly string[]): SqlStatement {
  return {
    sql: 'DELETE FROM kept_copies WHERE path IN (SELECT value FROM json_each(?))',
    parameters: [JSON.stringify(paths)],
  };
}

/**
 * Records that each of `files` takes the role of another file. A swipe review must ask about it
 * again, because the user may have discarded it in favor of that other file.
 */
export function saveKeptCopies(database: Database, files: readonly StorageEntry[]): Promise<void> {
  return forEachPage(files, (page) => {
    const rows = page.map((file): KeptCopyRow => ({ ...file, isChosen: 0 }));
    return database.runTransaction([
      createUpsertStatement(rows),
      createUndoDiscardsStatement(page.map((file) => file.path)),
    ]);
  });
}

/** Records the user's choice of `file`, which takes over any role of `previousCopy`. */
export function saveChosenCopy(
  database: Database,
  file: StorageEntry,
  previousCopy: StorageEntry,
): Promise<void> {
  return database.runTransaction([
    createDeleteStatement([previousCopy.path]),
    createUpsertStatement([{ ...file, isChosen: 1 }]),
  ]);
}

export function removeKeptCopies(database: Database, paths: readonly string[]): Promise<void> {
  return forEachPage(paths, (page) => database.runTransaction([createDeleteStatement(page)]));
}

export async function moveKeptCopies(database: Database, moves: EntryMove[]): Promise<void> {
  const resolvePath = createMoveResolver(moves);
  const movedRows: KeptCopyRow[] = [];
  await createTimeSlicer().forEach(await readKeptCopyRows(database), (row) => {
    if (resolvePath(row.path) !== row.path) {
      movedRows.push(row);
    }
  });
  await forEachPage(movedRows, (page) =>
    database.runTransaction([
      createDeleteStatement(page.map((row) => row.path)),
      createUpsertStatement(page.map((row) => ({ ...row, path: resolvePath(row.path) }))),
    ]),
  );
}
