import { checkEntry, type DeletionFailureReason, toFailureReason } from './deletionChecks';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { reportError } from '../../utils/errors';
import { throttleProgress } from '../../utils/throttleProgress';

const DELETION_CONCURRENCY = 4;

export interface DeletionFailure {
  path: string;
  reason: DeletionFailureReason;
}

export interface DeletionResult {
  deletedPaths: string[];
  failures: DeletionFailure[];
  freedBytes: number;
  /** Entries left untouched because the user cancelled or refused Android's consent dialog. */
  cancelledCount: number;
}

export interface DeletionProgress {
  processedCount: number;
  freedBytes: number;
}

export interface DeletionOptions {
  signal?: AbortSignal;
  onProgress?: (progress: DeletionProgress) => void;
  /** Requests Android's write consent for all the files before deleting any. */
  needsSystemConsent?: boolean;
  /**
   * Maps a path to the copy that takes its role. The path is deleted only if, immediately before,
   * that copy is unchanged and is not itself among the entries.
   */
  keptCopies?: ReadonlyMap<string, StorageEntry>;
}

/**
 * The only function that removes the user's files. It deletes exactly `entries`, which the user has
 * confirmed: a file only while its size and modification time are unchanged, and a directory only
 * once it is empty. It never rejects.
 */
export async function deleteEntries(
  fileSystem: FileSystemPort,
  entries: readonly StorageEntry[],
  { signal, onProgress, needsSystemConsent = false, keptCopies }: DeletionOptions = {},
): Promise<DeletionResult> {
  const reportProgress = throttleProgress(onProgress);
  const poolOptions = { concurrency: DELETION_CONCURRENCY, signal };
  const confirmedPaths = new Set(keptCopies ? entries.map((entry) => entry.path) : []);
  const deletedPaths: string[] = [];
  const failures: DeletionFailure[] = [];
  let freedBytes = 0;

  function recordOutcome(entry: StorageEntry, reason: DeletionFailureReason | null): void {
    if (reason) {
      failures.push({ path: entry.path, reason });
    } else {
      deletedPaths.push(entry.path);
      freedBytes += entry.sizeBytes;
    }
    reportProgress({ processedCount: deletedPaths.length + failures.length, freedBytes });
  }

  async function checkEntryAndKeptCopy(entry: StorageEntry): Promise<DeletionFailureReason | null> {
    const keptCopy = keptCopies?.get(entry.path);
    if (
      keptCopy &&
      (confirmedPaths.has(keptCopy.path) || (await checkEntry(fileSystem, keptCopy)))
    ) {
      return 'lastCopy';
    }
    return checkEntry(fileSystem, entry);
  }

  async function checkAndDeleteEntry(entry: StorageEntry): Promise<void> {
    const reason =
      (await checkEntryAndKeptCopy(entry)) ??
      (await fileSystem.deleteEntry(entry.path).then(() => null, toFailureReason));
    recordOutcome(entry, reason);
  }

  /** Resolves to the files that the consent covers, or to null if the user cancelled or refused. */
  async function requestConsent(files: StorageEntry[]): Promise<StorageEntry[] | null> {
    const batch: StorageEntry[] = [];
    await forEachConcurrently(files, poolOptions, async (file) => {
      const reason = await checkEntryAndKeptCopy(file);
      if (reason) {
        recordOutcome(file, reason);
      } else {
        batch.push(file);
      }
    });
    if (signal?.aborted) {
      return null;
    }
    try {
      const isGranted = await fileSystem.requestWriteConsent(batch.map((file) => file.path));
      return isGranted ? batch : null;
    } catch (error) {
      reportError('requestWriteConsent', error);
      batch.forEach((file) => recordOutcome(file, 'locked'));
      return [];
    }
  }

  const files = entries.filter((entry) => entry.type !== 'directory');
  const permittedFiles = needsSystemConsent ? await requestConsent(files) : files;
  if (permittedFiles) {
    // The consent dialog can stay open for any length of time, so each file is checked after it.
    await forEachConcurrently(permittedFiles, poolOptions, checkAndDeleteEntry);
    // A descendant has a longer path than its ancestor, so it is deleted first.
    const directories = entries
      .filter((entry) => entry.type === 'directory')
      .sort((left, right) => right.path.length - left.path.length);
    await forEachConcurrently(directories, { concurrency: 1, signal }, checkAndDeleteEntry);
  }

  // The scan is slow and cannot change the result, so it finishes in the background.
  fileSystem.scanMedia(deletedPaths).catch((error) => reportError('scanMedia', error));

  const cancelledCount = entries.length - deletedPaths.length - failures.length;
  return { deletedPaths, failures, freedBytes, cancelledCount };
}
