import { createNumberedName } from './entryNames';
import { moveIfUnused, moveToNumberedPath } from './moveEntries';
import type { OperationContext } from './operationContext';
import { pruneTrashDirectories } from './trashWriter';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { getErrorCode, reportError } from '../../utils/errors';
import { memoize } from '../../utils/memoize';
import { getBaseName, getParentPath, joinPath } from '../../utils/paths';
import { throttleProgress } from '../../utils/throttleProgress';
import { findTrashVolume } from '../storage/volumes';
import { isInTrash, NO_MEDIA_NAME, parseTrashPath, type TrashItem } from '../trash/trashLayout';

export type RestoreFailureReason = 'missing' | 'reserved' | 'full' | 'readOnly' | 'locked';

const REASONS_BY_ERROR_CODE: Record<string, RestoreFailureReason | undefined> = {
  ENOSPC: 'full',
  EROFS: 'readOnly',
};

export interface RestoreOptions {
  signal?: AbortSignal;
  onProgress?: (processedCount: number) => void;
  /** Adds steps before and after the restore of each item. It must call `restoreItem` once. */
  wrapRestore?: (item: TrashItem, restoreItem: () => Promise<void>) => Promise<void>;
}

export interface RestoreResult {
  restoredCount: number;
  /** The restored items that got a numbered name, or a numbered parent, because theirs was in use. */
  renamedCount: number;
  failures: { item: TrashItem; reason: RestoreFailureReason }[];
  cancelledCount: number;
}

/**
 * Resolves to the directory `name` in `parentPath`, which it creates if needed. If a file or a
 * symbolic link has that name, it takes a numbered name, so it never leads out of `parentPath`.
 */
async function ensureSubdirectory(
  fileSystem: FileSystemPort,
  parentPath: string,
  name: string,
): Promise<string> {
  let path = joinPath(parentPath, name);
  for (let sequenceNumber = 1; ; sequenceNumber += 1) {
    const info = await fileSystem.getEntryInfo(path);
    if (!info || info.type === 'directory') {
      await fileSystem.createDirectory(path);
      return path;
    }
    path = joinPath(parentPath, createNumberedName(name, 'directory', sequenceNumber));
  }
}

/**
 * Renames each of `items` to its original path, which is read from its path in the trash. It never
 * replaces an entry, never deletes a file and never rejects. An item that fails stays in the trash.
 */
export async function restoreItems(
  { fileSystem, volumes, recordChange }: OperationContext,
  items: readonly TrashItem[],
  { signal, onProgress, wrapRestore = (_item, restoreItem) => restoreItem() }: RestoreOptions = {},
): Promise<RestoreResult> {
  const reportProgress = throttleProgress(onProgress);
  const vacatedDirectoryPaths = new Set<string>();
  const failures: RestoreResult['failures'] = [];
  let restoredCount = 0;
  let renamedCount = 0;

  const ensureDirectory = memoize(async (path: string): Promise<string> => {
    if (volumes.some((volume) => volume.rootPath === path)) {
      return path;
    }
    const parentPath = await ensureDirectory(getParentPath(path));
    return ensureSubdirectory(fileSystem, parentPath, getBaseName(path));
  });

  async function restoreEntry(entry: StorageEntry, originalPath: string): Promise<string> {
    if (entry.type === 'directory') {
      const path = await ensureDirectory(originalPath);
      vacatedDirectoryPaths.add(entry.path);
      return path;
    }
    const parentPath = await ensureDirectory(getParentPath(originalPath));
    vacatedDirectoryPaths.add(getParentPath(entry.path));
    const targetPath = joinPath(parentPath, getBaseName(originalPath));
    if (await moveIfUnused(fileSystem, entry, targetPath)) {
      return targetPath;
    }
    return (await moveToNumberedPath(fileSystem, entry, targetPath)).path;
  }

  async function checkAndRestore(sourcePath: string): Promise<RestoreFailureReason | null> {
    const rootPath = findTrashVolume(volumes, sourcePath)?.rootPath;
    const originalPath = rootPath && parseTrashPath(rootPath, sourcePath).originalPath;
    if (!originalPath || originalPath === rootPath || isInTrash(rootPath, originalPath)) {
      return 'reserved';
    }
    const info = await fileSystem.getEntryInfo(sourcePath);
    if (!info) {
      return 'missing';
    }
    const path = await restoreEntry({ ...info, path: sourcePath }, originalPath);
    recordChange({ type: 'restored', sourcePath, originalPath, target: { ...info, path } });
    restoredCount += 1;
    renamedCount += path === originalPath ? 0 : 1;
    return null;
  }

  async function restoreOrRecordFailure(item: TrashItem): Promise<void> {
    const reason = await checkAndRestore(item.path).catch((error): RestoreFailureReason => {
      reportError('restoreEntry', error);
      return REASONS_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? 'locked';
    });
    if (reason) {
      failures.push({ item, reason });
    }
    reportProgress(restoredCount + failures.length);
  }

  const processItem = (item: TrashItem) => wrapRestore(item, () => restoreOrRecordFailure(item));
  // One at a time, because concurrent moves to one name could overwrite each other.
  const poolOptions = { concurrency: 1, signal };
  // A directory gets its marker back before its files, so that no gallery shows them meanwhile.
  const isMarker = (item: TrashItem) => item.path.endsWith(NO_MEDIA_NAME);
  await forEachConcurrently(items.filter(isMarker), poolOptions, processItem);
  await forEachConcurrently(
    items.filter((item) => !isMarker(item)),
    poolOptions,
    processItem,
  );
  await pruneTrashDirectories(fileSystem, volumes, vacatedDirectoryPaths);

  const cancelledCount = items.length - restoredCount - failures.length;
  return { restoredCount, renamedCount, failures, cancelledCount };
}
