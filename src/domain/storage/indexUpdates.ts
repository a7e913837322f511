import {
  createIndexedDirectory,
  type FileColumns,
  type IndexedDirectory,
  listSubtree,
  type StorageIndex,
} from './storageIndex';
import type { DirectoryListing, StorageEntry } from '../../ports/fileSystem';
import { type FileCategory, getFileCategory } from '../../utils/fileCategories';
import { getBaseName, getRelativePath, groupNamesByParent, joinPath } from '../../utils/paths';

/** Adds (`sign` 1) or subtracts (`sign` -1) the files of `directory` in every total. */
function adjustTotals(index: StorageIndex, directory: IndexedDirectory, sign: 1 | -1): void {
  const { fileSizes, fileCategories } = directory;
  const fileCount = fileSizes.length;
  if (fileCount === 0) {
    return;
  }
  let directoryBytes = 0;
  let runCategory = fileCategories[0];
  let runStartIndex = 0;
  let runBytes = 0;
  // Neighboring files mostly share a category, so its totals change once for each run of them.
  for (let fileIndex = 0; fileIndex < fileCount; fileIndex += 1) {
    runBytes += fileSizes[fileIndex];
    // After the last file this is undefined, which ends the last run.
    const nextCategory = fileCategories[fileIndex + 1];
    if (nextCategory !== runCategory) {
      const totals = index.totalsByCategory[runCategory];
      totals.count += sign * (fileIndex + 1 - runStartIndex);
      totals.sizeBytes += sign * runBytes;
      directoryBytes += runBytes;
      runCategory = nextCategory;
      runStartIndex = fileIndex + 1;
      runBytes = 0;
    }
  }
  const changeBytes = sign * directoryBytes;
  const changeCount = sign * fileCount;
  for (let node: IndexedDirectory | null = directory; node; node = node.parent) {
    node.totalBytes += changeBytes;
    node.totalFileCount += changeCount;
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

/** Records the content of a pending directory. Its subdirectories become pending. */
export function addListing(
  index: StorageIndex,
  directory: IndexedDirectory,
  listing: DirectoryListing,
  fileCategories: FileCategory[],
): void {
  const { fileNames, fileSizes, fileModifiedTimes } = listing;
  setFiles(index, directory, { fileNames, fileSizes, fileModifiedTimes, fileCategories });
  listing.directoryNames.forEach((name, nameIndex) => {
    addSubdirectory(index, directory, name, listing.directoryModifiedTimes[nameIndex]);
  });
  directory.skippedEntryCount = listing.skippedEntryCount;
  directory.status = 'listed';
}

export function markUnreadable(directory: IndexedDirectory): void {
  directory.status = 'unreadable';
}

/** Returns the parent of `entry`, with any new ancestor added. Null unless all are listed. */
function ensureParent(index: StorageIndex, entry: StorageEntry): IndexedDirectory | null {
  const ancestorNames = getRelativePath(index.root.path, entry.path).split('/').slice(0, -1);
  let directory = index.root;
  for (const name of ancestorNames) {
    if (directory.status !== 'listed') {
      return null;
    }
    const lowercaseName = name.toLowerCase();
    let child = directory.subdirectories.find((node) => node.name.toLowerCase() === lowercaseName);
    if (!child) {
      child = addSubdirectory(index, directory, name, entry.modifiedMs);
      child.status = 'listed';
    }
    directory = child;
  }
  return directory.status === 'listed' ? directory : null;
}

function addChildFiles(index: StorageIndex, parent: IndexedDirectory, files: StorageEntry[]): void {
  const addedNames = new Set(files.map((file) => getBaseName(file.path)));
  const columns = filterFiles(parent, (name) => !addedNames.has(name));
  for (const file of files) {
    const fileName = getBaseName(file.path);
    columns.fileNames.push(fileName);
    columns.fileSizes.push(file.sizeBytes);
    columns.fileModifiedTimes.push(file.modifiedMs);
    columns.fileCategories.push(getFileCategory(fileName));
  }
  setFiles(index, parent, columns);
}

/**
 * Records a new file below the root, with any new ancestor directory. Does nothing below a
 * directory that is not listed: its listing will include the file.
 */
export function addFile(index: StorageIndex, file: StorageEntry): void {
  const parent = ensureParent(index, file);
  if (parent) {
    addChildFiles(index, parent, [file]);
  }
}

function removeChildren(index: StorageIndex, parent: IndexedDirectory, names: Set<string>): void {
  const removedDirectories = parent.subdirectories.filter(({ name }) => names.has(name));
  for (const directory of removedDirectories.flatMap(listSubtree)) {
    adjustTotals(index, directory, -1);
    index.directoriesByPath.delete(directory.path);
  }
  parent.subdirectories = parent.subdirectories.filter(({ name }) => !names.has(name));
  const remainingFiles = filterFiles(parent, (name) => !names.has(name));
  setFiles(index, parent, remainingFiles);
}

/** Removes files, and directories with their content. Unknown paths are ignored. */
export function removePaths(index: StorageIndex, paths: readonly string[]): void {
  for (const [parentPath, names] of groupNamesByParent(paths)) {
    const parent = index.directoriesByPath.get(parentPath);
    if (parent) {
      removeChildren(index, parent, names);
    }
  }
}

function copySubtree(
  index: StorageIndex,
  source: IndexedDirectory,
  targetParent: IndexedDirectory,
  targetName: string,
): void {
  const target = addSubdirectory(index, targetParent, targetName, source.modifiedMs);
  target.status = source.status;
  target.skippedEntryCount = source.skippedEntryCount;
  setFiles(index, target, source);
  source.subdirectories.forEach((child) => copySubtree(index, child, target, child.name));
}

/** A finished move or rename. */
export interface EntryMove {
  sourcePath: string;
  target: StorageEntry;
}

/** Records `moves`, whose targets must all be in one directory. */
export function applyMoves(index: StorageIndex, moves: readonly EntryMove[]): void {
  if (moves.length === 0) {
    return;
  }
  const targets = moves.map((move) => move.target);
  const sourcePaths = moves.map((move) => move.sourcePath);
  const sourceDirectories = sourcePaths.map((path) => index.directoriesByPath.get(path));
  // The index has an entry at a target path if another app removed that entry after the walk.
  removePaths(index, sourcePaths.concat(targets.map((target) => target.path)));

  const targetParent = ensureParent(index, targets[0]);
  if (!targetParent) {
    return;
  }
  const targetFiles = targets.filter((target) => target.type === 'file');
  addChildFiles(index, targetParent, targetFiles);
  sourceDirectories.forEach((source, moveIndex) => {
    if (source) {
      copySubtree(index, source, targetParent, getBaseName(targets[moveIndex].path));
    }
  });
}
