import { isJunkDirectoryName } from './directoryScope';
import { memoize } from '../../utils/memoize';
import { listEntryNames } from '../storage/indexQueries';
import type { IndexedDirectory } from '../storage/storageIndex';

/** Returns a pattern that matches what any of `patterns` does, in any letter case. */
function joinPatterns(patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map(({ source }) => source).join('|'), 'i');
}

const HIDDEN_OR_TRASH_PATTERN = /^\.|trash|recycle/i;
const BACKUP_OR_VAULT_PATTERN = joinPatterns([
  /^twrp$|backup|vault/i,
  // Private albums and safes. "Private" alone is also a directory of WhatsApp's ordinary media.
  /(secret|private|privacy|hidden|locked|secure|safe)[ _-]?(album|gallery|photo|picture|video|folder|box|safe|space)/i,
  /lockbox|file[ _-]?safe|私密|隐私|隐藏相册|保密柜|保险箱/i,
]);
const PROTECTED_DIRECTORY_PATTERN = joinPatterns([
  HIDDEN_OR_TRASH_PATTERN,
  BACKUP_OR_VAULT_PATTERN,
]);
const APP_PRIVATE_PATH_PATTERN = /\/android\/(data|obb)$/i;

/** Markers, the system trash, and files that MediaStore is still writing. */
const SYSTEM_NAME_PATTERN = /^\.(nomedia$|database_uuid$|trashed-|pending-)/i;

const PROTECTED_SUFFIXES = [
  // Databases and their journals.
  /\.(db3?|sqlite3?|sqlitedb|realm|mdb|ldb|sst|crypt\d{0,2})|[.-](wal|shm|journal)/,
  // Key stores.
  /\.(jks|jceks|keystore|bks|p12|pfx|pem|key|ppk|gpg|kdbx?|wallet)/,
  // Encrypted photos and videos of Xiaomi's private album.
  /\.lsav?/,
  // Volumes of a split archive.
  /\.((7z|zip|rar|tar)\.\d{1,4}|[rz]\d\d)/,
];
const PROTECTED_SUFFIX_PATTERN = new RegExp(`(${joinPatterns(PROTECTED_SUFFIXES).source})$`, 'i');

export function isProtectedFileName(name: string): boolean {
  return SYSTEM_NAME_PATTERN.test(name) || PROTECTED_SUFFIX_PATTERN.test(name);
}

export function isProtectedDirectoryName(name: string): boolean {
  return PROTECTED_DIRECTORY_PATTERN.test(name);
}

type DirectoryPredicate = (directory: IndexedDirectory) => boolean;

function hasProtectedName(directory: IndexedDirectory, isExempt?: DirectoryPredicate): boolean {
  const { name } = directory;
  if (!isProtectedDirectoryName(name) || isJunkDirectoryName(name)) {
    return false;
  }
  return BACKUP_OR_VAULT_PATTERN.test(name) || !isExempt?.(directory);
}

function isAppPrivateDirectory({ depth, path }: IndexedDirectory): boolean {
  return depth === 2 && APP_PRIVATE_PATH_PATTERN.test(path);
}

/** True for a project or a LevelDB database. In a Git submodule or work tree, `.git` is a file. */
function hasProtectingMarker(directory: IndexedDirectory): boolean {
  // No name contains a slash.
  const names = `/${listEntryNames(directory).join('/')}/`.toLowerCase();
  const isProject = names.includes('/.git/') || names.includes('/.obsidian/');
  const isLevelDb = names.includes('/current/') && names.includes('/manifest-');
  return (isProject && directory.depth > 0) || isLevelDb;
}

/** What no cleaner may offer, whatever its rules say. */
export interface Protection {
  /** True at and below a protected or excluded directory. `directory` must have been listed. */
  isProtectedDirectory(directory: IndexedDirectory): boolean;
  /** True if the user excluded exactly this path. */
  isExcludedPath(path: string): boolean;
}

/** A directory for which `isExempt` holds is not protected merely for being hidden or a trash. */
export function createProtection(
  excludedPaths: readonly string[],
  isExempt?: DirectoryPredicate,
): Protection {
  const lowercasePaths = new Set(excludedPaths.map((path) => path.toLowerCase()));

  function isExcludedPath(path: string): boolean {
    return lowercasePaths.size > 0 && lowercasePaths.has(path.toLowerCase());
  }

  const isProtectedDirectory = memoize(
    (directory: IndexedDirectory): boolean =>
      (directory.parent !== null && isProtectedDirectory(directory.parent)) ||
      isExcludedPath(directory.path) ||
      hasProtectedName(directory, isExempt) ||
      isAppPrivateDirectory(directory) ||
      hasProtectingMarker(directory),
  );
  return { isProtectedDirectory, isExcludedPath };
}
