import { type CompressionJob, hasOutput, type JobInState, withStatus } from './job';
import type { JobStore } from './jobStore';
import type { StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler, reportError } from '../../utils/errors';
import { throttleProgress } from '../../utils/throttleProgress';
import { recoverAlbumCopy } from '../media/albumCopy';
import type { JobOptions, JobResult } from '../media/compressionJob';
import { assertUnchanged, compressMedia, getRequiredFreeBytes } from '../media/compressMedia';
import { inspectMedia, type MediaServices } from '../media/inspectMedia';
import { getFailureReason } from '../media/mediaError';
import { PRESET_NAMES } from '../media/presets';
import type { StorageChange } from '../storage/storageChange';
import { hasSameAttributes } from '../storage/storageIndex';

/** A file that crashes the encoder would otherwise crash the app at every resume. */
const MAX_ATTEMPT_COUNT = 3;

interface QueueContext {
  services: MediaServices;
  jobStore: JobStore;
  recordChange(change: StorageChange): void;
}

export interface QueueProgress {
  jobId: string;
  /** Of that job, from 0 to 1. */
  fraction: number;
  /** Source bytes per millisecond since `runQueue` was called, or null until that is known. */
  bytesPerMs: number | null;
}

export interface QueueOptions {
  signal: AbortSignal;
  onProgress?: (progress: QueueProgress) => void;
}

/** Returns the job that a killed process left running, or else the first that has enough space. */
function findNextJob(jobs: readonly CompressionJob[], freeBytes: number) {
  return (
    jobs.find((job) => job.state === 'running') ??
    jobs.find((job) => job.state === 'queued' && getRequiredFreeBytes(job.source) <= freeBytes)
  );
}

/** Encoding a copy again without a stronger preset would cost quality and save almost nothing. */
function isEarlierOutput(jobs: readonly CompressionJob[], { source, presetName }: CompressionJob) {
  return jobs.some(
    (job) =>
      hasOutput(job) &&
      hasSameAttributes(job.output, source) &&
      PRESET_NAMES.indexOf(job.presetName) >= PRESET_NAMES.indexOf(presetName),
  );
}

/** Returns the result of a job that a killed process left running, or null if it must run again. */
async function recoverResult(
  { services: { fileSystem }, jobStore }: QueueContext,
  { source, pendingCopy, attemptCount }: JobInState<'running'>,
): Promise<JobResult | null> {
  if (pendingCopy) {
    const finishedJobs = jobStore.getState().jobs.filter(hasOutput);
    const recordedPaths = new Set(finishedJobs.map((job) => job.output.path));
    const savedCopy = await recoverAlbumCopy(fileSystem, source, pendingCopy, recordedPaths).catch(
      createErrorHandler('recoverAlbumCopy', null),
    );
    if (savedCopy) {
      return { state: 'done', ...savedCopy };
    }
  }
  return attemptCount < MAX_ATTEMPT_COUNT ? null : { state: 'failed', reason: 'encodingFailed' };
}

async function compressSource(
  { services, jobStore }: QueueContext,
  job: CompressionJob,
  options: JobOptions,
): Promise<JobResult> {
  try {
    await assertUnchanged(services.fileSystem, job.source);
    if (isEarlierOutput(jobStore.getState().jobs, job)) {
      return { state: 'alreadyOptimized' };
    }
    return await compressMedia(services, await inspectMedia(services, job.source.path), options);
  } catch (error) {
    reportError('inspectMedia', error);
    return { state: 'failed', reason: getFailureReason(error, 'unreadable') };
  }
}

/** Stores each step before it happens, so that the next process can tell how far the job got. */
async function runJob(
  context: QueueContext,
  job: CompressionJob,
  options: Pick<JobOptions, 'signal' | 'onProgress'>,
): Promise<JobResult> {
  const { jobStore } = context;
  const recoveredResult = job.state === 'running' ? await recoverResult(context, job) : null;
  if (recoveredResult || options.signal.aborted) {
    return recoveredResult ?? { state: 'cancelled' };
  }

  const attemptCount = job.state === 'running' ? job.attemptCount + 1 : 1;
  const runningJob = withStatus(job, { state: 'running', attemptCount });
  await jobStore.saveJobs([runningJob]);
  return compressSource(context, job, {
    ...options,
    presetName: job.presetName,
    onBeforeSave: (pendingCopy) => jobStore.saveJobs([{ ...runningJob, pendingCopy }]),
  });
}

/** A job whose copy was deleted would otherwise take an identical new copy for its own. */
function removeSupersededJobs(jobStore: JobStore, output: StorageEntry): Promise<boolean> {
  const isSuperseded = (job: CompressionJob) =>
    job.state === 'done' &&
    job.output.sizeBytes === output.sizeBytes &&
    job.output.path === output.path;
  return jobStore.removeJobs(jobStore.getState().jobs.filter(isSuperseded));
}

async function saveResult(
  { jobStore, recordChange }: QueueContext,
  job: CompressionJob,
  result: JobResult,
): Promise<void> {
  if (result.state === 'done') {
    recordChange({ type: 'added', entry: result.output });
    await removeSupersededJobs(jobStore, result.output);
  } else if (jobStore.getJob(job.id)?.state !== 'running') {
    // The user paused or cancelled the job, which only a saved copy overrides.
    return;
  }
  const isDeferred =
    result.state === 'cancelled' || (result.state === 'failed' && result.reason === 'lowSpace');
  await jobStore.saveJobs([withStatus(job, isDeferred ? { state: 'queued' } : result)]);
}

/**
 * Runs queued jobs until `signal` is aborted or none with enough free space is left. An aborted job
 * is queued again. Calls must not overlap, because the video encoder has one cancellation flag.
 */
export async function runQueue(
  context: QueueContext,
  { signal, onProgress }: QueueOptions,
): Promise<void> {
  const { fileSystem, mediaLibrary } = context.services;
  // The user can revoke it between the choice of the files and this run.
  const hasLocationAccess = await mediaLibrary.hasLocationAccess();
  const accessReason = hasLocationAccess ? null : 'noLocationAccess';
  let compressedBytes = 0;
  let compressionMs = 0;

  for (;;) {
    const { freeBytes } = await fileSystem.getDiskSpace(fileSystem.internalVolume);
    const nextJob = findNextJob(context.jobStore.getState().jobs, freeBytes);
    if (!nextJob || signal.aborted) {
      return;
    }
    const job = { ...nextJob, keepOnlyReason: nextJob.keepOnlyReason ?? accessReason };
    const startMs = performance.now();

    const reportFraction = (fraction: number) => {
      const processedBytes = compressedBytes + fraction * job.source.sizeBytes;
      const elapsedMs = compressionMs + performance.now() - startMs;
      const bytesPerMs = processedBytes > 0 ? processedBytes / elapsedMs : null;
      onProgress?.({ jobId: job.id, fraction, bytesPerMs });
    };

    reportFraction(0);
    const result = await runJob(context, job, {
      signal,
      onProgress: throttleProgress(reportFraction),
    });
    await saveResult(context, job, result);
    // A skipped file takes no time, and would inflate the speed.
    if (result.state === 'done') {
      compressedBytes += job.source.sizeBytes;
      compressionMs += performance.now() - startMs;
    }
  }
}
