import type { MediaFile } from './inspectMedia';
import type { FileSystemPort } from '../../ports/fileSystem';
import { createErrorHandler } from '../../utils/errors';
import { findFilesBySize } from '../storage/indexQueries';
import type { StorageIndex } from '../storage/storageIndex';

async function hasSameMediaData(
  fileSystem: FileSystemPort,
  pickedCopy: MediaFile,
  candidatePath: string,
): Promise<boolean> {
  for (const { offsetBytes, lengthBytes } of pickedCopy.dataRanges) {
    const [expectedHash, candidateHash] = await Promise.all([
      fileSystem.hashFileRange(pickedCopy.entry.path, offsetBytes, lengthBytes),
      fileSystem
        .hashFileRange(candidatePath, offsetBytes, lengthBytes)
        .catch(createErrorHandler('hashOriginal', null)),
    ]);
    if (candidateHash !== expectedHash) {
      return false;
    }
  }
  return pickedCopy.dataRanges.some(({ lengthBytes }) => lengthBytes > 0);
}

/**
 * Returns the paths of the files that have the size and the media data of `pickedCopy`. Metadata
 * is not compared, because the picker zeroes the location, and names are never compared.
 */
export async function findOriginals(
  fileSystem: FileSystemPort,
  index: StorageIndex,
  pickedCopy: MediaFile,
): Promise<string[]> {
  const originalPaths: string[] = [];
  const { sizeBytes } = pickedCopy.entry;
  for (const { path } of findFilesBySize(index, sizeBytes, sizeBytes)) {
    if (await hasSameMediaData(fileSystem, pickedCopy, path)) {
      originalPaths.push(path);
    }
  }
  return originalPaths;
}
