import { listDescendants } from './entryTree';
import { listPathUpdates, type StorageChange } from './storageChange';
import type { FileSystemPort } from '../../ports/fileSystem';
import { getRelativePath, joinPath } from '../../utils/paths';

/** Makes MediaStore read each changed path, and both paths of each file in a moved directory. */
export async function scanChangedMedia(
  fileSystem: FileSystemPort,
  changes: readonly StorageChange[],
): Promise<void> {
  const paths = changes.flatMap(listPathUpdates).map(([path]) => path);
  for (const { sourcePath, target } of changes.filter((change) => change.type === 'moved')) {
    if (target.type === 'directory') {
      const { entries } = await listDescendants(fileSystem, [target.path]);
      for (const file of entries.filter((entry) => entry.type === 'file')) {
        paths.push(joinPath(sourcePath, getRelativePath(target.path, file.path)), file.path);
      }
    }
  }
  await fileSystem.scanMedia(paths);
}
