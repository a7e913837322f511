import { nanoid } from '@reduxjs/toolkit';

import {
  type CompressionJob,
  hasOutput,
  isPending,
  type JobInput,
  type JobStatus,
  withStatus,
} from './job';
import type { JobStore } from './jobStore';
import { findReadyJobs } from './readyJobs';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createMoveResolver } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import type { FailureReason } from '../media/mediaError';
import type { PresetName } from '../media/presets';
import type { EntryMove } from '../storage/storageChange';
import { hasSameModifiedTime } from '../storage/volumes';

/** The other reasons follow from the file's content, so a second attempt would fail alike. */
const TRANSIENT_REASONS: FailureReason[] = [
  'missing',
  'unreadable',
  'encodingFailed',
  'invalidOutput',
  'saveFailed',
  'savedCopyDiffers',
];

/** The batch is the jobs that are waiting, and those that have finished since it began. */
export function listBatchJobs(jobs: readonly CompressionJob[]): CompressionJob[] {
  return jobs.filter((job) => !job.isArchived);
}

export function isRetryable(job: CompressionJob): boolean {
  return (
    job.state === 'cancelled' || (job.state === 'failed' && TRANSIENT_REASONS.includes(job.reason))
  );
}

function setStatus(
  jobStore: JobStore,
  matches: (job: CompressionJob) => boolean,
  status: JobStatus,
): Promise<boolean> {
  const jobs = jobStore.getState().jobs.filter(matches);
  return jobStore.saveJobs(jobs.map((job) => withStatus(job, status)));
}

export function pauseQueue(jobStore: JobStore): Promise<boolean> {
  return setStatus(jobStore, isPending, { state: 'paused' });
}

export function resumeQueue(jobStore: JobStore): Promise<boolean> {
  return setStatus(jobStore, (job) => job.state === 'paused', { state: 'queued' });
}

export function cancelQueue(jobStore: JobStore): Promise<boolean> {
  return setStatus(jobStore, isPending, { state: 'cancelled' });
}

export function retryJobs(jobStore: JobStore): Promise<boolean> {
  return setStatus(jobStore, isRetryable, { state: 'queued' });
}

/** Ends the batch if no job is pending. Only the jobs that made a copy remain. */
export async function archiveFinishedBatch(jobStore: JobStore): Promise<void> {
  const batchJobs = listBatchJobs(jobStore.getState().jobs);
  if (!batchJobs.some(isPending)) {
    await Promise.all([
      jobStore.removeJobs(batchJobs.filter((job) => !hasOutput(job))),
      jobStore.saveJobs(batchJobs.filter(hasOutput).map((job) => ({ ...job, isArchived: true }))),
    ]);
  }
}

function addJobs(jobStore: JobStore, inputs: readonly JobInput[], presetName: PresetName) {
  const unfinishedJobs = jobStore.getState().jobs.filter((job) => !hasOutput(job));
  const jobsByPath = new Map(unfinishedJobs.map((job) => [job.source.path, job]));
  const batchId = nanoid();
  const jobs = inputs.map(({ source, keepOnlyReason }, index): CompressionJob => {
    const earlierJob = jobsByPath.get(source.path);
    // A job that a killed process left running may have saved its copy.
    if (earlierJob?.state === 'running') {
      return earlierJob;
    }
    const id = earlierJob?.id ?? `${batchId}:${index}`;
    return { id, source, keepOnlyReason, presetName, isArchived: false, state: 'queued' };
  });
  return jobStore.saveJobs(jobs);
}

/** Starts a batch, or extends and resumes an unfinished one. No file is queued twice. */
export async function enqueueJobs(
  jobStore: JobStore,
  inputs: readonly JobInput[],
  presetName: PresetName,
): Promise<void> {
  // Each call changes the state before it returns, so no screen shows a step in between.
  await Promise.all([
    archiveFinishedBatch(jobStore),
    addJobs(jobStore, inputs, presetName),
    resumeQueue(jobStore),
  ]);
}

/** Makes the paths of originals and copies follow `moves`. */
export async function moveJobFiles(jobStore: JobStore, moves: EntryMove[]): Promise<void> {
  const resolvePath = createMoveResolver(moves);
  const targetsByPath = new Map(moves.map((move) => [move.sourcePath, move.target]));
  const isMoved = (file: StorageEntry) => moveFile(file) !== file;

  function moveFile(file: StorageEntry): StorageEntry {
    const path = resolvePath(file.path);
    const target = targetsByPath.get(file.path) ?? file;
    // The moved file can be an edited version, or a copy that had the path of its original.
    const isSameFile = target.sizeBytes === file.sizeBytes && hasSameModifiedTime(file, target);
    return path !== file.path && isSameFile
      ? { ...file, path, modifiedMs: target.modifiedMs }
      : file;
  }

  const movedJobs: CompressionJob[] = [];
  await createTimeSlicer().forEach(jobStore.getState().jobs, (job) => {
    // A replacement records its own moves, and afterwards its files are matched by attributes.
    const isTracked = job.state !== 'replacing' && job.state !== 'replaced';
    if (isTracked && (isMoved(job.source) || (job.state === 'done' && isMoved(job.output)))) {
      movedJobs.push(job);
    }
  });
  await jobStore.saveJobs(
    movedJobs
      .filter((job) => jobStore.getJob(job.id) === job)
      .map((job) => ({ ...job, source: moveFile(job.source) }))
      .map((job) => (job.state === 'done' ? { ...job, output: moveFile(job.output) } : job)),
  );
}

/** Removes every archived job that is not ready to replace. */
export async function clearJobHistory(
  jobStore: JobStore,
  fileSystem: FileSystemPort,
): Promise<boolean> {
  const { jobs } = jobStore.getState();
  const archivedJobs = jobs.filter((job) => job.isArchived && job.state !== 'replacing');
  const readyJobs = new Set<CompressionJob>(await findReadyJobs(fileSystem, archivedJobs));
  return jobStore.removeJobs(archivedJobs.filter((job) => !readyJobs.has(job)));
}
