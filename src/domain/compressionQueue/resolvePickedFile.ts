import type { ChosenFile } from './prepareBatch';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler } from '../../utils/errors';
import { getBaseName } from '../../utils/paths';
import { inspectMedia, type MediaFile, type MediaServices } from '../media/inspectMedia';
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
 * Returns the files that have the size and the media data of `pickedCopy`, oldest first. Metadata
 * is not compared, because the picker zeroes the location.
 */
async function findOriginals(
  fileSystem: FileSystemPort,
  indexes: readonly StorageIndex[],
  pickedCopy: MediaFile,
): Promise<StorageEntry[]> {
  const originals: StorageEntry[] = [];
  const { sizeBytes } = pickedCopy.entry;
  for (const file of indexes.flatMap((index) => findFilesBySize(index, sizeBytes, sizeBytes))) {
    // The picker offers no hidden file, such as one in the gallery's trash.
    const isHidden = getBaseName(file.path).startsWith('.');
    if (!isHidden && (await hasSameMediaData(fileSystem, pickedCopy, file.path))) {
      originals.push(file);
    }
  }
  return originals.sort((left, right) => left.modifiedMs - right.modifiedMs);
}

/**
 * Returns the file to compress for the picker's copy at `pickedPath`. That copy has neither the
 * location nor the modification time of its original, so it is used only if `indexes` have none.
 */
export async function resolvePickedFile(
  services: MediaServices,
  indexes: readonly StorageIndex[],
  pickedPath: string,
): Promise<ChosenFile> {
  const pickedCopy = await inspectMedia(services, pickedPath).catch(
    createErrorHandler('inspectPickedCopy', null),
  );
  const originals = pickedCopy ? await findOriginals(services.fileSystem, indexes, pickedCopy) : [];
  if (originals.length === 0) {
    return { path: pickedPath, keepOnlyReason: 'originalNotFound' };
  }
  const { path } =
    originals.find((file) => getBaseName(file.path) === getBaseName(pickedPath)) ?? originals[0];
  return { path, keepOnlyReason: originals.length > 1 ? 'severalOriginals' : null };
}
