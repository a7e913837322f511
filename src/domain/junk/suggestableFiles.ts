import { BACKUP_APK_PATTERN } from './fileRules';
import { createProtection, isProtectedFileName, type Protection } from './protection';
import { filterDirectories, forEachFile, type IndexedFile } from '../storage/indexQueries';
import type { IndexedDirectory, StorageIndex } from '../storage/storageIndex';

const HIDDEN_OR_BACKUP_PATTERN = /^\.|backup|vault|\.(bak|ab)$/i;

type FileVisitor = (file: IndexedFile, directory: IndexedDirectory) => void;

/** Visits each file that is neither in a protected directory nor excluded by the user. */
export function forEachUnprotectedFile(
  index: StorageIndex,
  excludedPaths: readonly string[],
  visit: FileVisitor,
  signal?: AbortSignal,
): Promise<void> {
  return forEachFileOutside(index, createProtection(excludedPaths), visit, signal);
}

/** Visits each file that the given protection does not cover. */
export async function forEachFileOutside(
  index: StorageIndex,
  { isProtectedDirectory, isExcludedPath }: Protection,
  visit: FileVisitor,
  signal?: AbortSignal,
): Promise<void> {
  const directories = await filterDirectories(
    index,
    (directory) => directory.status === 'listed' && !isProtectedDirectory(directory),
    signal,
  );

  function visitUnlessExcluded(file: IndexedFile, directory: IndexedDirectory): void {
    if (!isExcludedPath(file.path)) {
      visit(file, directory);
    }
  }
  await forEachFile(directories, visitUnlessExcluded, signal);
}

/** False for hidden files, backups, databases and key stores. */
export function isSuggestableName(name: string): boolean {
  return (
    !HIDDEN_OR_BACKUP_PATTERN.test(name) &&
    !BACKUP_APK_PATTERN.test(name) &&
    !isProtectedFileName(name)
  );
}
