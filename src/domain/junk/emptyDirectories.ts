import type { DirectoryScope, ScopeResolver } from './directoryScope';
import type { JunkClassification, JunkItem } from './junkItem';
import type { StorageEntry } from '../../ports/fileSystem';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { isStandardDirectory } from '../storage/standardDirectories';
import {
  getDirectoryEntry,
  type IndexedDirectory,
  listSubtree,
  type StorageIndex,
} from '../storage/storageIndex';

function isRemovable({ depth, name }: IndexedDirectory, scope: DirectoryScope): boolean {
  const isReserved = depth === 0 || (depth === 1 && isStandardDirectory(name));
  return !isReserved && !scope.isProtected && !scope.isInDocuments && !scope.isInAndroid;
}

function classifyEmptyDirectory(scope: DirectoryScope): JunkClassification {
  return scope.isInTemp || scope.isInLogs || scope.isInThumbnails
    ? { group: 'emptyDir', selected: true, reason: 'Empty cache, log or preview folder' }
    : { group: 'emptyDir', selected: false, reason: 'Empty, but you or an app may want it' };
}

/** Finds the top of each tree that holds nothing but removable directories. */
export async function findEmptyDirectories(
  index: StorageIndex,
  getScope: ScopeResolver,
): Promise<JunkItem[]> {
  const cachedResults = new Map<IndexedDirectory, boolean>();

  function isEmptyTree(directory: IndexedDirectory | null): boolean {
    if (!directory || directory.totalFileCount > 0) {
      return false;
    }
    const isEmpty =
      cachedResults.get(directory) ??
      (directory.status === 'listed' &&
        directory.skippedEntryCount === 0 &&
        isRemovable(directory, getScope(directory)) &&
        directory.subdirectories.every(isEmptyTree));
    cachedResults.set(directory, isEmpty);
    return isEmpty;
  }

  const items: JunkItem[] = [];
  await createTimeSlicer().forEach([...index.directoriesByPath.values()], (directory) => {
    if (isEmptyTree(directory) && !isEmptyTree(directory.parent)) {
      const classification = classifyEmptyDirectory(getScope(directory));
      items.push({ ...getDirectoryEntry(directory), ...classification });
    }
  });
  return items;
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
