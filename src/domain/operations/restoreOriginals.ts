import { checkEntry } from './deletionChecks';
import {
  findUnusedPath,
  type ReplacementContext,
  type ReplacingJob,
  settleOrDefer,
} from './replacementSteps';
import { restoreItems, type RestoreOptions, type RestoreResult } from './restoreItems';
import { createErrorHandler } from '../../utils/errors';
import { getBaseName, joinPath } from '../../utils/paths';
import type { JobInState } from '../compressionQueue/job';
import { createReplacementLookup } from '../compressionQueue/replacementLookup';
import { getAlbumPath } from '../media/albumCopy';
import type { StorageChange } from '../storage/storageChange';
import type { TrashItem } from '../trash/trashLayout';

/** Moves the copy of `job` out of its original's way. Resolves to null if the copy must stay. */
async function reopenReplacement(
  context: ReplacementContext,
  job: JobInState<'replaced'>,
): Promise<ReplacingJob | null> {
  const { fileSystem, jobStore } = context;
  const { source, output } = job;
  if (await checkEntry(context, output)) {
    return null;
  }
  const hasOriginalName = output.path === source.path;
  const albumCopyPath = joinPath(getAlbumPath(fileSystem), getBaseName(output.path));
  const replacingJob: ReplacingJob = {
    ...job,
    state: 'replacing',
    stagingPath: hasOriginalName ? await findUnusedPath(fileSystem, output.path) : output.path,
    targetPath: output.path,
    rollbackPath: await findUnusedPath(fileSystem, albumCopyPath),
  };
  if ((await jobStore.saveJobs([replacingJob])) && hasOriginalName) {
    await fileSystem
      .moveEntry(output.path, replacingJob.stagingPath)
      .catch(createErrorHandler('moveCompressedCopy'));
  }
  return replacingJob;
}

/**
 * Restores `items` as `restoreItems` does. A replaced original among them gets its own name back,
 * and its copy returns to the album, where it is ready to replace again.
 */
export function restoreAndUndoReplacements(
  context: ReplacementContext,
  items: readonly TrashItem[],
  options?: RestoreOptions,
): Promise<RestoreResult> {
  const findReplacement = createReplacementLookup(context.jobStore.getState().jobs);
  // The records must see a copy leave its path before they see the original arrive there.
  const deferredChanges: StorageChange[] = [];
  const recordChange = (change: StorageChange) => deferredChanges.push(change);

  async function wrapRestore(item: TrashItem, restoreItem: () => Promise<void>): Promise<void> {
    const job = findReplacement(item);
    const replacingJob =
      job && (await reopenReplacement(context, job).catch(createErrorHandler('undoReplacement')));
    await restoreItem();
    if (replacingJob) {
      await settleOrDefer(context, replacingJob);
    }
    deferredChanges.splice(0).forEach((change) => context.recordChange(change));
  }

  return restoreItems({ ...context, recordChange }, items, { ...options, wrapRestore });
}
