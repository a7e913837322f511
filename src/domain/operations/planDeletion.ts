import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler } from '../../utils/errors';
import { listDescendants } from '../storage/entryTree';
import { LISTING_CONCURRENCY } from '../storage/walkStorage';

export interface DeletionPlan {
  /** The selected entries and their descendants, without the directories that are unreadable. */
  entries: StorageEntry[];
  missingPaths: string[];
  unreadableCount: number;
}

/**
 * Reads from storage, not from the index, what deleting `selectedEntries` would remove. It never
 * rejects, and the plan is partial after an abort.
 */
export async function planDeletion(
  fileSystem: FileSystemPort,
  selectedEntries: readonly StorageEntry[],
  signal?: AbortSignal,
): Promise<DeletionPlan> {
  const currentEntries: StorageEntry[] = [];
  const missingPaths: string[] = [];
  const poolOptions = { concurrency: LISTING_CONCURRENCY, signal };
  await forEachConcurrently(selectedEntries, poolOptions, async (entry) => {
    // After a failed read, deleteEntries checks the entry again and reports the cause.
    const info = await fileSystem
      .getEntryInfo(entry.path)
      .catch(createErrorHandler('getEntryInfo', entry));
    if (info?.type === entry.type) {
      currentEntries.push({ ...info, path: entry.path });
    } else {
      missingPaths.push(entry.path);
    }
  });

  const directoryPaths = currentEntries
    .filter((entry) => entry.type === 'directory')
    .map((entry) => entry.path);
  const { entries, unreadablePaths } = await listDescendants(fileSystem, directoryPaths, signal);
  return {
    entries: currentEntries
      .concat(entries)
      .filter((entry) => entry.type === 'file' || !unreadablePaths.has(entry.path)),
    missingPaths,
    unreadableCount: unreadablePaths.size,
  };
}
