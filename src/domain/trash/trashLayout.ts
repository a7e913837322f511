import type { DirectoryListing, StorageEntry } from '../../ports/fileSystem';
import { getRelativePath, isDescendantPath, joinPath } from '../../utils/paths';

/**
 * A trashed entry is at `<volume root>/Sparebyte Trash/<deletion id>/<original relative path>`.
 * That path is the only record of it, so the trash outlasts the app's data.
 */
const TRASH_DIRECTORY_NAME = 'Sparebyte Trash';
/** Keeps the files of a directory and its descendants out of galleries. */
export const NO_MEDIA_NAME = '.nomedia';
const DELETION_ID_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)-\w+$/;

interface TrashOrigin {
  originalPath: string;
  /** Null for an entry that another app put into the trash directory. */
  deletedMs: number | null;
}

/** `path` is inside the trash. */
export interface TrashItem extends StorageEntry, TrashOrigin {}

export function getTrashRootPath(rootPath: string): string {
  return joinPath(rootPath, TRASH_DIRECTORY_NAME);
}

/** True for the trash directory of the volume at `rootPath` and everything below it. */
export function isInTrash(rootPath: string, path: string): boolean {
  return isDescendantPath(getTrashRootPath(rootPath), joinPath(path, ''));
}

/** The time in UTC, without the colons that shared storage forbids, and a random suffix. */
export function createDeletionId(deletedMs = Date.now()): string {
  const randomSuffix = Math.floor(Math.random() * 36 ** 4).toString(36);
  return `${new Date(deletedMs).toISOString().replaceAll(':', '-')}-${randomSuffix}`;
}

/** `path` must be below the trash directory of the volume at `rootPath`. */
export function parseTrashPath(rootPath: string, path: string): TrashOrigin {
  const relativePath = getRelativePath(getTrashRootPath(rootPath), path);
  const [firstName, ...otherNames] = relativePath.split('/');
  const timeParts = DELETION_ID_PATTERN.exec(firstName)?.slice(1);
  const deletedMs = timeParts ? Date.parse(timeParts.join(':')) : NaN;
  return Number.isNaN(deletedMs)
    ? { originalPath: joinPath(rootPath, relativePath), deletedMs: null }
    : { originalPath: otherNames.reduce(joinPath, rootPath), deletedMs };
}

/** `rootListing` lists the root of a volume. */
export function omitTrashDirectory(rootListing: DirectoryListing): DirectoryListing {
  const { directoryNames, directoryModifiedTimes } = rootListing;
  const isKept = (_value: unknown, nameIndex: number) =>
    directoryNames[nameIndex].toLowerCase() !== TRASH_DIRECTORY_NAME.toLowerCase();
  return {
    ...rootListing,
    directoryNames: directoryNames.filter(isKept),
    directoryModifiedTimes: directoryModifiedTimes.filter(isKept),
  };
}
