import type { DirectoryListing, StorageEntry } from '../../ports/fileSystem';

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
      return [[change.entry.path, null]];
    case 'moved':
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
    case 'replaced':
      return change.entry.sizeBytes - change.keptCopy.sizeBytes;
    default:
      return 0;
  }
}
