import { createCleanup, runOperation } from './applyStorageChanges';
import { type CleanupTool, extendCleanupLog } from './cleanupLogSlice';
import type { AppThunk } from './createAppStore';
import { saveKeptCopies } from '../domain/keptCopies/keptCopyTable';
import {
  deleteEntries,
  type DeletionOptions,
  type DeletionResult,
} from '../domain/operations/deleteEntries';
import { moveEntries, type MoveOptions, type MoveResult } from '../domain/operations/moveEntries';
import { renameEntry, type RenameResult } from '../domain/operations/renameEntry';
import type { StorageEntry } from '../ports/fileSystem';
import { reportError } from '../utils/errors';

/** Deletes confirmed entries as one cleanup of `tool`. */
export function runCleanup(
  tool: CleanupTool,
  entries: readonly StorageEntry[],
  options: DeletionOptions = {},
): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, getState, { database }) => {
    try {
      // A suggestion could offer a kept copy that has no record, so the record comes first.
      if (options.keptCopies) {
        await saveKeptCopies(database, [...new Set(options.keptCopies.values())]);
      }
    } catch (error) {
      reportError('saveKeptCopies', error);
      const failures = entries.map(({ path }) => ({ path, reason: 'unrecordedCopy' as const }));
      return { deletedPaths: [], failures, freedBytes: 0, cancelledCount: 0 };
    }

    const cleanup = createCleanup(tool);
    const needsSystemConsent =
      options.needsSystemConsent || getState().storageStatus.access !== 'all';
    const result = await dispatch(
      runOperation(
        (context) => deleteEntries(context, entries, { ...options, needsSystemConsent }),
        cleanup,
      ),
    );
    if (result.failures.length > 0) {
      dispatch(extendCleanupLog({ cleanup, failures: result.failures }));
    }
    return result;
  };
}

export function runMove(
  entries: readonly StorageEntry[],
  targetDirectoryPath: string,
  options: MoveOptions,
): AppThunk<Promise<MoveResult>> {
  return runOperation((context) => moveEntries(context, entries, targetDirectoryPath, options));
}

export function runRename(entry: StorageEntry, name: string): AppThunk<Promise<RenameResult>> {
  return runOperation((context) => renameEntry(context, entry, name));
}
