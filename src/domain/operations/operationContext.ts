import type { FileSystemPort, Volume } from '../../ports/fileSystem';
import type { StorageChange } from '../storage/storageChange';

/** What every operation takes first. `runOperation` supplies it. */
export interface OperationContext {
  fileSystem: FileSystemPort;
  /** An operation changes nothing outside these. */
  volumes: readonly Volume[];
  /** An operation calls this directly after each change that it makes or discovers. */
  recordChange(change: StorageChange): void;
}
