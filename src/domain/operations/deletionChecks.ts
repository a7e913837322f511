import type { OperationContext } from './operationContext';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { getErrorCode, reportError } from '../../utils/errors';
import { hasSameAttributes } from '../storage/storageIndex';
import { isReservedPath } from '../storage/volumes';

/** The entry could not be trashed, but a permanent deletion may still work. */
const TRASH_FAILURE_REASONS = ['trashUnavailable', 'trashFull', 'unmovable'] as const;

export type DeletionFailureReason =
  | 'missing'
  | 'changed'
  | 'notEmpty'
  | 'locked'
  | 'readOnly'
  | 'reserved'
  | 'lastCopy'
  | 'neededInstaller'
  | 'neededBackup'
  | 'unrecordedCopy'
  | 'copyNotMoved'
  | (typeof TRASH_FAILURE_REASONS)[number];

export function isTrashFailure(reason: DeletionFailureReason): boolean {
  return TRASH_FAILURE_REASONS.some((trashReason) => trashReason === reason);
}

export function toFailureReason(error: unknown): DeletionFailureReason {
  switch (getErrorCode(error)) {
    case 'ENOENT':
      return 'missing';
    case 'ENOTEMPTY':
      return 'notEmpty';
    case 'EROFS':
      return 'readOnly';
    default:
      reportError('deleteEntry', error);
      return 'locked';
  }
}

/** Returns why `entry` must not be deleted now, or null if it is still what the user confirmed. */
export async function checkEntry(
  { fileSystem, volumes }: OperationContext,
  entry: StorageEntry,
): Promise<DeletionFailureReason | null> {
  return isReservedPath(volumes, entry.path) ? 'reserved' : checkUnchanged(fileSystem, entry);
}

export async function checkUnchanged(
  fileSystem: FileSystemPort,
  entry: StorageEntry,
): Promise<DeletionFailureReason | null> {
  try {
    const info = await fileSystem.getEntryInfo(entry.path);
    if (!info) {
      return 'missing';
    }
    // Deleting the entries of a directory changes its modification time.
    const isUnchanged =
      info.type === entry.type && (info.type === 'directory' || hasSameAttributes(info, entry));
    return isUnchanged ? null : 'changed';
  } catch (error) {
    return toFailureReason(error);
  }
}
