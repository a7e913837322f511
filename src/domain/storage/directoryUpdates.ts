import type { PathUpdate } from './storageChange';
import {
  createIndexedDirectory,
  type FileColumns,
  type IndexedDirectory,
  listSubtree,
  type StorageIndex,
} from './storageIndex';
import type { DirectoryListing, StorageEntry } from '../../ports/fileSystem';
import { getFileCategory } from '../../utils/fileCategories';
import { getBaseName, getParentPath, getRelativePath, joinPath } from '../../utils/paths';
import { omitTrashDirectory } from '../trash/trashLayout';

/** Adds (`sign` 1) or subtracts (`sign` -1) the files of `directory` in every total. */
function adjustTotals(index: StorageIndex, directory: IndexedDirectory, sign: 1 | -1): void {
  const { fileSizes, fileCategories } = directory;
  if (fileSizes.length === 0) {
    return;
  }
  const fileCount = sign * fileSizes.length;
  let directoryBytes = 0;
  for (let fileIndex = 0; fileIndex < fileSizes.length; fileIndex += 1) {
    const sizeBytes = sign * fileSizes[fileIndex];
    const totals = index.totalsByCategory[fileCategories[fileIndex]];
    totals.count += sign;
    totals.sizeBytes += sizeBytes;
    directoryBytes += sizeBytes;
  }
  for (let node: IndexedDirectory | null = directory; node; node = node.parent) {
    node.totalBytes += directoryBytes;
    node.totalFileCount += fileCount;
  }
}

function setFiles(index: StorageIndex, directory: IndexedDirectory, files: FileColumns): void {
  adjustTotals(index, directory, -1);
  directory.fileNames = files.fileNames;
  directory.fileSizes = files.fileSizes;
  directory.fileModifiedTimes = files.fileModifiedTimes;
  directory.fileCategories = files.fileCategories;
  adjustTotals(index, directory, 1);
}

function filterFiles(files: FileColumns, shouldKeep: (name: string) => boolean): FileColumns {
  const keepFlags = files.fileNames.map(shouldKeep);
  const isKept = (_value: unknown, fileIndex: number) => keepFlags[fileIndex];
  return {
    fileNames: files.fileNames.filter(isKept),
    fileSizes: files.fileSizes.filter(isKept),
    fileModifiedTimes: files.fileModifiedTimes.filter(isKept),
    fileCategories: files.fileCategories.filter(isKept),
  };
}

function addSubdirectory(
  index: StorageIndex,
  parent: IndexedDirectory,
  name: string,
  modifiedMs: number,
): IndexedDirectory {
  const path = joinPath(parent.path, name);
  const directory = createIndexedDirectory(parent, path, name, modifiedMs);
  parent.subdirectories.push(directory);
  index.directoriesByPath.set(path, directory);
  return directory;
}

function removeSubdirectories(
  index: StorageIndex,
  parent: IndexedDirectory,
  shouldRemove: (name: string) => boolean,
): void {
  const removedDirectories = parent.subdirectories.filter(({ name }) => shouldRemove(name));
  for (const directory of removedDirectories.flatMap(listSubtree)) {
    adjustTotals(index, directory, -1);
    index.directoriesByPath.delete(directory.path);
  }
  parent.subdirectories = parent.subdirectories.filter(({ name }) => !shouldRemove(name));
}

/**
 * Makes `fullListing`, except for the trash, the content of `directory`. Returns the new
 * subdirectories, which are pending.
 */
export function setListing(
  index: StorageIndex,
  directory: IndexedDirectory,
  fullListing: DirectoryListing,
): IndexedDirectory[] {
  const listing = directory.parent ? fullListing : omitTrashDirectory(fullListing);
  const { fileNames, fileSizes, fileModifiedTimes, directoryNames } = listing;
  const fileCategories = fileNames.map(getFileCategory);
  const wasListed = directory.status === 'listed';
  setFiles(index, directory, { fileNames, fileSizes, fileModifiedTimes, fileCategories });
  if (wasListed) {
    const listedNames = new Set(directoryNames);
    removeSubdirectories(index, directory, (name) => !listedNames.has(name));
  }
  const newDirectories: IndexedDirectory[] = [];
  directoryNames.forEach((name, nameIndex) => {
    if (!wasListed || !index.directoriesByPath.has(joinPath(directory.path, name))) {
      const modifiedMs = listing.directoryModifiedTimes[nameIndex];
      newDirectories.push(addSubdirectory(index, directory, name, modifiedMs));
    }
  });
  directory.skippedEntryCount = listing.skippedEntryCount;
  directory.status = 'listed';
  return newDirectories;
}

function areArraysEqual<Value>(left: readonly Value[], right: readonly Value[]): boolean {
  return left.length === right.length && left.every((value, index) => value === right[index]);
}

/** False also if the same entries are in another order. */
export function matchesListing(directory: IndexedDirectory, listing: DirectoryListing): boolean {
  const subdirectoryNames = directory.subdirectories.map(({ name }) => name);
  return (
    areArraysEqual(subdirectoryNames, listing.directoryNames) &&
    areArraysEqual(directory.fileNames, listing.fileNames) &&
    areArraysEqual(directory.fileSizes, listing.fileSizes) &&
    areArraysEqual(directory.fileModifiedTimes, listing.fileModifiedTimes)
  );
}

/** Returns the deepest indexed directory on `path`, in any letter case, and the names below it. */
function findNearestDirectory(index: StorageIndex, path: string) {
  const missingNames = getRelativePath(index.root.path, path).split('/').filter(Boolean);
  let directory = index.root;
  while (missingNames.length > 0) {
    const lowercaseName = missingNames[0].toLowerCase();
    const child =
      index.directoriesByPath.get(joinPath(directory.path, missingNames[0])) ??
      directory.subdirectories.find(({ name }) => name.toLowerCase() === lowercaseName);
    if (!child) {
      break;
    }
    directory = child;
    missingNames.shift();
  }
  return { directory, missingNames };
}

function setChildren(
  index: StorageIndex,
  parent: IndexedDirectory,
  entryByName: Map<string, StorageEntry | null>,
): IndexedDirectory[] {
  // A change can spell an existing name in another letter case, which must not index it twice.
  const lowercaseNames = new Set([...entryByName.keys()].map((name) => name.toLowerCase()));
  const isUpdated = (name: string) => lowercaseNames.has(name.toLowerCase());
  removeSubdirectories(index, parent, isUpdated);
  const files = filterFiles(parent, (name) => !isUpdated(name));
  const newDirectories: IndexedDirectory[] = [];
  for (const [name, entry] of entryByName) {
    if (entry?.type === 'directory') {
      newDirectories.push(addSubdirectory(index, parent, name, entry.modifiedMs));
    } else if (entry?.type === 'file') {
      files.fileNames.push(name);
      files.fileSizes.push(entry.sizeBytes);
      files.fileModifiedTimes.push(entry.modifiedMs);
      files.fileCategories.push(getFileCategory(name));
    }
  }
  setFiles(index, parent, files);
  return newDirectories;
}

function updateDirectory(
  index: StorageIndex,
  path: string,
  entryByName: Map<string, StorageEntry | null>,
): IndexedDirectory[] {
  const { directory, missingNames } = findNearestDirectory(index, path);
  directory.revision += 1;
  if (directory.status !== 'listed') {
    return [];
  }
  if (missingNames.length === 0) {
    return setChildren(index, directory, entryByName);
  }
  const addedEntry = [...entryByName.values()].find(Boolean);
  return addedEntry
    ? [addSubdirectory(index, directory, missingNames[0], addedEntry.modifiedMs)]
    : [];
}

/**
 * The paths of `updates` must be below the root. Returns the directories that this added, which are
 * pending: only a walk can tell their content.
 */
export function applyPathUpdates(
  index: StorageIndex,
  updates: readonly PathUpdate[],
): IndexedDirectory[] {
  const entriesByParentPath = new Map<string, Map<string, StorageEntry | null>>();
  for (const [path, entry] of updates) {
    const parentPath = getParentPath(path);
    const entryByName = entriesByParentPath.get(parentPath) ?? new Map();
    entriesByParentPath.set(parentPath, entryByName.set(getBaseName(path), entry));
  }
  return [...entriesByParentPath].flatMap(([parentPath, entryByName]) =>
    updateDirectory(index, parentPath, entryByName),
  );
}
