import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { reportError } from '../../utils/errors';

/**
 * Gives a new copy the time of `source`, by which galleries sort a file that has no capture time.
 * Resolves to false if the volume refuses. The caller records the copy afterwards.
 */
export async function copyModifiedTime(
  fileSystem: FileSystemPort,
  source: StorageEntry,
  copyPath: string,
): Promise<boolean> {
  try {
    await fileSystem.setModifiedTime(copyPath, source.modifiedMs);
    return true;
  } catch (error) {
    reportError('setModifiedTime', error);
    return false;
  }
}
