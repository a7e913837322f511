import type { DirectoryListing, EntryInfo, StorageEntry } from '../../src/ports/fileSystem';
import { getBaseName, getParentPath, joinPath } from '../../src/utils/paths';
import { DAY_MS } from '../../src/utils/units';

export const ROOT_PATH = '/storage/emulated/0';
export const CARD_ROOT_PATH = '/storage/1A2B-3C4D';

export interface FakeEntry extends StorageEntry {
  /** Files of one size and one `contentId` have equal content. It defaults to the path. */
  contentId?: string;
}

export interface FileNode extends Omit<FakeEntry, 'path'> {
  name: string;
  /** Keyed by lowercase name, because shared storage ignores letter case. */
  children?: Map<string, FileNode>;
}

interface EntryOptions extends Partial<Omit<FakeEntry, 'path'>> {
  /** Relative to `ROOT_PATH`. */
  path: string;
  ageDays?: number;
}

export function toAbsolutePath(relativePath: string): string {
  return joinPath(ROOT_PATH, relativePath);
}

export function createFileEntry({ path, ageDays = 30, ...overrides }: EntryOptions): FakeEntry {
  const modifiedMs = Math.round(Date.now() - ageDays * DAY_MS);
  return { path: toAbsolutePath(path), type: 'file', sizeBytes: 1000, modifiedMs, ...overrides };
}

export function toCardPath(relativePath: string): string {
  return joinPath(CARD_ROOT_PATH, relativePath);
}

/** `options.path` is relative to `CARD_ROOT_PATH`. */
export function createCardEntry(options: EntryOptions): FakeEntry {
  return { ...createFileEntry(options), path: toCardPath(options.path) };
}

export function createDirectoryEntry(options: EntryOptions): FakeEntry {
  return createFileEntry({ ...options, type: 'directory', sizeBytes: 0 });
}

export function createListing(entries: (EntryInfo & { name: string })[]): DirectoryListing {
  const files = entries.filter((entry) => entry.type === 'file');
  const directories = entries.filter((entry) => entry.type === 'directory');
  return {
    fileNames: files.map((file) => file.name),
    fileSizes: files.map((file) => file.sizeBytes),
    fileModifiedTimes: files.map((file) => file.modifiedMs),
    directoryNames: directories.map((directory) => directory.name),
    directoryModifiedTimes: directories.map((directory) => directory.modifiedMs),
    skippedEntryCount: entries.length - files.length - directories.length,
  };
}

/** An in-memory tree with case-insensitive names. It enforces no rule of a file system. */
export function createFileTree() {
  const root: FileNode = { name: '', type: 'directory', sizeBytes: 0, modifiedMs: 0 };

  function findNode(path: string): FileNode | undefined {
    const names = path.toLowerCase().split('/').filter(Boolean);
    return names.reduce<FileNode | undefined>((node, name) => node?.children?.get(name), root);
  }

  /** Creates missing ancestors, and replaces any node at `path`. */
  function attachNode(path: string, node: Omit<FileNode, 'name'>): FileNode {
    const parentPath = getParentPath(path);
    const parent =
      findNode(parentPath) ??
      attachNode(parentPath, { type: 'directory', sizeBytes: 0, modifiedMs: node.modifiedMs });
    const namedNode = { ...node, name: getBaseName(path) };
    parent.children ??= new Map();
    parent.children.set(namedNode.name.toLowerCase(), namedNode);
    return namedNode;
  }

  function detachNode(path: string): void {
    findNode(getParentPath(path))?.children?.delete(getBaseName(path).toLowerCase());
  }

  for (const rootPath of [ROOT_PATH, CARD_ROOT_PATH]) {
    attachNode(rootPath, { type: 'directory', sizeBytes: 0, modifiedMs: 0 });
  }
  return { findNode, attachNode, detachNode };
}
