import type { StorageEntry } from '../../ports/fileSystem';
import type { JobResult, PendingCopy, SavedCopy } from '../media/compressionJob';
import type { PresetName } from '../media/presets';

/** Why the original of a job must not be replaced. */
export type KeepOnlyReason = 'originalNotFound' | 'severalOriginals' | 'noLocationAccess';

export interface JobInput {
  /** The original as it was when it was chosen, or the picker's copy if no original was found. */
  source: StorageEntry;
  keepOnlyReason: KeepOnlyReason | null;
}

interface JobFields extends JobInput {
  id: string;
  presetName: PresetName;
  /** The user has left the result of its batch. The job remains as the record of its copy. */
  isArchived: boolean;
}

interface ReplacementPaths {
  /** Where the copy is while its original is removed: in the same directory, under an unused name. */
  stagingPath: string;
  /** Where it ends if the original is gone. */
  targetPath: string;
  /** Where it ends if the original stays. */
  rollbackPath: string;
}

export type JobStatus =
  | { state: 'queued' }
  | { state: 'paused' }
  /** `attemptCount` exceeds 1 only if the process died during this job. */
  | { state: 'running'; attemptCount: number; pendingCopy?: PendingCopy }
  | JobResult
  | ({ state: 'replacing' } & SavedCopy & ReplacementPaths)
  | ({ state: 'replaced' } & SavedCopy);

/** It is stored as JSON, so a change to this type needs a migration. */
export type CompressionJob = JobFields & JobStatus;

export type JobInState<State extends JobStatus['state']> = Extract<
  CompressionJob,
  { state: State }
>;

export type DoneJob = JobInState<'done'>;

/** Returns a copy of `job` that has no field of its previous status. */
export function withStatus<Status extends JobStatus>(job: JobFields, status: Status) {
  const { id, source, presetName, keepOnlyReason, isArchived } = job;
  return { id, source, presetName, keepOnlyReason, isArchived, ...status };
}

export function isPending({ state }: CompressionJob): boolean {
  return state === 'queued' || state === 'paused' || state === 'running';
}

export function hasOutput(job: CompressionJob) {
  return 'output' in job;
}

export function isReplaceable(job: CompressionJob): job is DoneJob & { keepOnlyReason: null } {
  return job.state === 'done' && job.keepOnlyReason === null;
}

/** Sums by how much each copy among `jobs` is smaller than its original. */
export function sumSavedBytes(jobs: readonly CompressionJob[]): number {
  return jobs
    .filter(hasOutput)
    .reduce((totalBytes, job) => totalBytes + job.source.sizeBytes - job.output.sizeBytes, 0);
}
