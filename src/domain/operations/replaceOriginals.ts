import { deleteEntries, type DeletionOptions, type DeletionResult } from './deleteEntries';
import { checkEntry, type DeletionFailureReason } from './deletionChecks';
import { createEmptyResult } from './deletionResults';
import {
  planReplacement,
  type ReplacementContext,
  settleOrDefer,
  stageCopy,
} from './replacementSteps';
import { forEachConcurrently } from '../../utils/concurrency';
import { reportError } from '../../utils/errors';
import { throttleProgress } from '../../utils/throttleProgress';
import type { DoneJob } from '../compressionQueue/job';
import type { StorageChange } from '../storage/storageChange';
import { createDeletionId } from '../trash/trashLayout';

function createFailureResult({ source }: DoneJob, reason: DeletionFailureReason): DeletionResult {
  return { ...createEmptyResult(), failures: [{ path: source.path, reason }] };
}

async function replaceOriginal(
  context: ReplacementContext,
  job: DoneJob,
  { signal, shouldTrash, deletionId }: DeletionOptions,
): Promise<DeletionResult> {
  const { fileSystem, jobStore } = context;
  const { source, output } = job;
  const reason = (await checkEntry(context, output))
    ? 'lastCopy'
    : await checkEntry(context, source);
  if (reason) {
    return createFailureResult(job, reason);
  }

  const replacingJob = await planReplacement(fileSystem, job);
  try {
    if (!(await jobStore.saveJobs([replacingJob]))) {
      return createFailureResult(job, 'unrecordedCopy');
    }
    const stagedCopy = await stageCopy(context, replacingJob, signal);
    // The records never name the staging path: they follow the copy once it is settled.
    const recordChange = (change: StorageChange) =>
      context.recordChange('keptCopy' in change ? { ...change, keptCopy: output } : change);
    return await deleteEntries({ ...context, recordChange }, [source], {
      shouldTrash,
      deletionId,
      keptCopies: new Map([[source.path, stagedCopy]]),
      isReplacement: true,
    });
  } finally {
    await settleOrDefer(context, replacingJob);
  }
}

/**
 * After Android's write consent, gives each copy the directory and name of its original, which it
 * trashes or deletes. An original is removed only while its unchanged copy is beside it. It needs
 * all-files access, never replaces another entry, and never rejects.
 */
export async function replaceInPlace(
  context: ReplacementContext,
  jobs: readonly DoneJob[],
  options: DeletionOptions = {},
): Promise<DeletionResult> {
  const { signal } = options;
  const reportProgress = throttleProgress(options.onProgress);
  const jobOptions = { ...options, deletionId: createDeletionId() };
  const total = createEmptyResult();
  const countProcessed = () => total.deletedPaths.length + total.failures.length;

  async function processJob(job: DoneJob): Promise<void> {
    const result = await replaceOriginal(context, job, jobOptions).catch((error) => {
      reportError('stageCompressedCopy', error);
      return signal?.aborted ? createEmptyResult() : createFailureResult(job, 'copyNotMoved');
    });
    total.deletedPaths.push(...result.deletedPaths);
    total.trashedItems.push(...result.trashedItems);
    total.failures.push(...result.failures);
    total.freedBytes += result.freedBytes;
    reportProgress({ processedCount: countProcessed(), freedBytes: total.freedBytes });
  }

  const paths = jobs.map((job) => job.source.path);
  const isGranted = await context.fileSystem.requestWriteConsent(paths).catch((error) => {
    reportError('requestWriteConsent', error);
    total.failures = paths.map((path) => ({ path, reason: 'locked' }));
    return false;
  });
  if (isGranted) {
    // One at a time, because two copies could otherwise choose the same unused name.
    await forEachConcurrently(jobs, { concurrency: 1, signal }, processJob);
  }
  return { ...total, cancelledCount: jobs.length - countProcessed() };
}

/** Media-only access cannot move files, so each copy stays in the album. */
export async function replaceFromAlbum(
  context: ReplacementContext,
  jobs: readonly DoneJob[],
  options: DeletionOptions = {},
): Promise<DeletionResult> {
  const sources = jobs.map((job) => job.source);
  const result = await deleteEntries(context, sources, {
    ...options,
    needsSystemConsent: true,
    keptCopies: new Map(jobs.map((job) => [job.source.path, job.output])),
    isReplacement: true,
  });
  const deletedPaths = new Set(result.deletedPaths);
  const replacedJobs = jobs.filter((job) => deletedPaths.has(job.source.path));
  await context.jobStore.saveJobs(replacedJobs.map((job) => ({ ...job, state: 'replaced' })));
  return result;
}

/** Settles the replacements that a killed process or a removed card interrupted. */
export async function settleInterruptedReplacements(context: ReplacementContext): Promise<void> {
  for (const job of context.jobStore.getState().jobs) {
    if (job.state === 'replacing') {
      await settleOrDefer(context, job);
    }
  }
}
