import { createNumberedPath } from './entryNames';
import type { OperationContext } from './operationContext';
import type { DirectoryListing, FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { getErrorCode, reportError } from '../../utils/errors';
import { getBaseName, getParentPath, isDescendantPath, joinPath } from '../../utils/paths';
import { throttleProgress } from '../../utils/throttleProgress';
import type { EntryMove } from '../storage/storageChange';
import { isReservedPath, isTrashPath } from '../storage/volumes';

export type MoveFailureReason =
  'missing' | 'nameInUse' | 'ownDescendant' | 'reserved' | 'locked' | 'readOnly';

export type ConflictPolicy = 'skip' | 'keepBoth';

export interface MoveOptions {
  conflictPolicy: ConflictPolicy;
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
}

export interface MoveResult {
  moves: EntryMove[];
  failures: { path: string; reason: MoveFailureReason }[];
  /** Entries that were in the target directory already, or whose name was in use there. */
  skippedCount: number;
  cancelledCount: number;
}

export function toMoveFailureReason(error: unknown): MoveFailureReason {
  switch (getErrorCode(error)) {
    case 'ENOENT':
      return 'missing';
    case 'EEXIST':
      return 'nameInUse';
    case 'EROFS':
      return 'readOnly';
    default:
      reportError('moveEntry', error);
      return 'locked';
  }
}

export function isMoveIntoItself(entry: StorageEntry, targetDirectoryPath: string): boolean {
  return (
    entry.type === 'directory' &&
    isDescendantPath(entry.path, joinPath(targetDirectoryPath, getBaseName(entry.path)))
  );
}

/** Returns the entries whose name is in the target directory, or arrives with an earlier entry. */
export function findNameConflicts(
  entries: readonly StorageEntry[],
  targetDirectoryPath: string,
  { fileNames, directoryNames }: DirectoryListing,
): StorageEntry[] {
  const usedNames = new Set(fileNames.concat(directoryNames).map((name) => name.toLowerCase()));
  return entries.filter(({ path }) => {
    const name = getBaseName(path).toLowerCase();
    const isConflict = usedNames.has(name) && getParentPath(path) !== targetDirectoryPath;
    usedNames.add(name);
    return isConflict;
  });
}

/** Resolves to false, and moves nothing, if another entry is at `targetPath`. */
export async function moveIfUnused(
  fileSystem: FileSystemPort,
  entry: StorageEntry,
  targetPath: string,
): Promise<boolean> {
  try {
    await fileSystem.moveEntry(entry.path, targetPath);
    return true;
  } catch (error) {
    if (getErrorCode(error) !== 'EEXIST') {
      throw error;
    }
    return false;
  }
}

/** Moves `entry` to the first unused numbered variant of `targetPath` from `firstNumber` on. */
export async function moveToNumberedPath(
  fileSystem: FileSystemPort,
  entry: StorageEntry,
  targetPath: string,
  firstNumber = 1,
): Promise<{ path: string; sequenceNumber: number }> {
  for (let sequenceNumber = firstNumber; ; sequenceNumber += 1) {
    const path = createNumberedPath(targetPath, entry.type, sequenceNumber);
    // A shortened name can equal the source name, and that move would do nothing.
    if (path.toLowerCase() === entry.path.toLowerCase()) {
      continue;
    }
    if (await moveIfUnused(fileSystem, entry, path)) {
      return { path, sequenceNumber };
    }
  }
}

/** Never replaces an entry and never rejects. An entry that fails stays at its source path. */
export async function moveEntries(
  { fileSystem, volumes, recordChange }: OperationContext,
  entries: readonly StorageEntry[],
  targetDirectoryPath: string,
  { conflictPolicy, signal, onProgress }: MoveOptions,
): Promise<MoveResult> {
  const reportProgress = throttleProgress(onProgress);
  const nextNumberByPath = new Map<string, number>();
  const moves: EntryMove[] = [];
  const failures: MoveResult['failures'] = [];
  let processedCount = 0;

  /** Resolves to the new path, or to null if the entry is skipped. */
  async function moveToTarget(entry: StorageEntry, targetPath: string): Promise<string | null> {
    if (targetPath === entry.path) {
      return null;
    }
    if (await moveIfUnused(fileSystem, entry, targetPath)) {
      return targetPath;
    }
    if (conflictPolicy === 'skip') {
      return null;
    }
    const firstNumber = nextNumberByPath.get(targetPath);
    const numbered = await moveToNumberedPath(fileSystem, entry, targetPath, firstNumber);
    nextNumberByPath.set(targetPath, numbered.sequenceNumber + 1);
    return numbered.path;
  }

  async function processEntry(entry: StorageEntry): Promise<void> {
    const targetPath = joinPath(targetDirectoryPath, getBaseName(entry.path));
    if (isReservedPath(volumes, entry.path)) {
      failures.push({ path: entry.path, reason: 'reserved' });
    } else if (isTrashPath(volumes, targetPath)) {
      failures.push({ path: entry.path, reason: 'nameInUse' });
    } else if (isMoveIntoItself(entry, targetDirectoryPath)) {
      failures.push({ path: entry.path, reason: 'ownDescendant' });
    } else {
      try {
        const path = await moveToTarget(entry, targetPath);
        if (path !== null) {
          const move = { sourcePath: entry.path, target: { ...entry, path } };
          recordChange({ type: 'moved', ...move });
          moves.push(move);
        }
      } catch (error) {
        failures.push({ path: entry.path, reason: toMoveFailureReason(error) });
      }
    }
    processedCount += 1;
    reportProgress(processedCount);
  }

  // moveEntry checks the target and then renames, so concurrent moves to one name could overwrite.
  await forEachConcurrently(entries, { concurrency: 1, signal }, processEntry);

  const skippedCount = processedCount - moves.length - failures.length;
  return { moves, failures, skippedCount, cancelledCount: entries.length - processedCount };
}
