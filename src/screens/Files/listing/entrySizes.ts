import type { StorageIndex } from '../../../domain/storage/storageIndex';
import type { StorageEntry } from '../../../ports/fileSystem';

/** The size of a file, or of as much of a directory's content as `index` has. */
export function getEntryBytes(entry: StorageEntry, index: StorageIndex | null): number {
  return entry.type === 'directory'
    ? (index?.directoriesByPath.get(entry.path)?.totalBytes ?? 0)
    : entry.sizeBytes;
}

export function sumEntryBytes(
  entries: readonly StorageEntry[],
  index: StorageIndex | null,
): number {
  return entries.reduce((totalBytes, entry) => totalBytes + getEntryBytes(entry, index), 0);
}
