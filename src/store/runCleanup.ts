import { addCleanupLog } from './cleanupLogSlice';
import type { AppThunk } from './createAppStore';
import { refreshDiskSpace } from './storageStatusSlice';
import {
  deleteEntries,
  type DeletionOptions,
  type DeletionResult,
} from '../domain/storage/deleteEntries';
import { removePaths } from '../domain/storage/indexUpdates';
import type { StorageEntry } from '../ports/fileSystem';

/** Deletes confirmed entries, then updates the index, the cleanup log and the free space. */
export function runCleanup(
  entries: readonly StorageEntry[],
  options: DeletionOptions,
): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, getState, { services, indexStore }) => {
    const result = await deleteEntries(services.fileSystem, entries, {
      ...options,
      needsSystemConsent: options.needsSystemConsent || getState().storageStatus.access !== 'all',
    });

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
