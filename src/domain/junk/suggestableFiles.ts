import { createScopeResolver, type DirectoryScope, isExcludedName } from './directoryScope';
import { BACKUP_APK_PATTERN, isProtectedFileName } from './fileRules';
import type { TimeSlicer } from '../../utils/timeSlicer';
import type { IndexedDirectory, StorageIndex } from '../storage/storageIndex';

const HIDDEN_OR_BACKUP_PATTERN = /^\.|backup|vault|\.(bak|ab)$/i;

export interface ScopedDirectory {
  directory: IndexedDirectory;
  scope: DirectoryScope;
}

/** Lists the directories whose files may be offered for deletion at all. */
export async function listSuggestableDirectories(
  index: StorageIndex,
  excludedPaths: readonly string[],
  slicer: TimeSlicer,
): Promise<ScopedDirectory[]> {
  const getScope = createScopeResolver(excludedPaths);
  const directories: ScopedDirectory[] = [];
  await slicer.forEach([...index.directoriesByPath.values()], (directory) => {
    const scope = directory.fileNames.length > 0 && getScope(directory);
    if (scope && !scope.isProtected) {
      directories.push({ directory, scope });
    }
  });
  return directories;
}

/** False for hidden files, backups, databases, key stores, and files that the user excluded. */
export function isSuggestableName(scope: DirectoryScope, name: string): boolean {
  return (
    !HIDDEN_OR_BACKUP_PATTERN.test(name) &&
    !BACKUP_APK_PATTERN.test(name) &&
    !isProtectedFileName(name) &&
    !isExcludedName(scope, name)
  );
}
