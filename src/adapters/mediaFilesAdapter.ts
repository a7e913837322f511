import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { getTemporaryDirectory } from './cacheDirectory';
import { getCachedFile, getJobDirectory } from './mediaCache';
import type { MediaFilesPort } from '../ports/mediaFiles';
import { toFilePath, toFileUri } from '../utils/fileUri';

type CacheEntry = Directory | File;

function accessRange<Result>(
  handle: FileHandle,
  offsetBytes: number,
  transferBytes: (handle: FileHandle) => Result,
): Result {
  try {
    handle.offset = offsetBytes;
    return transferBytes(handle);
  } finally {
    handle.close();
  }
}

function deleteChildren(directory: Directory, shouldDelete = (_entry: CacheEntry) => true): void {
  const entries = directory.exists ? directory.list() : [];
  entries.filter(shouldDelete).forEach((entry) => entry.delete());
}

async function deleteEncoderFiles(): Promise<void> {
  deleteChildren(getJobDirectory());
  deleteChildren(new Directory(Paths.cache, 'ImageManipulator'));
  // react-native-compressor writes to the top level of the cache.
  deleteChildren(Paths.cache, ({ name }) => name.endsWith('.mp4'));
  await Image.clearDiskCache();
}

async function deletePickedFiles(keptPaths: string[]): Promise<void> {
  deleteChildren(new Directory(Paths.cache, 'ImagePicker'), ({ uri }) =>
    keptPaths.every((keptPath) => !keptPath.startsWith(toFilePath(uri))),
  );
}

export function createMediaFilesAdapter(): MediaFilesPort {
  return {
    readFile: async (path) => new File(toFileUri(path)).bytes(),
    readRange: async (path, offsetBytes, lengthBytes) =>
      accessRange(new File(toFileUri(path)).open(FileMode.ReadOnly), offsetBytes, (handle) =>
        handle.readBytes(lengthBytes),
      ),
    writeRange: async (temporaryPath, offsetBytes, bytes) =>
      accessRange(getCachedFile(temporaryPath).open(FileMode.ReadWrite), offsetBytes, (handle) =>
        handle.writeBytes(bytes),
      ),
    deleteEncoderFiles,
    deletePickedFiles,
    async deleteAllTemporaryFiles() {
      deleteChildren(getTemporaryDirectory());
      await deleteEncoderFiles();
    },
  };
}
