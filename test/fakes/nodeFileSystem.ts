import { createHash } from 'node:crypto';
import { createReadStream, lstatSync, type Stats } from 'node:fs';
import fs from 'node:fs/promises';

import { createCodedError } from './codedError';
import { createFakeMediaStore } from './fakeMediaStore';
import { createListing } from './fileTree';
import type { EntryInfo, FileSystemPort } from '../../src/ports/fileSystem';
import { getErrorCode } from '../../src/utils/errors';
import { joinPath } from '../../src/utils/paths';

const UNREADABLE_ENTRY: EntryInfo = { type: 'other', sizeBytes: 0, modifiedMs: 0 };

function toEntryInfo(stats: Stats): EntryInfo {
  const modifiedMs = Math.round(stats.mtimeMs);
  if (stats.isFile()) {
    return { type: 'file', sizeBytes: stats.size, modifiedMs };
  }
  return { type: stats.isDirectory() ? 'directory' : 'other', sizeBytes: 0, modifiedMs };
}

/** Synchronous, because a promise for each entry costs several times as much as the system call. */
function readListedEntry(directoryPath: string, name: string): EntryInfo & { name: string } {
  try {
    return { name, ...toEntryInfo(lstatSync(joinPath(directoryPath, name))) };
  } catch {
    return { name, ...UNREADABLE_ENTRY };
  }
}

async function getEntryInfo(path: string): Promise<EntryInfo | null> {
  try {
    return toEntryInfo(await fs.lstat(path));
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') {
      return null;
    }
    throw error;
  }
}

async function hashFileRange(path: string, offsetBytes: number, lengthBytes: number) {
  if (offsetBytes + lengthBytes > (await fs.stat(path)).size) {
    throw createCodedError('EIO', path);
  }
  const hash = createHash('sha256');
  if (lengthBytes > 0) {
    const range = { start: offsetBytes, end: offsetBytes + lengthBytes - 1 };
    for await (const chunk of createReadStream(path, { ...range, highWaterMark: 1024 * 1024 })) {
      hash.update(chunk);
    }
  }
  return hash.digest('hex');
}

/** `FileSystemPort` on a real directory. Only MediaStore is a fake. */
export function createNodeFileSystem(rootPath: string) {
  const { mediaStore, ...mediaStoreFunctions } = createFakeMediaStore();
  const port: FileSystemPort = {
    ...mediaStoreFunctions,
    internalVolume: { rootPath },
    getEntryInfo,
    hashFileRange,
    async getDiskSpace() {
      const { blocks, bavail, bsize } = await fs.statfs(rootPath);
      return { totalBytes: blocks * bsize, freeBytes: bavail * bsize };
    },
    async listDirectory(path) {
      const names = await fs.readdir(path);
      return createListing(names.map((name) => readListedEntry(path, name)));
    },
    async deleteEntry(path) {
      const stats = await fs.lstat(path);
      await (stats.isDirectory() ? fs.rmdir(path) : fs.unlink(path));
    },
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true });
    },
    createEmptyFile: (path) => fs.appendFile(path, ''),
    async moveEntry(sourcePath, targetPath) {
      if (await getEntryInfo(targetPath)) {
        throw createCodedError('EEXIST', targetPath);
      }
      await fs.rename(sourcePath, targetPath);
    },
    setModifiedTime: (path, modifiedMs) => fs.utimes(path, modifiedMs / 1000, modifiedMs / 1000),
  };
  return { ...port, mediaStore };
}
