import { groupNamesByParent } from '../../utils/paths';
import type { IndexedDirectory } from '../storage/storageIndex';

const TEMP_NAMES = new Set(['cache', 'caches', '.cache', 'temp', 'tmp', '.temp', '.tmp']);
const LOG_NAMES = new Set(['log', 'logs', '.log', '.logs']);
const THUMBNAIL_NAME = '.thumbnails';
const APK_NAMES = new Set(['apk', 'apks']);
const TOP_LEVEL_APK_NAMES = new Set(['download', 'downloads', 'bluetooth']);
const APP_PRIVATE_PATHS = new Set(['android/data', 'android/obb']);
const PROTECTED_NAME_PATTERN = /backup|trash|recycle|vault|^twrp$/;
const NO_NAMES: ReadonlySet<string> = new Set();

/** What the location of a directory means for its files. Each flag includes all descendants. */
export interface DirectoryScope {
  /** Lowercase and relative to the storage root. */
  relativePath: string;
  /** A backup, vault, trash, hidden, app-private or LevelDB directory, or one the user excluded. */
  isProtected: boolean;
  /** Lowercase names of the entries in this directory that the user excluded. */
  excludedNames: ReadonlySet<string>;
  isInAndroid: boolean;
  isInDocuments: boolean;
  isInTemp: boolean;
  isInLogs: boolean;
  isInThumbnails: boolean;
  isInApks: boolean;
}

const EMPTY_SCOPE: DirectoryScope = {
  relativePath: '',
  isProtected: false,
  excludedNames: NO_NAMES,
  isInAndroid: false,
  isInDocuments: false,
  isInTemp: false,
  isInLogs: false,
  isInThumbnails: false,
  isInApks: false,
};

/** Takes a directory that has been listed. */
export type ScopeResolver = (directory: IndexedDirectory) => DirectoryScope;

function isLevelDbDirectory({ fileNames }: IndexedDirectory): boolean {
  return (
    fileNames.some(
      (name) => name.length === 'current'.length && name.toLowerCase() === 'current',
    ) && fileNames.some((name) => name.toLowerCase().startsWith('manifest-'))
  );
}

function isProtectedName(name: string): boolean {
  const isJunkName = TEMP_NAMES.has(name) || LOG_NAMES.has(name) || name === THUMBNAIL_NAME;
  return PROTECTED_NAME_PATTERN.test(name) || (name.startsWith('.') && !isJunkName);
}

/** Returns a function that computes the scope of each directory once, from its parent's. */
export function createScopeResolver(excludedPaths: readonly string[]): ScopeResolver {
  const scopes = new Map<IndexedDirectory, DirectoryScope>();
  const excludedNamesByPath = groupNamesByParent(excludedPaths.map((path) => path.toLowerCase()));

  function computeScope(directory: IndexedDirectory): DirectoryScope {
    const parent = directory.parent ? getScope(directory.parent) : EMPTY_SCOPE;
    const name = directory.name.toLowerCase();
    const relativePath = parent.relativePath ? `${parent.relativePath}/${name}` : name;
    return {
      relativePath,
      isProtected:
        parent.isProtected ||
        parent.excludedNames.has(name) ||
        isProtectedName(name) ||
        APP_PRIVATE_PATHS.has(relativePath) ||
        isLevelDbDirectory(directory),
      excludedNames: excludedNamesByPath.get(directory.path.toLowerCase()) ?? NO_NAMES,
      isInAndroid: parent.isInAndroid || relativePath === 'android',
      isInDocuments: parent.isInDocuments || relativePath === 'documents',
      isInTemp: parent.isInTemp || TEMP_NAMES.has(name),
      isInLogs: parent.isInLogs || LOG_NAMES.has(name),
      isInThumbnails: parent.isInThumbnails || name === THUMBNAIL_NAME,
      isInApks: parent.isInApks || APK_NAMES.has(name) || TOP_LEVEL_APK_NAMES.has(relativePath),
    };
  }

  function getScope(directory: IndexedDirectory): DirectoryScope {
    let scope = scopes.get(directory);
    if (!scope) {
      scope = computeScope(directory);
      scopes.set(directory, scope);
    }
    return scope;
  }

  return getScope;
}

export function isExcludedName({ excludedNames }: DirectoryScope, name: string): boolean {
  return excludedNames.size > 0 && excludedNames.has(name.toLowerCase());
}
