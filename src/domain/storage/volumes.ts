import type { StorageEntry, Volume } from '../../ports/fileSystem';
import { getRelativePath, isDescendantPath } from '../../utils/paths';
import { getTrashRootPath, isInTrash } from '../trash/trashLayout';

const STANDARD_DIRECTORY_NAMES = new Set([
  'alarms',
  'android',
  'audiobooks',
  'dcim',
  'documents',
  'download',
  'movies',
  'music',
  'notifications',
  'pictures',
  'podcasts',
  'recordings',
  'ringtones',
]);

/** True for the top-level directories that Android creates and other apps rely on. */
export function isStandardDirectory(relativePath: string): boolean {
  return STANDARD_DIRECTORY_NAMES.has(relativePath.toLowerCase());
}

/** Matches a path with an empty, `.` or `..` segment. */
const IRREGULAR_SEGMENT_PATTERN = /\/\.{0,2}(\/|$)/;

/** Returns the volume whose root is `path` or an ancestor of it. */
export function findVolume(volumes: readonly Volume[], path: string): Volume | undefined {
  return volumes.find(({ rootPath }) => path === rootPath || isDescendantPath(rootPath, path));
}

/** Returns the volume whose trash directory is an ancestor of `path`. */
export function findTrashVolume(volumes: readonly Volume[], path: string): Volume | undefined {
  return IRREGULAR_SEGMENT_PATTERN.test(path)
    ? undefined
    : volumes.find(({ rootPath }) => isDescendantPath(getTrashRootPath(rootPath), path));
}

/** True for the trash directory of any of `volumes` and everything below it. */
export function isTrashPath(volumes: readonly Volume[], path: string): boolean {
  return volumes.some(({ rootPath }) => isInTrash(rootPath, path));
}

/** True for a volume's root, its standard directories, its trash, and anything outside `volumes`. */
export function isReservedPath(volumes: readonly Volume[], path: string): boolean {
  const volume = findVolume(volumes, path);
  return (
    !volume ||
    path === volume.rootPath ||
    IRREGULAR_SEGMENT_PATTERN.test(path) ||
    isInTrash(volume.rootPath, path) ||
    isStandardDirectory(getRelativePath(volume.rootPath, path))
  );
}

/** FAT32 stores a modification time in steps of this length. */
const TIME_TOLERANCE_MS = 2000;

/** Compares at the precision that every volume keeps. */
export function hasSameModifiedTime(left: StorageEntry, right: StorageEntry): boolean {
  return Math.abs(left.modifiedMs - right.modifiedMs) <= TIME_TOLERANCE_MS;
}
