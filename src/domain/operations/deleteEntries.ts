import { checkEntry, type DeletionFailureReason, toFailureReason } from './deletionChecks';
import type { OperationContext } from './operationContext';
import { createTrashWriter } from './trashWriter';
import type { StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { reportError } from '../../utils/errors';
import { foldCase } from '../../utils/paths';
import { throttleProgress } from '../../utils/throttleProgress';
import { getFreedBytes, type StorageChange } from '../storage/storageChange';
import { findVolume } from '../storage/volumes';
import { createDeletionId, NO_MEDIA_NAME, type TrashItem } from '../trash/trashLayout';

export const DELETION_CONCURRENCY = 4;

export interface DeletionFailure {
  path: string;
  reason: DeletionFailureReason;
}

export interface DeletionResult {
  /** Every path that is gone, whether its entry is now in the trash or not. */
  deletedPaths: string[];
  trashedItems: TrashItem[];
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
  /** Chooses the entries that go to the trash. The others are deleted permanently. */
  shouldTrash?: (entry: StorageEntry) => boolean;
  /** From `createDeletionId`. Calls that share it fill one directory of the trash. */
  deletionId?: string;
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

/** The change that removed an entry, or the reason why it stays. */
type Outcome = StorageChange | DeletionFailureReason;

/**
 * The only function that removes the user's files. It deletes exactly `entries`, which the user has
 * confirmed: a file only while its size and modification time are unchanged, and a directory only
 * once it is empty. An entry that cannot be trashed stays where it is. It never rejects.
 */
export async function deleteEntries(
  context: OperationContext,
  entries: readonly StorageEntry[],
  {
    signal,
    onProgress,
    shouldTrash,
    deletionId = createDeletionId(),
    needsSystemConsent = false,
    keptCopies,
    isReplacement,
  }: DeletionOptions = {},
): Promise<DeletionResult> {
  const { fileSystem, volumes, recordChange } = context;
  const trashWriter = createTrashWriter(context, deletionId);
  const reportProgress = throttleProgress(onProgress);
  const poolOptions = { concurrency: DELETION_CONCURRENCY, signal };
  const confirmedPaths = new Set(keptCopies ? entries.map((entry) => entry.path) : []);
  const deletedPaths: string[] = [];
  const trashedItems: TrashItem[] = [];
  const failures: DeletionFailure[] = [];
  let freedBytes = 0;

  function recordOutcome(entry: StorageEntry, outcome: Outcome): void {
    if (outcome === 'missing') {
      recordChange({ type: 'vanished', path: entry.path });
    }
    if (typeof outcome === 'string') {
      failures.push({ path: entry.path, reason: outcome });
    } else {
      recordChange(outcome);
      deletedPaths.push(entry.path);
      freedBytes += getFreedBytes(outcome);
    }
    reportProgress({ processedCount: deletedPaths.length + failures.length, freedBytes });
  }

  function deletePermanently(entry: StorageEntry): Promise<Outcome> {
    const keptCopy = keptCopies?.get(entry.path);
    const change: StorageChange =
      keptCopy && isReplacement
        ? { type: 'replaced', entry, keptCopy }
        : { type: 'deleted', entry, keptCopy };
    return fileSystem.deleteEntry(entry.path).then(() => change, toFailureReason);
  }

  async function moveToTrash(entry: StorageEntry): Promise<Outcome> {
    const volume = findVolume(volumes, entry.path);
    const item = volume ? await trashWriter.trashEntry(volume, entry) : 'reserved';
    if (typeof item === 'string') {
      return item;
    }
    trashedItems.push(item);
    const keptCopy = keptCopies?.get(entry.path);
    return { type: 'trashed', sourcePath: entry.path, target: item, keptCopy };
  }

  async function checkEntryAndKeptCopy(entry: StorageEntry): Promise<DeletionFailureReason | null> {
    const keptCopy = keptCopies?.get(entry.path);
    if (keptCopy) {
      // A file that is listed under two spellings would pass for its own copy.
      const isSameFile = foldCase(keptCopy.path) === foldCase(entry.path);
      if (
        isSameFile ||
        confirmedPaths.has(keptCopy.path) ||
        (await checkEntry(context, keptCopy))
      ) {
        return 'lastCopy';
      }
    }
    return checkEntry(context, entry);
  }

  async function checkAndDeleteEntry(entry: StorageEntry): Promise<void> {
    const removeEntry = shouldTrash?.(entry) ? moveToTrash : deletePermanently;
    recordOutcome(entry, (await checkEntryAndKeptCopy(entry)) ?? (await removeEntry(entry)));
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
    // Markers go last, so that a cancelled deletion exposes no hidden media to galleries.
    const isMarker = (file: StorageEntry) => file.path.endsWith(NO_MEDIA_NAME);
    const otherFiles = permittedFiles.filter((file) => !isMarker(file));
    await forEachConcurrently(otherFiles, poolOptions, checkAndDeleteEntry);
    await forEachConcurrently(permittedFiles.filter(isMarker), poolOptions, checkAndDeleteEntry);
    // A descendant has a longer path than its ancestor, so it is deleted first.
    const directories = entries
      .filter((entry) => entry.type === 'directory')
      .sort((left, right) => right.path.length - left.path.length);
    await forEachConcurrently(directories, { concurrency: 1, signal }, checkAndDeleteEntry);
  }
  await trashWriter.pruneDirectories();

  const cancelledCount = entries.length - deletedPaths.length - failures.length;
  return { deletedPaths, trashedItems, failures, freedBytes, cancelledCount };
}
