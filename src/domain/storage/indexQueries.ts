import { getFileEntry, type IndexedDirectory, type StorageIndex } from './storageIndex';
import type { DirectoryListing, StorageEntry } from '../../ports/fileSystem';
import type { FileCategory } from '../../utils/fileCategories';
import { joinPath } from '../../utils/paths';
import { createTimeSlicer, type TimeSlicer } from '../../utils/timeSlicer';

// Each asynchronous query yields to the event loop, and rejects at a yield once `signal` is aborted.

export interface IndexedFile extends StorageEntry {
  name: string;
  category: FileCategory;
}

type FileVisitor = (file: IndexedFile, directory: IndexedDirectory) => void;

function visitFiles(
  directory: IndexedDirectory,
  visit: FileVisitor,
  slicer: TimeSlicer,
): Promise<void> {
  // Read once, because an update during a yield replaces the arrays.
  const { fileNames, fileSizes, fileModifiedTimes, fileCategories } = directory;
  const pathPrefix = joinPath(directory.path, '');
  return slicer.forEach(fileNames, (name, fileIndex) => {
    const file: IndexedFile = {
      path: pathPrefix + name,
      type: 'file',
      sizeBytes: fileSizes[fileIndex],
      modifiedMs: fileModifiedTimes[fileIndex],
      name,
      category: fileCategories[fileIndex],
    };
    visit(file, directory);
  });
}

export async function forEachDirectory(
  index: StorageIndex,
  visit: (directory: IndexedDirectory) => Promise<void> | void,
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  for (const directory of [...index.directoriesByPath.values()]) {
    await visit(directory);
    await slicer.yieldIfExpired();
  }
}

export async function filterDirectories(
  index: StorageIndex,
  matches: (directory: IndexedDirectory) => boolean,
  signal?: AbortSignal,
): Promise<IndexedDirectory[]> {
  const directories: IndexedDirectory[] = [];
  await createTimeSlicer(signal).forEach([...index.directoriesByPath.values()], (directory) => {
    if (matches(directory)) {
      directories.push(directory);
    }
  });
  return directories;
}

/** Visits the files that are directly in `directories`. */
export async function forEachFile(
  directories: readonly IndexedDirectory[],
  visit: FileVisitor,
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  for (const directory of directories) {
    await visitFiles(directory, visit, slicer);
  }
}

/** Visits the files and directories at every depth below `directories`. */
export async function forEachDescendant(
  directories: readonly IndexedDirectory[],
  visitors: { visitFile: FileVisitor; visitDirectory: (directory: IndexedDirectory) => void },
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  const queue = [...directories];
  for (const directory of queue) {
    await visitFiles(directory, visitors.visitFile, slicer);
    await slicer.forEach(directory.subdirectories, (subdirectory) => {
      visitors.visitDirectory(subdirectory);
      queue.push(subdirectory);
    });
  }
}

/** Visits the directories of `listing`, and then its files. */
export async function forEachListedEntry(
  directoryPath: string,
  listing: DirectoryListing,
  visit: (entry: StorageEntry, name: string) => void,
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  await slicer.forEach(listing.directoryNames, (name, nameIndex) => {
    const path = joinPath(directoryPath, name);
    const modifiedMs = listing.directoryModifiedTimes[nameIndex];
    visit({ path, type: 'directory', sizeBytes: 0, modifiedMs }, name);
  });
  await slicer.forEach(listing.fileNames, (name, nameIndex) => {
    const path = joinPath(directoryPath, name);
    const modifiedMs = listing.fileModifiedTimes[nameIndex];
    visit({ path, type: 'file', sizeBytes: listing.fileSizes[nameIndex], modifiedMs }, name);
  });
}

export function listEntryNames({ fileNames, subdirectories }: IndexedDirectory): string[] {
  return fileNames.concat(subdirectories.map(({ name }) => name));
}

/** Both bounds are inclusive. */
export function findFilesBySize(
  index: StorageIndex,
  minBytes: number,
  maxBytes = Infinity,
): StorageEntry[] {
  const files: StorageEntry[] = [];
  for (const directory of index.directoriesByPath.values()) {
    if (directory.totalBytes < minBytes) {
      continue;
    }
    const { fileSizes } = directory;
    for (let fileIndex = 0; fileIndex < fileSizes.length; fileIndex += 1) {
      if (fileSizes[fileIndex] >= minBytes && fileSizes[fileIndex] <= maxBytes) {
        files.push(getFileEntry(directory, fileIndex));
      }
    }
  }
  return files;
}

/** Finds the files whose size is one of `sizes`, without creating an object for any other file. */
export async function findFilesWithSizes(
  index: StorageIndex,
  sizes: ReadonlySet<number>,
  signal?: AbortSignal,
): Promise<StorageEntry[]> {
  const files: StorageEntry[] = [];
  await createTimeSlicer(signal).forEach([...index.directoriesByPath.values()], (directory) => {
    const { fileSizes } = directory;
    for (let fileIndex = 0; fileIndex < fileSizes.length; fileIndex += 1) {
      if (sizes.has(fileSizes[fileIndex])) {
        files.push(getFileEntry(directory, fileIndex));
      }
    }
  });
  return files;
}
