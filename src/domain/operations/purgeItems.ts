import { DELETION_CONCURRENCY, type DeletionOptions, type DeletionResult } from './deleteEntries';
import { checkUnchanged, toFailureReason } from './deletionChecks';
import type { OperationContext } from './operationContext';
import { pruneTrashDirectories } from './trashWriter';
import { forEachConcurrently } from '../../utils/concurrency';
import { getParentPath } from '../../utils/paths';
import { throttleProgress } from '../../utils/throttleProgress';
import { findTrashVolume } from '../storage/volumes';
import type { TrashItem } from '../trash/trashLayout';

export interface PurgeOptions extends Pick<DeletionOptions, 'signal' | 'onProgress'> {
  /** The size of the copy that replaced `item`. The history subtracts it; the result does not. */
  getReplacementBytes?: (item: TrashItem) => number | undefined;
}

/**
 * Permanently deletes exactly `items`, which the user has confirmed, and each only while it is
 * unchanged. The result names the original paths. It never rejects.
 */
export async function purgeItems(
  { fileSystem, volumes, recordChange }: OperationContext,
  items: readonly TrashItem[],
  { signal, onProgress, getReplacementBytes }: PurgeOptions = {},
): Promise<DeletionResult> {
  const reportProgress = throttleProgress(onProgress);
  const vacatedDirectoryPaths = new Set<string>();
  const deletedPaths: string[] = [];
  const failures: DeletionResult['failures'] = [];
  let freedBytes = 0;

  async function purgeItem(item: TrashItem): Promise<void> {
    const reason =
      (findTrashVolume(volumes, item.path) ? await checkUnchanged(fileSystem, item) : 'reserved') ??
      (await fileSystem.deleteEntry(item.path).then(() => null, toFailureReason));
    if (reason) {
      failures.push({ path: item.originalPath, reason });
    } else {
      recordChange({ type: 'purged', entry: item, replacementBytes: getReplacementBytes?.(item) });
      vacatedDirectoryPaths.add(getParentPath(item.path));
      deletedPaths.push(item.originalPath);
      freedBytes += item.sizeBytes;
    }
    reportProgress({ processedCount: deletedPaths.length + failures.length, freedBytes });
  }

  await forEachConcurrently(items, { concurrency: DELETION_CONCURRENCY, signal }, purgeItem);
  await pruneTrashDirectories(fileSystem, volumes, vacatedDirectoryPaths);

  const cancelledCount = items.length - deletedPaths.length - failures.length;
  return { deletedPaths, trashedItems: [], failures, freedBytes, cancelledCount };
}
