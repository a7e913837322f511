import { checkEntry, type DeletionFailureReason, toFailureReason } from './deletionChecks';
import type { OperationContext } from './operationContext';
import type { StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { reportError } from '../../utils/errors';
import { throttleProgress } from '../../utils/throttleProgress';
import { getFreedBytes, type StorageChange } from '../storage/storageChange';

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
  /** The kept copies were created for this deletion, so their size is not freed. */
  isReplacement?: boolean;
}

/**
 * The only function that removes the user's files. It deletes exactly `entries`, which the user has
 * confirmed: a file only while its size and modification time are unchanged, and a directory only
 * once it is empty. It never rejects.
 */
export async function deleteEntries(
  context: OperationContext,
  entries: readonly StorageEntry[],
  {
    signal,
    onProgress,
    needsSystemConsent = false,
    keptCopies,
    isReplacement,
  }: DeletionOptions = {},
): Promise<DeletionResult> {
  const { fileSystem, recordChange } = context;
  const reportProgress = throttleProgress(onProgress);
  const poolOptions = { concurrency: DELETION_CONCURRENCY, signal };
  const confirmedPaths = new Set(keptCopies ? entries.map((entry) => entry.path) : []);
  const deletedPaths: string[] = [];
  const failures: DeletionFailure[] = [];
  let freedBytes = 0;

  function toChange(entry: StorageEntry): StorageChange {
    const keptCopy = keptCopies?.get(entry.path);
    return keptCopy && isReplacement
      ? { type: 'replaced', entry, keptCopy }
      : { type: 'deleted', entry, keptCopy };
  }

  function recordOutcome(entry: StorageEntry, reason: DeletionFailureReason | null): void {
    if (reason === 'missing') {
      recordChange({ type: 'vanished', path: entry.path });
    }
    if (reason) {
      failures.push({ path: entry.path, reason });
    } else {
      const change = toChange(entry);
      recordChange(change);
      deletedPaths.push(entry.path);
      freedBytes += getFreedBytes(change);
    }
    reportProgress({ processedCount: deletedPaths.length + failures.length, freedBytes });
  }

  async function checkEntryAndKeptCopy(entry: StorageEntry): Promise<DeletionFailureReason | null> {
    const keptCopy = keptCopies?.get(entry.path);
    if (keptCopy && (confirmedPaths.has(keptCopy.path) || (await checkEntry(context, keptCopy)))) {
      return 'lastCopy';
    }
    return checkEntry(context, entry);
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

  const cancelledCount = entries.length - deletedPaths.length - failures.length;
  return { deletedPaths, failures, freedBytes, cancelledCount };
}
