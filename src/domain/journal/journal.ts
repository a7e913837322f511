import { appendToGroup } from '../../utils/grouping';
import type { Database } from '../database/database';
import { forEachRow, ROWS_PER_PAGE } from '../database/pages';
import { getFreedBytes, type StorageChange } from '../storage/storageChange';

/** The cleanup log and the journal both keep this many cleanups. */
export const MAX_CLEANUP_COUNT = 100;

/** What one cleanup did with one of the user's files or directories. */
export interface JournalEntry {
  /** `moved` is to another volume. `trashed` later becomes `restored` or `purged`. */
  action: 'deleted' | 'replaced' | 'moved' | 'trashed' | 'restored' | 'purged';
  path: string;
  sizeBytes: number;
  freedBytes: number;
  /** The file that took the role of `path`. */
  keptCopyPath: string | null;
  /** Set while `action` is `trashed`. */
  trashPath: string | null;
}

function toJournalEntry(change: StorageChange): JournalEntry | null {
  const freedBytes = getFreedBytes(change);
  const keptCopyPath = ('keptCopy' in change && change.keptCopy?.path) || null;
  const fields = { freedBytes, keptCopyPath, trashPath: null };
  switch (change.type) {
    case 'deleted':
    case 'replaced': {
      const { path, sizeBytes } = change.entry;
      return { ...fields, action: change.type, path, sizeBytes };
    }
    case 'transferred': {
      const { path, type, sizeBytes } = change.target;
      return type === 'file'
        ? { ...fields, action: 'moved', path: change.sourcePath, sizeBytes, keptCopyPath: path }
        : null;
    }
    case 'trashed': {
      const { path: trashPath, sizeBytes } = change.target;
      return { ...fields, action: 'trashed', path: change.sourcePath, sizeBytes, trashPath };
    }
    case 'purged': {
      const { originalPath, sizeBytes } = change.entry;
      return { ...fields, action: 'deleted', path: originalPath, sizeBytes };
    }
    default:
      return null;
  }
}

/** Leaves out the changes that remove nothing of the user's. */
export function toJournalEntries(changes: readonly StorageChange[]): JournalEntry[] {
  return changes.map(toJournalEntry).filter((entry) => entry !== null);
}

export function appendToJournal(
  database: Database,
  cleanupId: string,
  entries: readonly JournalEntry[],
): Promise<void> {
  return database.runTransaction([
    {
      sql: `INSERT INTO journal
              (cleanup_id, action, path, size_bytes, freed_bytes, kept_copy_path, trash_path)
            SELECT ?, value ->> 'action', value ->> 'path', value ->> 'sizeBytes',
                   value ->> 'freedBytes', value ->> 'keptCopyPath', value ->> 'trashPath'
            FROM json_each(?)`,
      parameters: [cleanupId, JSON.stringify(entries)],
    },
  ]);
}

/** Both take one JSON array of [old value, new value] pairs. */
const LEAVE_TRASH_SQL = `
  UPDATE journal SET action = pair.value ->> 1, trash_path = NULL
  FROM json_each(?) AS pair WHERE trash_path = pair.value ->> 0`;
const MOVE_KEPT_COPY_SQL = `
  UPDATE journal SET kept_copy_path = pair.value ->> 1
  FROM json_each(?) AS pair WHERE kept_copy_path = pair.value ->> 0`;

/** Updates the earlier entries whose file has left the trash, or whose kept copy has moved. */
export async function amendJournal(
  database: Database,
  changes: readonly StorageChange[],
): Promise<void> {
  const pairsBySql = new Map<string, [string, string][]>();
  for (const change of changes) {
    if (change.type === 'restored') {
      appendToGroup(pairsBySql, LEAVE_TRASH_SQL, [change.sourcePath, 'restored']);
    } else if (change.type === 'purged') {
      appendToGroup(pairsBySql, LEAVE_TRASH_SQL, [change.entry.path, 'purged']);
    } else if (change.type === 'moved' || change.type === 'transferred') {
      appendToGroup(pairsBySql, MOVE_KEPT_COPY_SQL, [change.sourcePath, change.target.path]);
    }
  }
  if (pairsBySql.size > 0) {
    await database.runTransaction(
      [...pairsBySql].map(([sql, pairs]) => ({ sql, parameters: [JSON.stringify(pairs)] })),
    );
  }
}

/** The bytes that a restore took back from one cleanup. */
export interface RestoredTotal {
  cleanupId: string;
  sizeBytes: number;
}

/** Must precede `amendJournal` of the restore, which clears the entries' `trashPath`. */
export function readRestoredTotals(
  database: Database,
  trashPaths: readonly string[],
): Promise<RestoredTotal[]> {
  return database.queryRows(
    `SELECT cleanup_id AS cleanupId, sum(size_bytes) AS sizeBytes FROM journal
     WHERE trash_path IN (SELECT value FROM json_each(?)) GROUP BY cleanup_id`,
    [JSON.stringify(trashPaths)],
  );
}

const SELECT_PAGE_SQL = `
  SELECT id, action, path, size_bytes AS sizeBytes, freed_bytes AS freedBytes,
    kept_copy_path AS keptCopyPath, trash_path AS trashPath
  FROM journal WHERE cleanup_id = ? AND id > ? ORDER BY id LIMIT ${ROWS_PER_PAGE}`;

/** In the order in which they happened. */
export async function readJournalEntries(
  database: Database,
  cleanupId: string,
  signal?: AbortSignal,
): Promise<JournalEntry[]> {
  const entries: JournalEntry[] = [];
  await forEachRow<JournalEntry & { id: number }>(
    (lastRow) => database.queryRows(SELECT_PAGE_SQL, [cleanupId, lastRow?.id ?? 0]),
    ({ id, ...entry }) => entries.push(entry),
    signal,
  );
  return entries;
}

/** Keeps the latest `MAX_CLEANUP_COUNT` cleanups. */
export function pruneJournal(database: Database): Promise<void> {
  return database.runTransaction([
    {
      sql: `DELETE FROM journal WHERE cleanup_id NOT IN
              (SELECT cleanup_id FROM journal GROUP BY cleanup_id ORDER BY max(id) DESC LIMIT ?)`,
      parameters: [MAX_CLEANUP_COUNT],
    },
  ]);
}

export function clearJournal(database: Database): Promise<void> {
  return database.runTransaction([{ sql: 'DELETE FROM journal' }]);
}
