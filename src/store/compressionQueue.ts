import { runOperation } from './applyStorageChanges';
import type { AppThunk } from './createAppStore';
import { runCleanup } from './storageOperations';
import { refreshDiskSpace } from './storageStatusSlice';
import type { DoneJob, JobInput } from '../domain/compressionQueue/job';
import {
  type ChosenFile,
  prepareBatch,
  type PreparedBatch,
} from '../domain/compressionQueue/prepareBatch';
import { archiveFinishedBatch, listBatchJobs } from '../domain/compressionQueue/queueCommands';
import { type QueueOptions, runQueue } from '../domain/compressionQueue/runQueue';
import type { DeletionOptions, DeletionResult } from '../domain/operations/deleteEntries';
import {
  replaceFromAlbum,
  replaceInPlace,
  settleInterruptedReplacements,
} from '../domain/operations/replaceOriginals';
import { createErrorHandler } from '../utils/errors';

/** Deletes the picker's copies that neither the batch nor `chosenInputs` reads. */
export function deleteUnusedPickedCopies(chosenInputs: JobInput[] = []): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services, jobStore }) => {
    await jobStore.syncJobs();
    const keptPaths = [...listBatchJobs(jobStore.getState().jobs), ...chosenInputs]
      .filter((input) => input.keepOnlyReason === 'originalNotFound')
      .map((input) => input.source.path);
    await services.mediaFiles
      .deletePickedFiles(keptPaths)
      .catch(createErrorHandler('deletePickedFiles'));
  };
}

export function prepareChosenFiles(
  files: ChosenFile[],
  signal?: AbortSignal,
): AppThunk<Promise<PreparedBatch>> {
  return async (dispatch, _getState, { services, jobStore }) => {
    await jobStore.syncJobs();
    const existingJobs = jobStore.getState().jobs;
    const batch = await prepareBatch(services, files, { existingJobs, signal });
    await dispatch(deleteUnusedPickedCopies(batch.items));
    await dispatch(refreshDiskSpace());
    return batch;
  };
}

/** For when the user leaves the Compressor. An unfinished batch stays as it is. */
export function closeBatch(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { jobStore }) => {
    await archiveFinishedBatch(jobStore);
    await dispatch(deleteUnusedPickedCopies());
    await dispatch(refreshDiskSpace());
  };
}

/** Starts once the previous run has ended, which takes until a photo's encoder returns. */
export function runCompressionQueue(options: QueueOptions): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, jobStore, encodingTasks }) =>
    dispatch(
      runOperation(({ recordChange }) =>
        encodingTasks.runTask(() => runQueue({ services, jobStore, recordChange }, options)),
      ),
    );
}

/** Replaces the confirmed originals of `jobs` as one cleanup. */
export function runReplacement(
  jobs: readonly DoneJob[],
  options: DeletionOptions = {},
): AppThunk<Promise<DeletionResult>> {
  return (dispatch, getState, { jobStore, replacementTasks }) => {
    const replaceOriginals =
      getState().storageStatus.access === 'all' ? replaceInPlace : replaceFromAlbum;
    const sources = jobs.map((job) => job.source);
    const keptCopies = new Map(jobs.map((job) => [job.source.path, job.output]));
    // `runCleanup` passes on no source if it cannot record the copies.
    const cleanup = runCleanup('compressor', sources, { keptCopies }, (context, recordedSources) =>
      replaceOriginals({ ...context, jobStore }, recordedSources.length > 0 ? jobs : [], options),
    );
    return replacementTasks.runTask(() => dispatch(cleanup));
  };
}

export function recoverReplacements(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { jobStore, replacementTasks }) => {
    await jobStore.syncJobs();
    if (jobStore.getState().jobs.some((job) => job.state === 'replacing')) {
      const recovery = runOperation((context) =>
        settleInterruptedReplacements({ ...context, jobStore }),
      );
      await replacementTasks.runTask(() => dispatch(recovery));
    }
  };
}
