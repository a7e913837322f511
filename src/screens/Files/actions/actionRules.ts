import { t } from '@lingui/core/macro';

import { canHoldMovableFiles, isMovableToCard } from '../../../domain/operations/moveToCard';
import {
  getSelectedEntries,
  getSelectionTotals,
  type Selection,
} from '../../../domain/storage/selection';
import { isReservedPath } from '../../../domain/storage/volumes';
import type { StorageEntry, Volume } from '../../../ports/fileSystem';
import { getBaseName } from '../../../utils/paths';
import { isMediaFile } from '../listing/entryList';

/** The URIs of one share must fit in a Binder transaction, whose buffer is 1 MB. */
const MAX_SHARE_COUNT = 100;
/** A larger selection is checked on a press, so that a toggle stays cheap. */
const MAX_PRECHECK_COUNT = 1000;

/** An action that writes to storage. */
export type ChangeAction = 'move' | 'copy' | 'rename' | 'moveToCard' | 'delete';
export type EntryAction = ChangeAction | 'share' | 'compress';

function isFile(entry: StorageEntry): boolean {
  return entry.type === 'file';
}

function isCardCandidate(rootPath: string, entry: StorageEntry): boolean {
  return isFile(entry)
    ? isMovableToCard(rootPath, entry)
    : canHoldMovableFiles(rootPath, entry.path);
}

export function describeCardRule(): string {
  return t`This moves only your own photos, videos and downloads. Apps may need other files where they are.`;
}

/** Tells the user why `action` does not apply to `selection`, or returns null. */
export function describeUnavailability(
  action: EntryAction,
  selection: Selection,
  rootPath: string,
): string | null {
  const { count } = getSelectionTotals(selection);
  switch (action) {
    case 'share':
      if (count > MAX_SHARE_COUNT) {
        return t`You can share up to ${MAX_SHARE_COUNT} files at a time.`;
      }
      return getSelectedEntries(selection).every(isFile)
        ? null
        : t`Folders can't be shared. Select only files.`;
    case 'compress':
      return getSelectedEntries(selection).every(isMediaFile)
        ? null
        : t`Only photos and videos can be compressed.`;
    case 'rename':
      return count === 1 ? null : t`Select just one item to rename it.`;
    case 'moveToCard':
      return count > MAX_PRECHECK_COUNT ||
        getSelectedEntries(selection).some((entry) => isCardCandidate(rootPath, entry))
        ? null
        : describeCardRule();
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
  const name = reservedEntry && getBaseName(reservedEntry.path);
  return name ? t`Android needs the ${name} folder. Open it to manage what's inside.` : null;
}

/** With media access, Android offers only the deletion of files, through its consent dialog. */
export function needsAllFilesAccess(action: ChangeAction, entries: StorageEntry[]): boolean {
  return action !== 'delete' || !entries.every(isFile);
}
