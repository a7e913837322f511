import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, lstatSync, type Stats } from 'node:fs';
import fs from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';

import { createCodedError } from './codedError';
import { createFakeMediaStore } from './fakeMediaStore';
import { CARD_VOLUME, createFakeCardSlot } from './fakeVolumes';
import { createListing } from './fileTree';
import type { EntryInfo, FileSystemPort } from '../../src/ports/fileSystem';
import { getErrorCode } from '../../src/utils/errors';
import { isDescendantPath, joinPath } from '../../src/utils/paths';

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

async function* readRange(path: string, offsetBytes: number, lengthBytes: number) {
  if (offsetBytes + lengthBytes > (await fs.stat(path)).size) {
    throw createCodedError('EIO', path);
  }
  if (lengthBytes > 0) {
    const range = { start: offsetBytes, end: offsetBytes + lengthBytes - 1 };
    yield* createReadStream(path, { ...range, highWaterMark: 1024 * 1024 });
  }
}

async function hashFileRange(path: string, offsetBytes: number, lengthBytes: number) {
  const hash = createHash('sha256');
  for await (const chunk of readRange(path, offsetBytes, lengthBytes)) {
    hash.update(chunk);
  }
  return hash.digest('hex');
}

async function copyFileRange(
  sourcePath: string,
  targetPath: string,
  offsetBytes: number,
  lengthBytes: number,
): Promise<void> {
  const options = { flags: offsetBytes === 0 ? 'wx' : 'r+', start: offsetBytes };
  await pipeline(
    readRange(sourcePath, offsetBytes, lengthBytes),
    createWriteStream(targetPath, options),
  );
  await flushEntry(targetPath);
}

async function flushEntry(path: string): Promise<void> {
  const handle = await fs.open(path);
  await handle.sync().finally(() => handle.close());
}

/**
 * `FileSystemPort` on a real directory. Only MediaStore and the card slot are fakes: `mountCard`
 * makes the directory `cardRootPath` a second volume.
 */
export function createNodeFileSystem(rootPath: string, cardRootPath = CARD_VOLUME.rootPath) {
  const cardSlot = createFakeCardSlot({ ...CARD_VOLUME, rootPath: cardRootPath });
  const { mediaStore, ...mediaStoreFunctions } = createFakeMediaStore();
  const port: FileSystemPort = {
    ...mediaStoreFunctions,
    ...cardSlot,
    internalVolume: { rootPath, kind: 'internal' },
    copyFileRange,
    flushEntry,
    getEntryInfo,
    hashFileRange,
    async getDiskSpace(volume) {
      const { blocks, bavail, bsize } = await fs.statfs(volume.rootPath);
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
      if (
        isDescendantPath(cardRootPath, sourcePath) !== isDescendantPath(cardRootPath, targetPath)
      ) {
        throw createCodedError('EXDEV', targetPath);
      }
      await fs.rename(sourcePath, targetPath);
    },
    setModifiedTime: (path, modifiedMs) => fs.utimes(path, modifiedMs / 1000, modifiedMs / 1000),
  };
  return { ...port, ...cardSlot, mediaStore };
}
