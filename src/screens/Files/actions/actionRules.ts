import {
  getSelectedEntries,
  getSelectionTotals,
  type Selection,
} from '../../../domain/storage/selection';
import { isReservedPath } from '../../../domain/storage/volumes';
import type { StorageEntry, Volume } from '../../../ports/fileSystem';
import { getFileCategory, isVisualCategory } from '../../../utils/fileCategories';
import { getBaseName } from '../../../utils/paths';

/** The URIs of one share must fit in a Binder transaction, whose buffer is 1 MB. */
const MAX_SHARE_COUNT = 100;

export type EntryAction = 'share' | 'move' | 'rename' | 'compress' | 'delete';

function isFile(entry: StorageEntry): boolean {
  return entry.type === 'file';
}

function isPhotoOrVideo(entry: StorageEntry): boolean {
  return isFile(entry) && isVisualCategory(getFileCategory(getBaseName(entry.path)));
}

/** Tells the user why `action` does not apply to `selection`, or returns null. */
export function describeUnavailability(action: EntryAction, selection: Selection): string | null {
  const { count } = getSelectionTotals(selection);
  switch (action) {
    case 'share':
      if (count > MAX_SHARE_COUNT) {
        return `You can share up to ${MAX_SHARE_COUNT} files at a time.`;
      }
      return getSelectedEntries(selection).every(isFile)
        ? null
        : "Folders can't be shared. Select only files.";
    case 'compress':
      return getSelectedEntries(selection).every(isPhotoOrVideo)
        ? null
        : 'Only photos and videos can be compressed.';
    case 'rename':
      return count === 1 ? null : 'Select just one item to rename it.';
    default:
      return null;
  }
}

/** Tells the user which of `entries` must not be changed, or returns null. */
export function describeReservedEntry(
  volumes: readonly Volume[],
  entries: StorageEntry[],
): string | null {
  const reservedEntry = entries.find(
    (entry) => !isFile(entry) && isReservedPath(volumes, entry.path),
  );
  return reservedEntry
    ? `Android needs the ${getBaseName(reservedEntry.path)} folder. Open it to manage what's inside.`
    : null;
}

/** With media access, Android offers only the deletion of files, through its consent dialog. */
export function needsAllFilesAccess(
  action: 'move' | 'rename' | 'delete',
  entries: StorageEntry[],
): boolean {
  return action !== 'delete' || !entries.every(isFile);
}
