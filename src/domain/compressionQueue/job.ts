import type { StorageEntry } from '../../ports/fileSystem';
import type { Loss } from '../media/losses';
import type { FailureReason } from '../media/mediaError';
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

export interface SavedCopy {
  output: StorageEntry;
  losses: Loss[];
}

/** A validated output that is about to be saved in the album. */
export interface PendingCopy {
  sizeBytes: number;
  hash: string;
  losses: Loss[];
}

/** The copy is at `stagingPath` while its original is removed, and then moves to `targetPath`. */
export interface ReplacementPaths {
  stagingPath: string;
  targetPath: string;
}

export type JobResult =
  | ({ state: 'done' } & SavedCopy)
  | { state: 'alreadyOptimized' }
  | { state: 'cancelled' }
  | { state: 'failed'; reason: FailureReason };

export type JobStatus =
  | { state: 'queued' }
  | { state: 'paused' }
  /** `attemptCount` exceeds 1 only if the process died during this job. */
  | { state: 'running'; attemptCount: number; pendingCopy?: PendingCopy }
  | JobResult
  | ({ state: 'replacing' } & SavedCopy & ReplacementPaths)
  | { state: 'replaced'; output: StorageEntry };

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
