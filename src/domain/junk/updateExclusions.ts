import { createMoveResolver, isDescendantPath, joinPath } from '../../utils/paths';
import type { StorageChange } from '../storage/storageChange';

/**
 * Returns `excludedPaths` after `changes`. A trashed file keeps its exclusion, which the next file at
 * its path can take away, and gets a second one that follows it out of the trash.
 */
export function updateExclusions(
  excludedPaths: readonly string[],
  changes: readonly StorageChange[],
): string[] {
  const moves = changes.filter(
    (change) =>
      change.type === 'moved' || change.type === 'transferred' || change.type === 'restored',
  );
  const lowercasePaths = new Set(excludedPaths.map((path) => path.toLowerCase()));
  const paths = new Set(excludedPaths.map(createMoveResolver(moves)));
  const isExcluded = (path: string) =>
    [...paths].some((excludedPath) => isDescendantPath(excludedPath, joinPath(path, '')));

  for (const change of changes) {
    if (change.type === 'purged') {
      paths.delete(change.entry.path);
    } else if (change.type === 'trashed') {
      const { sourcePath, target } = change;
      if (target.type === 'file' && lowercasePaths.has(sourcePath.toLowerCase())) {
        paths.add(target.path);
      }
    } else if (change.type === 'restored') {
      // An excluded directory can return under a numbered name.
      const { originalPath, target } = change;
      if (target.path !== originalPath && isExcluded(originalPath) && !isExcluded(target.path)) {
        paths.add(target.path);
      }
    }
  }
  return [...paths];
}
