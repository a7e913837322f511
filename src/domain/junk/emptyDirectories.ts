import type { DirectoryScope, ScopeResolver } from './directoryScope';
import type { JunkClassification, JunkItem } from './junkItem';
import type { Protection } from './protection';
import type { StorageEntry } from '../../ports/fileSystem';
import { memoize } from '../../utils/memoize';
import { filterDirectories } from '../storage/indexQueries';
import {
  getDirectoryEntry,
  type IndexedDirectory,
  listSubtree,
  type StorageIndex,
} from '../storage/storageIndex';
import { isStandardDirectory } from '../storage/volumes';

function isRemovable({ depth, name }: IndexedDirectory, scope: DirectoryScope): boolean {
  const isReserved = depth === 0 || (depth === 1 && isStandardDirectory(name));
  return !isReserved && !scope.isInDocuments && !scope.isInAndroid;
}

function classifyEmptyDirectory(scope: DirectoryScope): JunkClassification {
  return scope.isInTemp || scope.isInLogs || scope.isInThumbnails
    ? { group: 'emptyDir', selected: true, reason: 'emptyJunkDirectory' }
    : { group: 'emptyDir', selected: false, reason: 'emptyDirectory' };
}

/** Finds the top of each tree that holds nothing but removable directories. */
export async function findEmptyDirectories(
  index: StorageIndex,
  getScope: ScopeResolver,
  protection: Protection,
): Promise<JunkItem[]> {
  const isRemovableTree = memoize(
    (directory: IndexedDirectory): boolean =>
      directory.status === 'listed' &&
      directory.skippedEntryCount === 0 &&
      isRemovable(directory, getScope(directory)) &&
      !protection.isProtectedDirectory(directory) &&
      directory.subdirectories.every(isRemovableTree),
  );
  function isEmptyTree(directory: IndexedDirectory | null): boolean {
    return directory?.totalFileCount === 0 && isRemovableTree(directory);
  }

  const directories = await filterDirectories(
    index,
    (directory) => isEmptyTree(directory) && !isEmptyTree(directory.parent),
  );
  return directories.map((directory) => ({
    ...getDirectoryEntry(directory),
    ...classifyEmptyDirectory(getScope(directory)),
  }));
}

/**
 * Expands each empty directory into the directories that the scan saw below it. It reads the index
 * and not the disk, so a file that has appeared since the scan is never part of the result.
 */
export function expandJunkItems(index: StorageIndex, items: StorageEntry[]): StorageEntry[] {
  return items.flatMap((item) => {
    const directory = item.type === 'directory' && index.directoriesByPath.get(item.path);
    return directory ? listSubtree(directory).map(getDirectoryEntry) : item;
  });
}
