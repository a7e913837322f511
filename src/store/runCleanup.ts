import { addCleanupLog } from './cleanupLogSlice';
import type { AppThunk } from './createAppStore';
import { refreshDiskSpace } from './storageStatusSlice';
import { removeKeptCopies, saveKeptCopies } from '../domain/keptCopies/keptCopyTable';
import {
  deleteEntries,
  type DeletionFailure,
  type DeletionOptions,
  type DeletionResult,
} from '../domain/storage/deleteEntries';
import { removePaths } from '../domain/storage/indexUpdates';
import type { StorageEntry } from '../ports/fileSystem';
import { reportError } from '../utils/errors';

/** Deletes nothing unless the kept copies are stored: a suggestion could offer an unrecorded one. */
function saveKeptCopiesAndDelete(
  entries: readonly StorageEntry[],
  options: DeletionOptions,
): AppThunk<Promise<DeletionResult>> {
  return async (_dispatch, getState, { services, database }) => {
    try {
      if (options.keptCopies) {
        await saveKeptCopies(database, [...new Set(options.keptCopies.values())]);
      }
    } catch (error) {
      reportError('saveKeptCopies', error);
      const failures = entries.map(({ path }): DeletionFailure => ({
        path,
        reason: 'unrecordedCopy',
      }));
      return { deletedPaths: [], failures, freedBytes: 0, cancelledCount: 0 };
    }
    return deleteEntries(services.fileSystem, entries, {
      ...options,
      needsSystemConsent: options.needsSystemConsent || getState().storageStatus.access !== 'all',
    });
  };
}

/** Deletes confirmed entries, then updates the kept copies, the index, the log and the free space. */
export function runCleanup(
  entries: readonly StorageEntry[],
  options: DeletionOptions,
): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, _getState, { database, indexStore }) => {
    const result = await dispatch(saveKeptCopiesAndDelete(entries, options));

    // A row without its file is harmless, so the deletion does not wait for the database.
    removeKeptCopies(database, result.deletedPaths).catch((error) =>
      reportError('removeKeptCopies', error),
    );
    const missingPaths = result.failures
      .filter((failure) => failure.reason === 'missing')
      .map((failure) => failure.path);
    indexStore.updateIndex((index) => removePaths(index, result.deletedPaths.concat(missingPaths)));
    if (result.cancelledCount < entries.length) {
      dispatch(addCleanupLog(result));
    }
    await dispatch(refreshDiskSpace());
    return result;
  };
}
