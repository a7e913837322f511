import { findFilesBySize } from './indexQueries';
import type { StorageIndex } from './storageIndex';
import type { DiskSpace, StorageEntry } from '../../ports/fileSystem';
import {
  type FileCategory,
  mapFileCategories,
  type StorageCategory,
} from '../../utils/fileCategories';

export const DEFAULT_LARGE_FILE_MB = 10;
const LARGEST_FILE_COUNT = 50;

export interface StorageSnapshot extends DiskSpace {
  fileCounts: Record<FileCategory, number>;
  /** In bytes. */
  byCategory: Record<StorageCategory, number>;
  /** The used space that is in none of the categories. */
  trashBytes: number;
  /** The largest of the `largeFileCount` files that reach the threshold. */
  largest: StorageEntry[];
  largeFileCount: number;
}

export function getUsedBytes({ totalBytes, freeBytes }: DiskSpace): number {
  return totalBytes - freeBytes;
}

export function getUsedFraction(diskSpace: DiskSpace): number {
  return diskSpace.totalBytes > 0 ? getUsedBytes(diskSpace) / diskSpace.totalBytes : 0;
}

export function createStorageSnapshot(
  index: StorageIndex,
  diskSpace: DiskSpace,
  largeFileBytes: number,
  trashBytes = 0,
): StorageSnapshot {
  const { totalsByCategory } = index;
  const largeFiles = findFilesBySize(index, largeFileBytes).sort(
    (left, right) => right.sizeBytes - left.sizeBytes,
  );
  return {
    ...diskSpace,
    fileCounts: mapFileCategories((category) => totalsByCategory[category].count),
    byCategory: {
      ...mapFileCategories((category) => totalsByCategory[category].sizeBytes),
      // Sparse files can make the files' total exceed the used space.
      system: Math.max(0, getUsedBytes(diskSpace) - index.root.totalBytes - trashBytes),
    },
    trashBytes,
    largest: largeFiles.slice(0, LARGEST_FILE_COUNT),
    largeFileCount: largeFiles.length,
  };
}
