import type { StorageEntry } from '../../ports/fileSystem';
import { type FileCategory, mapFileCategories } from '../../utils/fileCategories';
import { joinPath } from '../../utils/paths';

/** The files of one directory, as parallel arrays. */
export interface FileColumns {
  fileNames: string[];
  fileSizes: number[];
  fileModifiedTimes: number[];
  fileCategories: FileCategory[];
}

export interface IndexedDirectory extends FileColumns {
  path: string;
  /** Empty for the root. */
  name: string;
  modifiedMs: number;
  parent: IndexedDirectory | null;
  /** 0 for the root. */
  depth: number;
  subdirectories: IndexedDirectory[];
  /** The content of a directory is known only when it is `listed`. */
  status: 'pending' | 'listed' | 'unreadable';
  /** Grows with each change of its entries, which makes a listing that is in flight stale. */
  revision: number;
  skippedEntryCount: number;
  /** Includes all descendants. */
  totalBytes: number;
  /** Includes all descendants. */
  totalFileCount: number;
}

export interface Totals {
  count: number;
  sizeBytes: number;
}

/**
 * The result of one walk. Afterwards only `updateIndex` modifies it, and it does so in place:
 * a component derives values from the whole index, because its parts keep their identity.
 */
export interface StorageIndex {
  root: IndexedDirectory;
  directoriesByPath: Map<string, IndexedDirectory>;
  totalsByCategory: Record<FileCategory, Totals>;
  /** The trash is not indexed. This is the net size that the app has put there since the walk began. */
  trashedBytes: number;
  /** Present if this is the earlier version `baseIndex` without the entries at `paths`. */
  removals?: { baseIndex: StorageIndex; paths: readonly string[] };
}

/** A memoization key that, unlike `index`, stays the same while the index only loses files. */
export function getBaseIndex(index: StorageIndex): StorageIndex {
  return index.removals?.baseIndex ?? index;
}

export function createIndexedDirectory(
  parent: IndexedDirectory | null,
  path: string,
  name: string,
  modifiedMs: number,
): IndexedDirectory {
  return {
    path,
    name,
    parent,
    depth: parent ? parent.depth + 1 : 0,
    modifiedMs,
    subdirectories: [],
    status: 'pending',
    revision: 0,
    skippedEntryCount: 0,
    totalBytes: 0,
    totalFileCount: 0,
    fileNames: [],
    fileSizes: [],
    fileModifiedTimes: [],
    fileCategories: [],
  };
}

export function createStorageIndex(rootPath: string): StorageIndex {
  const root = createIndexedDirectory(null, rootPath, '', 0);
  return {
    root,
    directoriesByPath: new Map([[rootPath, root]]),
    totalsByCategory: mapFileCategories(() => ({ count: 0, sizeBytes: 0 })),
    trashedBytes: 0,
  };
}

export function getFileEntry(directory: IndexedDirectory, fileIndex: number): StorageEntry {
  return {
    path: joinPath(directory.path, directory.fileNames[fileIndex]),
    type: 'file',
    sizeBytes: directory.fileSizes[fileIndex],
    modifiedMs: directory.fileModifiedTimes[fileIndex],
  };
}

export function getDirectoryEntry({ path, modifiedMs }: IndexedDirectory): StorageEntry {
  return { path, type: 'directory', sizeBytes: 0, modifiedMs };
}

/** Returns `directory` and all directories below it, parents first. */
export function listSubtree(directory: IndexedDirectory): IndexedDirectory[] {
  return [directory, ...directory.subdirectories.flatMap(listSubtree)];
}

export function countUnreadableDirectories(index: StorageIndex): number {
  let unreadableCount = 0;
  for (const directory of index.directoriesByPath.values()) {
    if (directory.status === 'unreadable') {
      unreadableCount += 1;
    }
  }
  return unreadableCount;
}

export function sumSizes(items: readonly { sizeBytes: number }[]): number {
  return items.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0);
}

/** A cache key for anything read from the content of `file`. It changes when the file does. */
export function getVersionKey(file: StorageEntry): string {
  return `${file.sizeBytes}:${file.modifiedMs}:${file.path}`;
}

/** What a rename or a move leaves unchanged, and an edit changes. */
type FileAttributes = Pick<StorageEntry, 'sizeBytes' | 'modifiedMs'>;

export function getAttributesKey({ sizeBytes, modifiedMs }: FileAttributes): string {
  return `${sizeBytes}:${modifiedMs}`;
}

export function hasSameAttributes(left: FileAttributes, right: FileAttributes): boolean {
  return left.sizeBytes === right.sizeBytes && left.modifiedMs === right.modifiedMs;
}
