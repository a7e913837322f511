import { groupNamesByParent } from '../../utils/paths';
import type { IndexedDirectory } from '../storage/storageIndex';

/** What the location of a directory means for its files. Each flag includes all descendants. */
export interface DirectoryScope {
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

/** Takes a directory that has been listed. */
export type ScopeResolver = (directory: IndexedDirectory) => DirectoryScope;

type ScopeFlag = Exclude<keyof DirectoryScope, 'excludedNames'>;

const NO_NAMES: ReadonlySet<string> = new Set();

const EMPTY_SCOPE: DirectoryScope = {
  isProtected: false,
  excludedNames: NO_NAMES,
  isInAndroid: false,
  isInDocuments: false,
  isInTemp: false,
  isInLogs: false,
  isInThumbnails: false,
  isInApks: false,
};

/** A name matches at any depth. A path starts with a slash and is relative to the storage root. */
const LOCATIONS: [ScopeFlag, string[]][] = [
  ['isProtected', ['twrp', '/android/data', '/android/obb']],
  ['isInAndroid', ['/android']],
  ['isInDocuments', ['/documents']],
  ['isInTemp', ['cache', 'caches', '.cache', 'temp', 'tmp', '.temp', '.tmp']],
  ['isInLogs', ['log', 'logs', '.log', '.logs']],
  ['isInThumbnails', ['.thumbnails']],
  ['isInApks', ['apk', 'apks', '/download', '/downloads', '/bluetooth']],
];
const MAX_LOCATION_DEPTH = 2;
const FLAG_BY_LOCATION = new Map(
  LOCATIONS.flatMap(([flag, locations]) => locations.map((location) => [location, flag] as const)),
);

/** Applies to the names that are not in `LOCATIONS`. */
const PROTECTED_NAME_PATTERN = /^\.|backup|trash|recycle|vault/;

function isLevelDbDirectory({ fileNames, fileCategories }: IndexedDirectory): boolean {
  // Both markers are in the category `other`, which most directories lack.
  return (
    fileCategories.includes('other') &&
    fileNames.some((name) => name.length === 7 && name.toLowerCase() === 'current') &&
    fileNames.some((name) => name.toLowerCase().startsWith('manifest-'))
  );
}

/** Returns the flag that `directory` adds to those of its parent. */
function findOwnFlag(
  directory: IndexedDirectory,
  parentScope: DirectoryScope,
): ScopeFlag | undefined {
  const name = directory.name.toLowerCase();
  if (parentScope.excludedNames.has(name) || isLevelDbDirectory(directory)) {
    return 'isProtected';
  }
  const pathFlag =
    directory.depth <= MAX_LOCATION_DEPTH && FLAG_BY_LOCATION.get(getLowercasePath(directory));
  return (
    pathFlag ||
    FLAG_BY_LOCATION.get(name) ||
    (PROTECTED_NAME_PATTERN.test(name) ? 'isProtected' : undefined)
  );
}

/** Returns a path such as "/dcim/camera", which is relative to the storage root. */
function getLowercasePath({ parent, name }: IndexedDirectory): string {
  return parent ? `${getLowercasePath(parent)}/${name.toLowerCase()}` : '';
}

/**
 * Returns a function that computes the scope of each directory once. Most directories add nothing
 * to the scope of their parent, and share its object.
 */
export function createScopeResolver(excludedPaths: readonly string[]): ScopeResolver {
  const scopes = new Map<IndexedDirectory, DirectoryScope>();
  const excludedNamesByPath = groupNamesByParent(excludedPaths.map((path) => path.toLowerCase()));

  function computeScope(directory: IndexedDirectory): DirectoryScope {
    const parentScope = directory.parent ? getScope(directory.parent) : EMPTY_SCOPE;
    const flag = findOwnFlag(directory, parentScope);
    const scope = flag ? { ...parentScope, [flag]: true } : parentScope;
    if (excludedPaths.length === 0) {
      return scope;
    }
    const excludedNames = excludedNamesByPath.get(directory.path.toLowerCase()) ?? NO_NAMES;
    return excludedNames === scope.excludedNames ? scope : { ...scope, excludedNames };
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
