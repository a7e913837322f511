import { checkUnchanged, type DeletionFailureReason, toFailureReason } from './deletionChecks';
import type { OperationContext } from './operationContext';
import type { FileSystemPort, StorageEntry, Volume } from '../../ports/fileSystem';
import { getErrorCode, reportError } from '../../utils/errors';
import { memoize } from '../../utils/memoize';
import { getParentPath, getRelativePath, isDescendantPath, joinPath } from '../../utils/paths';
import {
  getTrashRootPath,
  NO_MEDIA_NAME,
  parseTrashPath,
  type TrashItem,
} from '../trash/trashLayout';

/** Deletes those of `directoryPaths` and their ancestors that are inside a trash and empty. */
export async function pruneTrashDirectories(
  fileSystem: FileSystemPort,
  volumes: readonly Volume[],
  directoryPaths: Iterable<string>,
): Promise<void> {
  const isPrunable = (path: string) =>
    volumes.some(({ rootPath }) => isDescendantPath(getTrashRootPath(rootPath), path));
  const paths = new Set<string>();
  for (let path of directoryPaths) {
    for (; !paths.has(path) && isPrunable(path); path = getParentPath(path)) {
      paths.add(path);
    }
  }
  for (const path of [...paths].sort((left, right) => right.length - left.length)) {
    await fileSystem.deleteEntry(path).catch(toFailureReason);
  }
}

async function createTrashRoot(fileSystem: FileSystemPort, path: string): Promise<void> {
  await fileSystem.createDirectory(path);
  const info = await fileSystem.getEntryInfo(path);
  if (info?.type !== 'directory') {
    throw new Error(`The trash root must be a directory, got ${info?.type}`);
  }
  await fileSystem.createEmptyFile(joinPath(path, NO_MEDIA_NAME));
}

/** Moves the entries of one deletion into the trash of their volume. It never copies. */
export function createTrashWriter({ fileSystem, volumes }: OperationContext, deletionId: string) {
  const ensureTrashRoot = memoize((path: string) => createTrashRoot(fileSystem, path));
  const ensureDirectory = memoize((path: string) => fileSystem.createDirectory(path));
  const unusedDirectoryPaths = new Set<string>();

  function toTrashFailureReason(error: unknown, fallbackReason: DeletionFailureReason) {
    reportError('trashEntry', error);
    switch (getErrorCode(error)) {
      case 'ENOSPC':
        return 'trashFull';
      case 'EROFS':
        return 'readOnly';
      default:
        return fallbackReason;
    }
  }

  async function moveFile(file: StorageEntry, targetPath: string) {
    try {
      await fileSystem.moveEntry(file.path, targetPath);
      return null;
    } catch (error) {
      // ENOENT can also mean that another app has removed the target directory.
      return (await checkUnchanged(fileSystem, file)) ?? toTrashFailureReason(error, 'unmovable');
    }
  }

  /** A directory must be empty by now: it is created in the trash, and deleted at its path. */
  async function trashEntry(
    { rootPath }: Volume,
    entry: StorageEntry,
  ): Promise<TrashItem | DeletionFailureReason> {
    const { path: originalPath, type, sizeBytes, modifiedMs } = entry;
    const trashRootPath = getTrashRootPath(rootPath);
    const path = [deletionId, getRelativePath(rootPath, originalPath)].reduce(
      joinPath,
      trashRootPath,
    );
    const directoryPath = type === 'directory' ? path : getParentPath(path);
    let reason: DeletionFailureReason | null;
    try {
      await ensureTrashRoot(trashRootPath);
      await ensureDirectory(directoryPath);
      reason = await (type === 'directory'
        ? fileSystem.deleteEntry(originalPath).then(() => null, toFailureReason)
        : moveFile(entry, path));
    } catch (error) {
      reason = toTrashFailureReason(error, 'trashUnavailable');
    }
    if (reason) {
      unusedDirectoryPaths.add(directoryPath);
    }
    return reason ?? { path, type, sizeBytes, modifiedMs, ...parseTrashPath(rootPath, path) };
  }

  return {
    trashEntry,
    /** Removes the directories that were created for entries which then failed. */
    pruneDirectories: () => pruneTrashDirectories(fileSystem, volumes, unusedDirectoryPaths),
  };
}
