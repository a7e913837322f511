import type { OperationContext } from './operationContext';
import type { StorageEntry } from '../../ports/fileSystem';
import { getErrorCode, reportError } from '../../utils/errors';
import { isReservedPath } from '../storage/volumes';

export type DeletionFailureReason =
  'missing' | 'changed' | 'notEmpty' | 'locked' | 'reserved' | 'lastCopy' | 'unrecordedCopy';

export function toFailureReason(error: unknown): DeletionFailureReason {
  switch (getErrorCode(error)) {
    case 'ENOENT':
      return 'missing';
    case 'ENOTEMPTY':
      return 'notEmpty';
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
  if (isReservedPath(volumes, entry.path)) {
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
