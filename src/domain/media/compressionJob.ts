import type { Loss } from './losses';
import type { FailureReason } from './mediaError';
import type { PresetName } from './presets';
import type { StorageEntry } from '../../ports/fileSystem';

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

export type JobResult =
  | ({ state: 'done' } & SavedCopy)
  | { state: 'alreadyOptimized' }
  | { state: 'cancelled' }
  | { state: 'failed'; reason: FailureReason };

export interface JobOptions {
  presetName: PresetName;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
  /** Awaited before the output is saved. From then on, `signal` has no effect. */
  onBeforeSave?: (pendingCopy: PendingCopy) => Promise<unknown>;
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
