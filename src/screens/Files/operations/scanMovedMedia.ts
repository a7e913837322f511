import { listDescendants } from './entryTree';
import type { EntryMove } from '../../../domain/storage/indexUpdates';
import type { FileSystemPort } from '../../../ports/fileSystem';
import { getRelativePath, joinPath } from '../../../utils/paths';

/** Makes MediaStore read the old and new path of each moved entry and of each file inside it. */
export async function scanMovedMedia(
  fileSystem: FileSystemPort,
  moves: readonly EntryMove[],
): Promise<void> {
  const paths: string[] = [];
  for (const { sourcePath, target } of moves) {
    paths.push(sourcePath, target.path);
    if (target.type === 'directory') {
      const { entries } = await listDescendants(fileSystem, [target.path]);
      for (const file of entries.filter((entry) => entry.type === 'file')) {
        paths.push(joinPath(sourcePath, getRelativePath(target.path, file.path)), file.path);
      }
    }
  }
  await fileSystem.scanMedia(paths);
}
