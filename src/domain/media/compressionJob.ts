import type { MediaFile } from './inspectMedia';
import type { Loss } from './losses';
import type { FailureReason } from './mediaError';
import type { PresetName } from './presets';
import type { StorageEntry } from '../../ports/fileSystem';

/** Why the original of a job must not be replaced. */
export type KeepOnlyReason = 'originalNotFound' | 'severalOriginals' | 'noLocationAccess';

export interface JobInput {
  /** The original, or the picker's copy if no single original was found. */
  source: MediaFile;
  keepOnlyReason: KeepOnlyReason | null;
}

/** A file that cannot become a job. */
export interface SkippedFile {
  path: string;
  reason: FailureReason;
}

export interface PreparedBatch {
  inputs: JobInput[];
  skippedFiles: SkippedFile[];
}

export type JobStatus =
  | { state: 'queued' }
  | { state: 'running'; progress: number }
  | { state: 'done'; output: StorageEntry; losses: Loss[] }
  | { state: 'alreadyOptimized' }
  | { state: 'cancelled' }
  | { state: 'failed'; reason: FailureReason };

export type CompressionJob = JobInput & JobStatus;
export type DoneJob = Extract<CompressionJob, { state: 'done' }>;

export interface JobOptions {
  presetName: PresetName;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** The steps of a job that differ between images and videos. */
export interface EncodingSteps {
  outputExtension: string;
  /** Resolves to the path of the output. */
  encodeSource(): Promise<string>;
  /** Rejects unless the output can stand in for the source. */
  validateOutput(outputPath: string): Promise<void>;
  /** Resolves to the metadata that could not be carried over. */
  copyMetadata(outputPath: string): Promise<Loss[]>;
}
