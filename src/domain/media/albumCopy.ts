import type { PendingCopy, SavedCopy } from './compressionJob';
import { type MediaServices, readFileEntry } from './inspectMedia';
import { MediaError } from './mediaError';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler } from '../../utils/errors';
import { getBaseName, joinPath } from '../../utils/paths';
import { copyModifiedTime } from '../operations/copyModifiedTime';
import { changeExtension } from '../operations/entryNames';

/** Where `saveToAlbum` puts both photos and videos. */
export function getAlbumPath({ internalVolume }: FileSystemPort): string {
  return joinPath(internalVolume.rootPath, 'Pictures/Compressed');
}

async function hasValidatedBytes(
  fileSystem: FileSystemPort,
  path: string,
  { sizeBytes, hash }: PendingCopy,
): Promise<boolean> {
  const savedHash = await fileSystem
    .hashFileRange(path, 0, sizeBytes)
    .catch(createErrorHandler('hashSavedCopy', null));
  return savedHash === hash;
}

async function finalizeCopy(
  fileSystem: FileSystemPort,
  source: StorageEntry,
  savedPath: string,
  pendingCopy: PendingCopy,
): Promise<SavedCopy> {
  const losses = new Set(pendingCopy.losses);
  if (!(await copyModifiedTime(fileSystem, source, savedPath))) {
    losses.add('date');
  }
  return { output: await readFileEntry(fileSystem, savedPath, 'saveFailed'), losses: [...losses] };
}

/** Rejects unless the file in the album has the bytes that were validated. */
export async function saveAlbumCopy(
  { fileSystem, mediaLibrary }: MediaServices,
  source: StorageEntry,
  output: { path: string; extension: string },
  pendingCopy: PendingCopy,
): Promise<SavedCopy> {
  // MediaStore does not list a name that starts with a dot.
  const fileName = changeExtension(getBaseName(source.path), output.extension).replace(/^\./, '_');
  const savedPath = await mediaLibrary.saveToAlbum(output.path, fileName);
  if (!(await hasValidatedBytes(fileSystem, savedPath, pendingCopy))) {
    // The file is not deleted: with other bytes, it may be an earlier copy and not this job's.
    throw new MediaError('savedCopyDiffers');
  }
  return finalizeCopy(fileSystem, source, savedPath, pendingCopy);
}

/** Completes the copy that a killed process saved but did not record. Null if it saved none. */
export async function recoverAlbumCopy(
  fileSystem: FileSystemPort,
  source: StorageEntry,
  pendingCopy: PendingCopy,
  recordedPaths: ReadonlySet<string>,
): Promise<SavedCopy | null> {
  const albumPath = getAlbumPath(fileSystem);
  const { fileNames, fileSizes } = await fileSystem.listDirectory(albumPath);
  const candidatePaths = fileNames
    .filter((_name, index) => fileSizes[index] === pendingCopy.sizeBytes)
    .map((name) => joinPath(albumPath, name))
    // The copy of a duplicate has the same bytes, but belongs to another job.
    .filter((path) => !recordedPaths.has(path));
  for (const path of candidatePaths) {
    if (await hasValidatedBytes(fileSystem, path, pendingCopy)) {
      return finalizeCopy(fileSystem, source, path, pendingCopy);
    }
  }
  return null;
}
