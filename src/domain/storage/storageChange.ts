import type { DirectoryListing, StorageEntry } from '../../ports/fileSystem';
import type { TrashItem } from '../trash/trashLayout';

/** A finished move or rename. */
export interface EntryMove {
  sourcePath: string;
  target: StorageEntry;
}

/** One change of shared storage that has already happened. */
export type StorageChange =
  | { type: 'added'; entry: StorageEntry }
  /** `keptCopy` is a file that was there before and takes the role of `entry`. */
  | { type: 'deleted'; entry: StorageEntry; keptCopy?: StorageEntry }
  /** `entry` was deleted, and `keptCopy` was created to take its role. */
  | { type: 'replaced'; entry: StorageEntry; keptCopy: StorageEntry }
  | ({ type: 'moved' } & EntryMove)
  /** A move to another volume. A directory follows its files, each of which has its own change. */
  | ({ type: 'transferred'; isFromPhone: boolean } & EntryMove)
  /** `target` is in the trash, and `keptCopy` takes its role. */
  | ({ type: 'trashed'; keptCopy?: StorageEntry } & EntryMove)
  /** `sourcePath` is in the trash. `target` is at `originalPath` unless that name was in use. */
  | ({ type: 'restored'; originalPath: string } & EntryMove)
  /** An entry of the trash was deleted. A copy of `replacementBytes` was created to take its role. */
  | { type: 'purged'; entry: TrashItem; replacementBytes?: number }
  /** Another app or Android removed the entry. */
  | { type: 'vanished'; path: string }
  /** A directory was listed outside a walk, which shows what other apps changed in it. */
  | { type: 'listed'; path: string; listing: DirectoryListing };

/** A path, and the entry that is now there, or null if there is none. */
export type PathUpdate = [path: string, entry: StorageEntry | null];

export function listPathUpdates(change: StorageChange): PathUpdate[] {
  switch (change.type) {
    case 'added':
      return [[change.entry.path, change.entry]];
    case 'deleted':
    case 'replaced':
    case 'purged':
      return [[change.entry.path, null]];
    case 'moved':
    case 'transferred':
    case 'trashed':
    case 'restored':
      return [
        [change.sourcePath, null],
        [change.target.path, change.target],
      ];
    case 'vanished':
      return [[change.path, null]];
    case 'listed':
      return [];
  }
}

/** The bytes that the app removed minus those that it added instead. Every freed figure sums it. */
export function getFreedBytes(change: StorageChange): number {
  switch (change.type) {
    case 'deleted':
      return change.entry.sizeBytes;
    case 'purged':
      return change.entry.sizeBytes - (change.replacementBytes ?? 0);
    case 'replaced':
      return change.entry.sizeBytes - change.keptCopy.sizeBytes;
    case 'transferred':
      return change.isFromPhone ? change.target.sizeBytes : 0;
    default:
      return 0;
  }
}

/** The bytes that entered the trash minus those that left it. Null if the trash is not involved. */
export function getTrashedBytes(change: StorageChange): number | null {
  switch (change.type) {
    case 'trashed':
      return change.target.sizeBytes;
    case 'restored':
      return -change.target.sizeBytes;
    case 'purged':
      return -change.entry.sizeBytes;
    default:
      return null;
  }
}
