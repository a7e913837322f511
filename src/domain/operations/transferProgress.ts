import type { StorageEntry } from '../../ports/fileSystem';
import { throttleProgress } from '../../utils/throttleProgress';
import { sumSizes } from '../storage/storageIndex';

/** A speed measured over less time than this is noise. */
const MIN_SAMPLE_MS = 1000;

export interface TransferProgress {
  processedCount: number;
  fileCount: number;
  transferredBytes: number;
  /** Excludes the files that have failed. */
  totalBytes: number;
  /** From the mean speed so far. Null at the start. */
  estimate: { bytesPerSecond: number; remainingMs: number } | null;
}

/** Reports the progress of `files`, which are transferred one at a time. */
export function createProgressTracker(
  files: readonly StorageEntry[],
  onProgress?: (progress: TransferProgress) => void,
) {
  const reportProgress = throttleProgress(onProgress);
  const startMs = performance.now();
  let totalBytes = sumSizes(files);
  let finishedBytes = 0;
  let processedCount = 0;

  /** `currentBytes` is the finished part of the file in progress. */
  function updateFile(currentBytes: number): void {
    const transferredBytes = finishedBytes + currentBytes;
    const elapsedMs = performance.now() - startMs;
    const bytesPerMs = transferredBytes / elapsedMs;
    const estimate =
      elapsedMs >= MIN_SAMPLE_MS && bytesPerMs > 0
        ? {
            bytesPerSecond: bytesPerMs * 1000,
            remainingMs: (totalBytes - transferredBytes) / bytesPerMs,
          }
        : null;
    reportProgress({
      processedCount,
      fileCount: files.length,
      transferredBytes,
      totalBytes,
      estimate,
    });
  }

  function finishFile({ sizeBytes }: StorageEntry, hasSucceeded: boolean): void {
    processedCount += 1;
    if (hasSucceeded) {
      finishedBytes += sizeBytes;
    } else {
      totalBytes -= sizeBytes;
    }
    updateFile(0);
  }

  updateFile(0);
  return { updateFile, finishFile };
}
