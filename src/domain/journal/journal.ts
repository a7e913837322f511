import type { Database } from '../database/database';
import { getFreedBytes, type StorageChange } from '../storage/storageChange';

/** The cleanup log and the journal both keep this many cleanups. */
export const MAX_CLEANUP_COUNT = 100;

/** What one cleanup did with one of the user's files or directories. */
export interface JournalEntry {
  action: 'deleted' | 'replaced';
  path: string;
  sizeBytes: number;
  freedBytes: number;
  /** The file that took the role of `path`. */
  keptCopyPath: string | null;
}

/** Leaves out the changes that remove nothing of the user's. */
export function toJournalEntries(changes: readonly StorageChange[]): JournalEntry[] {
  return changes
    .filter((change) => change.type === 'deleted' || change.type === 'replaced')
    .map((change) => ({
      action: change.type,
      path: change.entry.path,
      sizeBytes: change.entry.sizeBytes,
      freedBytes: getFreedBytes(change),
      keptCopyPath: change.keptCopy?.path ?? null,
    }));
}

export function appendToJournal(
  database: Database,
  cleanupId: string,
  entries: readonly JournalEntry[],
): Promise<void> {
  return database.runTransaction([
    {
      sql: `INSERT INTO journal (cleanup_id, action, path, size_bytes, freed_bytes, kept_copy_path)
            SELECT ?, value ->> 'action', value ->> 'path', value ->> 'sizeBytes',
                   value ->> 'freedBytes', value ->> 'keptCopyPath'
            FROM json_each(?)`,
      parameters: [cleanupId, JSON.stringify(entries)],
    },
  ]);
}

/** In the order in which they happened. */
export function readJournalEntries(database: Database, cleanupId: string): Promise<JournalEntry[]> {
  return database.queryRows(
    `SELECT action, path, size_bytes AS sizeBytes, freed_bytes AS freedBytes,
            kept_copy_path AS keptCopyPath
     FROM journal WHERE cleanup_id = ? ORDER BY id`,
    [cleanupId],
  );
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
