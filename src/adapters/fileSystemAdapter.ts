import { Asset } from 'expo-media-library';

import { filesModule } from '../../modules/sparebyte/src/FilesModule';
import type { FileSystemPort } from '../ports/fileSystem';
import { forEachConcurrently } from '../utils/concurrency';
import { getErrorCode } from '../utils/errors';

const MEDIA_SCAN_CONCURRENCY = 4;
/** `MediaStore.createDeleteRequest` throws above this count. */
const MAX_URIS_PER_REQUEST = 2000;
/** It also throws on a URI of the generic `file` or `downloads` collection. */
const MEDIA_URI_PATTERN = /^content:\/\/media\/[^/]+\/(images|video|audio)\//;

/** Returns the MediaStore URIs of those `paths` that are media files. */
async function scanMediaFiles(paths: string[]): Promise<string[]> {
  const mediaUris: string[] = [];
  await forEachConcurrently(paths, { concurrency: MEDIA_SCAN_CONCURRENCY }, async (path) => {
    const uri = await filesModule.scanMediaFile(path);
    if (uri && MEDIA_URI_PATTERN.test(uri)) {
      mediaUris.push(uri);
    }
  });
  return mediaUris;
}

async function deleteWithConsent(paths: string[]): Promise<boolean> {
  const uris = await scanMediaFiles(paths);
  try {
    for (let startIndex = 0; startIndex < uris.length; startIndex += MAX_URIS_PER_REQUEST) {
      const batch = uris.slice(startIndex, startIndex + MAX_URIS_PER_REQUEST);
      await Asset.delete(batch.map((uri) => new Asset(uri)));
    }
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'ERR_PERMISSIONS') {
      return false;
    }
    throw error;
  }
}

export function createFileSystemAdapter(): FileSystemPort {
  return {
    rootPath: filesModule.getRootPath(),
    getDiskSpace: () => filesModule.getDiskSpace(),
    listDirectory: (path) => filesModule.listDirectory(path),
    getEntryInfo: (path) => filesModule.getEntryInfo(path),
    deleteEntry: (path) => filesModule.deleteEntry(path),
    deleteWithConsent,
    moveEntry: (sourcePath, targetPath) => filesModule.moveEntry(sourcePath, targetPath),
    setModifiedTime: (path, modifiedMs) => filesModule.setModifiedTime(path, modifiedMs),
    hashFileRange: (path, offsetBytes, lengthBytes) =>
      filesModule.hashFileRange(path, offsetBytes, lengthBytes),
    async scanMedia(paths) {
      await scanMediaFiles(paths);
    },
  };
}
