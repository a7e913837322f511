import { createCodedError } from './codedError';
import { delay } from './delay';
import { createFakeMediaStore, isMediaFile } from './fakeMediaStore';
import { createFakeVolumes } from './fakeVolumes';
import { createFileTree, createListing, type FakeEntry, type FileNode } from './fileTree';
import { MAX_NAME_BYTES } from '../../src/domain/operations/entryNames';
import type { DiskSpace, FileSystemPort } from '../../src/ports/fileSystem';
import type { StorageAccess } from '../../src/ports/permissions';
import { getBaseName, getParentPath, isDescendantPath } from '../../src/utils/paths';
import { GB } from '../../src/utils/units';
import { countUtf8Bytes } from '../../src/utils/utf8';

interface FakeFileSystemOptions {
  diskSpace?: DiskSpace;
  /** The duration of each call. */
  latencyMs?: number;
  getAccess?: () => StorageAccess;
}

/** Unique to `content`. As with a real hash, its first characters depend on all of `content`. */
function createFakeHash(content: string): string {
  const checksum = [...content].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return `${checksum.toString(16)}:${encodeURIComponent(content)}`;
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;

export function createFakeFileSystem(
  entries: FakeEntry[] = [],
  {
    diskSpace = { totalBytes: 128 * GB, freeBytes: 64 * GB },
    latencyMs = 0,
    getAccess = () => 'all',
  }: FakeFileSystemOptions = {},
) {
  const tree = createFileTree();
  const lockedPaths = new Set<string>();
  const unreadablePaths = new Set<string>();
  const listedPaths: string[] = [];
  const { rules, ...volumes } = createFakeVolumes(diskSpace);

  function attachEntry({ path, ...info }: FakeEntry): void {
    tree.attachNode(path, { contentId: path, children: tree.findNode(path)?.children, ...info });
  }

  function isVisible(node: FileNode): boolean {
    return getAccess() === 'all' || node.type === 'directory' || isMediaFile(node.name);
  }

  function getNode(path: string, deniedPaths: Set<string>): FileNode {
    rules.assertMounted(path);
    const node = tree.findNode(path);
    if (getAccess() === 'none' || deniedPaths.has(path)) {
      throw createCodedError('EACCES', path);
    }
    if (!node || !isVisible(node)) {
      throw createCodedError('ENOENT', path);
    }
    return node;
  }

  function getNodeWithRange(path: string, endBytes: number): FileNode {
    const node = getNode(path, unreadablePaths);
    if (endBytes > node.sizeBytes) {
      throw createCodedError('EIO', path);
    }
    return node;
  }

  function getWritableNode(path: string): FileNode {
    if (getAccess() !== 'all') {
      throw createCodedError('EACCES', path);
    }
    rules.assertWritable(path);
    return getNode(path, lockedPaths);
  }

  /** Throws unless a new entry can be created at `path`. */
  function assertCreatable(path: string): void {
    if (countUtf8Bytes(getBaseName(path)) > MAX_NAME_BYTES) {
      throw createCodedError('ENAMETOOLONG', path);
    }
    if (tree.findNode(path)) {
      throw createCodedError('EEXIST', path);
    }
    if (getWritableNode(getParentPath(path)).type !== 'directory') {
      throw createCodedError('EIO', path);
    }
  }

  function createFile(path: string): void {
    assertCreatable(path);
    attachEntry({ path, type: 'file', sizeBytes: 0, modifiedMs: Date.now() });
  }

  function createDirectories(path: string): void {
    if (tree.findNode(path)?.type !== 'directory') {
      createDirectories(getParentPath(path));
      assertCreatable(path);
      attachEntry({ path, type: 'directory', sizeBytes: 0, modifiedMs: Date.now() });
    }
  }

  function removeEntry(path: string): void {
    rules.addFreeBytes(path, tree.findNode(path)?.sizeBytes ?? 0);
    tree.detachNode(path);
  }

  const { mediaStore, ...mediaStoreFunctions } = createFakeMediaStore();

  const port: FileSystemPort = {
    ...mediaStoreFunctions,
    ...volumes,
    async listDirectory(path) {
      listedPaths.push(path);
      await delay(latencyMs);
      const node = getNode(path, unreadablePaths);
      if (node.type !== 'directory') {
        throw createCodedError('EIO', path);
      }
      return createListing([...(node.children?.values() ?? [])].filter(isVisible));
    },
    async getEntryInfo(path) {
      await delay(latencyMs);
      rules.assertMounted(path);
      const node = tree.findNode(path);
      return node && isVisible(node)
        ? { type: node.type, sizeBytes: node.sizeBytes, modifiedMs: node.modifiedMs }
        : null;
    },
    async deleteEntry(path) {
      await delay(latencyMs);
      const hasConsent = mediaStore.consentedPaths.has(path);
      const node = hasConsent ? getNode(path, lockedPaths) : getWritableNode(path);
      if (node.children?.size) {
        throw createCodedError('ENOTEMPTY', path);
      }
      removeEntry(path);
    },
    async createDirectory(path) {
      await delay(latencyMs);
      rules.assertMounted(path);
      createDirectories(path);
    },
    async createEmptyFile(path) {
      await delay(latencyMs);
      if (tree.findNode(path)?.type !== 'file') {
        createFile(path);
      }
    },
    async moveEntry(sourcePath, targetPath) {
      await delay(latencyMs);
      const source = getWritableNode(sourcePath);
      if (tree.findNode(targetPath) === source) {
        return;
      }
      assertCreatable(targetPath);
      if (rules.isOnCard(sourcePath) !== rules.isOnCard(targetPath)) {
        throw createCodedError('EXDEV', targetPath);
      }
      if (isDescendantPath(sourcePath, targetPath)) {
        throw createCodedError('EIO', targetPath);
      }
      tree.detachNode(sourcePath);
      tree.attachNode(targetPath, source);
    },
    async copyFileRange(sourcePath, targetPath, offsetBytes, lengthBytes) {
      await delay(latencyMs);
      if (offsetBytes === 0) {
        createFile(targetPath);
      }
      const target = getWritableNode(targetPath);
      const { contentId } = getNodeWithRange(sourcePath, offsetBytes + lengthBytes);
      rules.assertRangeFits(targetPath, offsetBytes, lengthBytes);
      rules.addFreeBytes(targetPath, -lengthBytes);
      const isCorrupted = rules.isOnCard(targetPath) && volumes.card.corruptsWrites;
      const isMixed = offsetBytes > 0 && target.contentId !== contentId;
      target.contentId = isCorrupted || isMixed ? targetPath : contentId;
      target.sizeBytes += lengthBytes;
    },
    async flushEntry(path) {
      await delay(latencyMs);
      getNode(path, unreadablePaths);
    },
    async setModifiedTime(path, modifiedMs) {
      await delay(latencyMs);
      getNode(path, lockedPaths).modifiedMs = rules.getStoredTime(path, modifiedMs);
    },
    async hashFileRange(path, offsetBytes, lengthBytes) {
      await delay(latencyMs);
      const node = getNodeWithRange(path, offsetBytes + lengthBytes);
      return createFakeHash(`${node.contentId}:${offsetBytes}:${lengthBytes}`);
    },
  };

  entries.forEach(attachEntry);

  return {
    ...port,
    ...volumes,
    mediaStore,
    listedPaths,
    hasEntry: (path: string) => tree.findNode(path) !== undefined,
    /** Creates or replaces an entry, as another app would. */
    writeEntry(entry: FakeEntry): void {
      rules.addFreeBytes(entry.path, (tree.findNode(entry.path)?.sizeBytes ?? 0) - entry.sizeBytes);
      attachEntry(entry);
    },
    /** Removes an entry, as another app would. */
    removeEntry,
    /** Changes the free space of the volume of a path, as an app's private files would. */
    addFreeBytes: rules.addFreeBytes,
    /** Makes every write to `path` fail. */
    lockFile(path: string): void {
      lockedPaths.add(path);
    },
    /** Makes listing or hashing `path` fail. */
    denyRead(path: string): void {
      unreadablePaths.add(path);
    },
  };
}
