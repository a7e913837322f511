import { validateName } from './entryNames';
import { type MoveFailureReason, moveToNumberedPath, toMoveFailureReason } from './moveEntries';
import type { OperationContext } from './operationContext';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler, reportError } from '../../utils/errors';
import { foldCase, getBaseName, getParentPath, joinPath } from '../../utils/paths';
import { isReservedPath, isTrashPath } from '../storage/volumes';

export interface RenameResult {
  /** Where the entry is now, also after a failure. */
  path: string;
  /** `interrupted` leaves a temporary name; `ignored` means that the volume kept the old one. */
  failureReason: MoveFailureReason | 'invalidName' | 'interrupted' | 'ignored' | null;
}

/** Only a listing shows the letter case of a name. A failed listing counts as a match. */
async function verifyListedName(fileSystem: FileSystemPort, path: string): Promise<boolean> {
  const listing = await fileSystem
    .listDirectory(getParentPath(path))
    .catch(createErrorHandler('listDirectory'));
  return !listing || listing.fileNames.concat(listing.directoryNames).includes(getBaseName(path));
}

/**
 * Shared storage ignores a direct rename of letter case. The temporary name is the numbered target
 * name, so the entry stays visible and opens as before if the process is killed between the steps.
 */
async function renameThroughTemporaryName(
  fileSystem: FileSystemPort,
  entry: StorageEntry,
  targetPath: string,
): Promise<RenameResult> {
  const { path: temporaryPath } = await moveToNumberedPath(fileSystem, entry, targetPath);
  try {
    await fileSystem.moveEntry(temporaryPath, targetPath);
  } catch (error) {
    try {
      await fileSystem.moveEntry(temporaryPath, entry.path);
    } catch (rollbackError) {
      reportError('undoRename', rollbackError);
      return { path: temporaryPath, failureReason: 'interrupted' };
    }
    throw error;
  }
  return (await verifyListedName(fileSystem, targetPath))
    ? { path: targetPath, failureReason: null }
    : { path: entry.path, failureReason: 'ignored' };
}

async function renameToPath(
  fileSystem: FileSystemPort,
  entry: StorageEntry,
  targetPath: string,
): Promise<RenameResult> {
  try {
    if (foldCase(targetPath) === foldCase(entry.path)) {
      return await renameThroughTemporaryName(fileSystem, entry, targetPath);
    }
    await fileSystem.moveEntry(entry.path, targetPath);
    return { path: targetPath, failureReason: null };
  } catch (error) {
    return { path: entry.path, failureReason: toMoveFailureReason(error) };
  }
}

/** Never replaces another entry and never rejects. */
export async function renameEntry(
  { fileSystem, volumes, recordChange }: OperationContext,
  entry: StorageEntry,
  name: string,
): Promise<RenameResult> {
  if (isReservedPath(volumes, entry.path)) {
    return { path: entry.path, failureReason: 'reserved' };
  }
  if (validateName(name)) {
    return { path: entry.path, failureReason: 'invalidName' };
  }
  const targetPath = joinPath(getParentPath(entry.path), name);
  if (isTrashPath(volumes, targetPath)) {
    return { path: entry.path, failureReason: 'nameInUse' };
  }
  if (name === getBaseName(entry.path)) {
    return { path: entry.path, failureReason: null };
  }
  const result = await renameToPath(fileSystem, entry, targetPath);
  if (result.path !== entry.path) {
    recordChange({
      type: 'moved',
      sourcePath: entry.path,
      target: { ...entry, path: result.path },
    });
  }
  return result;
}
