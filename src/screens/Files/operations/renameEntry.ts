import { validateName } from './entryNames';
import { moveToNumberedPath } from './moveEntries';
import { MOVE_FAILURE_LABELS, toMoveFailureReason } from './moveFailures';
import { isReservedPath } from '../../../domain/storage/deletionChecks';
import type { FileSystemPort, StorageEntry } from '../../../ports/fileSystem';
import { getBaseName, getParentPath, joinPath } from '../../../utils/paths';

export interface RenameResult {
  /** Where the entry is now, also after a failure. */
  path: string;
  errorMessage: string | null;
}

/** Shared storage also takes "ß" for "ss", and a composed accent for a decomposed one. */
function foldCase(path: string): string {
  return path.toLowerCase().toUpperCase().normalize('NFD');
}

/** Only a listing shows the letter case of a name. A failed listing counts as a match. */
async function verifyListedName(fileSystem: FileSystemPort, path: string): Promise<boolean> {
  const listing = await fileSystem.listDirectory(getParentPath(path)).catch(() => null);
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
    } catch {
      const errorMessage = `Renaming stopped halfway. It is now named “${getBaseName(temporaryPath)}”.`;
      return { path: temporaryPath, errorMessage };
    }
    throw error;
  }
  return (await verifyListedName(fileSystem, targetPath))
    ? { path: targetPath, errorMessage: null }
    : { path: entry.path, errorMessage: 'Android kept the old name.' };
}

/** Never replaces another entry and never rejects. */
export async function renameEntry(
  fileSystem: FileSystemPort,
  entry: StorageEntry,
  name: string,
): Promise<RenameResult> {
  const targetPath = joinPath(getParentPath(entry.path), name);
  const errorMessage = isReservedPath(fileSystem.rootPath, entry.path)
    ? MOVE_FAILURE_LABELS.reserved
    : validateName(name);
  if (errorMessage !== null || targetPath === entry.path) {
    return { path: entry.path, errorMessage };
  }
  try {
    if (foldCase(targetPath) === foldCase(entry.path)) {
      return await renameThroughTemporaryName(fileSystem, entry, targetPath);
    }
    await fileSystem.moveEntry(entry.path, targetPath);
    return { path: targetPath, errorMessage: null };
  } catch (error) {
    return { path: entry.path, errorMessage: MOVE_FAILURE_LABELS[toMoveFailureReason(error)] };
  }
}
