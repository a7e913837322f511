import { waitForActivityResult } from './activities';
import { listRemovableVolumes } from './removableVolumes';
import { activitiesModule, RESULT_OK } from '../../modules/sparebyte/src/ActivitiesModule';
import { filesModule } from '../../modules/sparebyte/src/FilesModule';
import type { DiskSpace, FileSystemPort, Volume } from '../ports/fileSystem';
import { forEachConcurrently } from '../utils/concurrency';

const MEDIA_SCAN_CONCURRENCY = 4;
/** `MediaStore.createWriteRequest` throws above this count. */
const MAX_URIS_PER_REQUEST = 2000;
/** It also throws on a URI of the generic `file` or `downloads` collection. */
const MEDIA_URI_PATTERN = /^content:\/\/media\/[^/]+\/(images|video|audio)\//;

async function findMediaUri(path: string): Promise<string | null> {
  const uri = await filesModule.scanMediaFile(path);
  return uri && MEDIA_URI_PATTERN.test(uri) ? uri : null;
}

/** Returns the MediaStore URIs of those `paths` that are media files. */
async function scanMediaFiles(paths: string[]): Promise<string[]> {
  const mediaUris: string[] = [];
  await forEachConcurrently(paths, { concurrency: MEDIA_SCAN_CONCURRENCY }, async (path) => {
    const uri = await findMediaUri(path);
    if (uri) {
      mediaUris.push(uri);
    }
  });
  return mediaUris;
}

async function requestWriteConsent(paths: string[]): Promise<boolean> {
  const uris = await scanMediaFiles(paths);
  for (let startIndex = 0; startIndex < uris.length; startIndex += MAX_URIS_PER_REQUEST) {
    const batch = uris.slice(startIndex, startIndex + MAX_URIS_PER_REQUEST);
    const resultCode = await waitForActivityResult((requestCode) =>
      activitiesModule.startWriteRequest(requestCode, batch),
    );
    if (resultCode !== RESULT_OK) {
      return false;
    }
  }
  return true;
}

async function deleteEntry(path: string): Promise<void> {
  // Write consent is a grant on the file's MediaStore URI, not on its path.
  const uri = filesModule.hasAllFilesAccess() ? null : await findMediaUri(path);
  if (!uri) {
    return filesModule.deleteEntry(path);
  }
  await filesModule.deleteMediaItem(uri);
  if (await filesModule.getEntryInfo(path)) {
    throw Object.assign(new Error(`MediaStore did not delete the file of ${uri}`), { code: 'EIO' });
  }
}

async function getDiskSpace({ kind, rootPath }: Volume): Promise<DiskSpace> {
  const diskSpace = await filesModule.getDiskSpace(kind === 'internal' ? null : rootPath);
  if (diskSpace.totalBytes === 0) {
    throw Object.assign(new Error(`totalBytes of the ${kind} volume is 0`), { code: 'EIO' });
  }
  return diskSpace;
}

export function createFileSystemAdapter(): FileSystemPort {
  return {
    internalVolume: { rootPath: filesModule.getRootPath(), kind: 'internal' },
    listRemovableVolumes,
    addVolumeListener(listener) {
      const subscription = filesModule.addListener('onVolumesChange', listener);
      return () => subscription.remove();
    },
    getDiskSpace,
    listDirectory: (path) => filesModule.listDirectory(path),
    getEntryInfo: (path) => filesModule.getEntryInfo(path),
    deleteEntry,
    requestWriteConsent,
    createDirectory: (path) => filesModule.createDirectory(path),
    createEmptyFile: (path) => filesModule.createEmptyFile(path),
    moveEntry: (sourcePath, targetPath) => filesModule.moveEntry(sourcePath, targetPath),
    copyFileRange: (sourcePath, targetPath, offsetBytes, lengthBytes) =>
      filesModule.copyFileRange(sourcePath, targetPath, offsetBytes, lengthBytes),
    flushEntry: (path) => filesModule.flushEntry(path),
    setModifiedTime: (path, modifiedMs) => filesModule.setModifiedTime(path, modifiedMs),
    hashFileRange: (path, offsetBytes, lengthBytes) =>
      filesModule.hashFileRange(path, offsetBytes, lengthBytes),
    async scanMedia(paths) {
      await scanMediaFiles(paths);
    },
  };
}
