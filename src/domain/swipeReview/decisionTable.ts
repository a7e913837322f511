import type { StorageEntry } from '../../ports/fileSystem';
import type { Database, SqlStatement } from '../database/database';
import { forEachPage, forEachRow, ROWS_PER_PAGE } from '../database/pages';
import { hasSameAttributes } from '../storage/storageIndex';

export type Decision = 'keep' | 'discard';

export interface StoredDecision extends Omit<StorageEntry, 'type'> {
  /** Increases in the order in which the decisions were made. */
  id: number;
  decision: Decision;
}

export type StoredDecisions = ReadonlyMap<string, StoredDecision>;

const SELECT_PAGE_SQL = `
  SELECT id, path, size_bytes AS sizeBytes, modified_ms AS modifiedMs, decision
  FROM swipe_decisions WHERE id > ? ORDER BY id LIMIT ${ROWS_PER_PAGE}`;
const REPLACE_SQL = `
  REPLACE INTO swipe_decisions (decision, path, size_bytes, modified_ms)
  SELECT ?, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)`;
const DELETE_SQL = 'DELETE FROM swipe_decisions WHERE path IN (SELECT value FROM json_each(?))';

/** Returns every stored decision by its path. */
export async function loadDecisions(database: Database): Promise<StoredDecisions> {
  const decisions = new Map<string, StoredDecision>();
  await forEachRow<StoredDecision>(
    (lastRow) => database.queryRows(SELECT_PAGE_SQL, [lastRow?.id ?? 0]),
    (row) => decisions.set(row.path, row),
  );
  return decisions;
}

/** A decision does not apply to a file whose size or modification time has changed since. */
export function findDecision(
  decisions: StoredDecisions,
  file: StorageEntry,
): StoredDecision | undefined {
  const row = decisions.get(file.path);
  return row && hasSameAttributes(row, file) ? row : undefined;
}

export function saveDecisions(
  database: Database,
  files: readonly StorageEntry[],
  decision: Decision,
): Promise<void> {
  return forEachPage(files, (page) => {
    const rows = page.map(({ path, sizeBytes, modifiedMs }) => [path, sizeBytes, modifiedMs]);
    const parameters = [decision, JSON.stringify(rows)];
    return database.runTransaction([{ sql: REPLACE_SQL, parameters }]);
  });
}

export function removeDecisions(database: Database, paths: readonly string[]): Promise<void> {
  return forEachPage(paths, (page) =>
    database.runTransaction([{ sql: DELETE_SQL, parameters: [JSON.stringify(page)] }]),
  );
}

/** Makes the discarded files among `paths` undecided again. */
export function createUndoDiscardsStatement(paths: readonly string[]): SqlStatement {
  return { sql: `${DELETE_SQL} AND decision = 'discard'`, parameters: [JSON.stringify(paths)] };
}

export function clearDecisions(database: Database): Promise<void> {
  return database.runTransaction([{ sql: 'DELETE FROM swipe_decisions' }]);
}
