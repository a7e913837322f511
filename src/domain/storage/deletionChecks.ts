import { isStandardDirectory } from './standardDirectories';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { getErrorCode } from '../../utils/errors';
import { getRelativePath, isDescendantPath } from '../../utils/paths';

export type DeletionFailureReason =
  'missing' | 'changed' | 'notEmpty' | 'locked' | 'reserved' | 'lastCopy' | 'unrecordedCopy';

export const DELETION_FAILURE_LABELS: Record<DeletionFailureReason, string> = {
  missing: 'It was already gone',
  changed: 'It changed after you reviewed it, so it was kept',
  notEmpty: 'The folder is not empty, so it was kept',
  locked: 'It is in use or Android does not allow deleting it',
  reserved: 'Android needs this folder',
  lastCopy: 'The copy to keep is gone or has changed, so this one was kept',
  unrecordedCopy:
    "Sparebyte couldn't save which copy stays. You can still delete this one in Files",
};

/** An empty, `.` or `..` segment would let a path name something other than what it spells. */
const IRREGULAR_SEGMENT_PATTERN = /\/\.{0,2}(\/|$)/;

/** True for the root, anything outside it, and the standard top-level directories. */
export function isReservedPath(rootPath: string, path: string): boolean {
  return (
    !isDescendantPath(rootPath, path) ||
    IRREGULAR_SEGMENT_PATTERN.test(path) ||
    isStandardDirectory(getRelativePath(rootPath, path))
  );
}

export function toFailureReason(error: unknown): DeletionFailureReason {
  switch (getErrorCode(error)) {
    case 'ENOENT':
      return 'missing';
    case 'ENOTEMPTY':
      return 'notEmpty';
    default:
      return 'locked';
  }
}

/** Returns why `entry` must not be deleted now, or null if it is still what the user confirmed. */
export async function checkEntry(
  fileSystem: FileSystemPort,
  entry: StorageEntry,
): Promise<DeletionFailureReason | null> {
  if (isReservedPath(fileSystem.rootPath, entry.path)) {
    return 'reserved';
  }
  try {
    const info = await fileSystem.getEntryInfo(entry.path);
    if (!info) {
      return 'missing';
    }
    const hasSameContent =
      info.sizeBytes === entry.sizeBytes && info.modifiedMs === entry.modifiedMs;
    // Deleting the entries of a directory changes its modification time.
    const isUnchanged = info.type === entry.type && (info.type === 'directory' || hasSameContent);
    return isUnchanged ? null : 'changed';
  } catch (error) {
    return toFailureReason(error);
  }
}
