import { setListing } from './directoryUpdates';
import type { IndexedDirectory, StorageIndex } from './storageIndex';
import type { DirectoryListing, FileSystemPort } from '../../ports/fileSystem';
import { reportError } from '../../utils/errors';
import { throttleProgress } from '../../utils/throttleProgress';

export const LISTING_CONCURRENCY = 8;
export const MAX_ENTRY_COUNT = 2_000_000;
export const MAX_DEPTH = 128;
/** Keeps the progress from running ahead while most directories are still undiscovered. */
const TYPICAL_DIRECTORY_COUNT = 2000;

/** Every outcome other than `complete` leaves a partial index. */
export type WalkOutcome = 'complete' | 'cancelled' | 'entryLimit' | 'depthLimit';

export interface WalkProgress {
  /** From 0 to 0.99. It never decreases. */
  fraction: number;
  currentPath: string;
}

export interface WalkOptions {
  signal?: AbortSignal;
  onProgress?: (progress: WalkProgress) => void;
  /** Called once for each listed directory, before any of its subdirectories is listed. */
  onDirectory?: (directory: IndexedDirectory) => Promise<void> | void;
}

/**
 * Lists the pending `startDirectories` and everything below them, breadth first. An unreadable
 * directory is marked and skipped; the walk rejects if that directory is the root.
 */
export async function walkStorage(
  fileSystem: Pick<FileSystemPort, 'listDirectory'>,
  index: StorageIndex,
  startDirectories: readonly IndexedDirectory[],
  { signal, onProgress, onDirectory }: WalkOptions = {},
): Promise<WalkOutcome> {
  const reportProgress = throttleProgress(onProgress);
  const queue = [...startDirectories];
  const workers: Promise<void>[] = [];
  let nextQueueIndex = 0;
  let activeWorkerCount = 0;
  let visitedCount = 0;
  let fraction = 0;
  let exceededLimit: WalkOutcome | null = null;

  function hasWork(): boolean {
    return nextQueueIndex < queue.length && !exceededLimit && !signal?.aborted;
  }

  async function visitDirectory(directory: IndexedDirectory): Promise<void> {
    const { revision } = directory;
    let listing: DirectoryListing;
    try {
      listing = await fileSystem.listDirectory(directory.path);
    } catch (error) {
      if (directory === index.root) {
        throw error;
      }
      reportError('listDirectory', error);
      directory.status = 'unreadable';
      return;
    }
    const wasRemovedMeanwhile = index.directoriesByPath.get(directory.path) !== directory;
    if (wasRemovedMeanwhile) {
      return;
    }
    if (directory.revision !== revision) {
      // The listing may or may not include the change, so only a new one is certain to.
      queue.push(directory);
      return;
    }
    const subdirectories = setListing(index, directory, listing);
    await onDirectory?.(directory);

    subdirectories.forEach((subdirectory) => queue.push(subdirectory));
    const entryCount = index.root.totalFileCount + queue.length - 1;
    if (entryCount > MAX_ENTRY_COUNT) {
      exceededLimit = 'entryLimit';
    } else if (directory.depth === MAX_DEPTH && directory.subdirectories.length > 0) {
      exceededLimit = 'depthLimit';
    }
  }

  async function runWorker(): Promise<void> {
    activeWorkerCount += 1;
    while (hasWork()) {
      const directory = queue[nextQueueIndex];
      nextQueueIndex += 1;
      if (hasWork() && activeWorkerCount < LISTING_CONCURRENCY) {
        workers.push(runWorker());
      }
      await visitDirectory(directory);
      visitedCount += 1;
      const expectedCount = Math.max(queue.length, TYPICAL_DIRECTORY_COUNT);
      fraction = Math.min(Math.max(fraction, visitedCount / expectedCount), 0.99);
      reportProgress({ fraction, currentPath: directory.path });
    }
    activeWorkerCount -= 1;
  }

  workers.push(runWorker());
  // Unlike Promise.all, this loop also awaits the workers that start while it waits.
  for (const worker of workers) {
    await worker;
  }

  return exceededLimit ?? (signal?.aborted ? 'cancelled' : 'complete');
}
