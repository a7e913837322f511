import { groupNamesByParent } from '../../utils/paths';
import type { IndexedDirectory } from '../storage/storageIndex';

/** What the location of a directory means for its files. Each flag includes all descendants. */
export interface DirectoryScope {
  /** A backup, vault, trash, project, hidden, app-private, LevelDB or excluded directory. */
  isProtected: boolean;
  /** Lowercase names of the entries in this directory that the user excluded. */
  excludedNames: ReadonlySet<string>;
  isInAndroid: boolean;
  isInDocuments: boolean;
  isInTemp: boolean;
  isInLogs: boolean;
  /** In a dot-prefixed or top-level log directory, where apps keep no records for the user. */
  isInDiagnosticLogs: boolean;
  isInThumbnails: boolean;
  isInApks: boolean;
}

/** Takes a directory that has been listed. */
export type ScopeResolver = (directory: IndexedDirectory) => DirectoryScope;

type ScopeFlags = Partial<Omit<DirectoryScope, 'excludedNames'>>;

const NO_NAMES: ReadonlySet<string> = new Set();

const EMPTY_SCOPE: DirectoryScope = {
  isProtected: false,
  excludedNames: NO_NAMES,
  isInAndroid: false,
  isInDocuments: false,
  isInTemp: false,
  isInLogs: false,
  isInDiagnosticLogs: false,
  isInThumbnails: false,
  isInApks: false,
};

/** A name matches at any depth. A path starts with a slash and is relative to the storage root. */
const LOCATIONS: [ScopeFlags, string[]][] = [
  [{ isProtected: true }, ['twrp', '/android/data', '/android/obb']],
  [{ isInAndroid: true }, ['/android']],
  [{ isInDocuments: true }, ['/documents']],
  [{ isInTemp: true }, ['cache', 'caches', '.cache', 'temp', 'tmp', '.temp', '.tmp']],
  [{ isInLogs: true }, ['log', 'logs']],
  [{ isInLogs: true, isInDiagnosticLogs: true }, ['.log', '.logs', '/log', '/logs']],
  [{ isInThumbnails: true }, ['.thumbnails']],
  [{ isInApks: true }, ['apk', 'apks', '/download', '/downloads', '/bluetooth']],
];
const MAX_LOCATION_DEPTH = 2;
const FLAGS_BY_LOCATION = new Map(
  LOCATIONS.flatMap(([flags, locations]) =>
    locations.map((location) => [location, flags] as const),
  ),
);

/** They apply to the lowercase names that are not in `LOCATIONS`. */
const PROTECTED_NAME_PATTERNS = [
  /^\.|backup|trash|recycle|vault/,
  // Private albums and safes. "Private" alone is also a directory of WhatsApp's ordinary media.
  /(secret|private|privacy|hidden|locked|secure|safe)[ _-]?(album|gallery|photo|picture|video|folder|box|safe|space)/,
  /lockbox|file[ _-]?safe|私密|隐私|隐藏相册|保密柜|保险箱/,
];

const PROJECT_MARKER_PATTERN = /^\.(git|obsidian)$/i;

/** In a Git submodule or linked work tree, `.git` is a file. */
function isProjectDirectory({ depth, subdirectories, fileNames }: IndexedDirectory): boolean {
  return (
    depth > 0 &&
    (subdirectories.some(({ name }) => PROJECT_MARKER_PATTERN.test(name)) ||
      fileNames.some((name) => PROJECT_MARKER_PATTERN.test(name)))
  );
}

function isLevelDbDirectory({ fileNames, fileCategories }: IndexedDirectory): boolean {
  // Both markers are in the category `other`, which most directories lack.
  return (
    fileCategories.includes('other') &&
    fileNames.some((name) => name.length === 7 && name.toLowerCase() === 'current') &&
    fileNames.some((name) => name.toLowerCase().startsWith('manifest-'))
  );
}

/** Returns the flags that `directory` adds to those of its parent. */
function findOwnFlags(
  directory: IndexedDirectory,
  parentScope: DirectoryScope,
): ScopeFlags | undefined {
  const name = directory.name.toLowerCase();
  const pathFlags =
    directory.depth <= MAX_LOCATION_DEPTH && FLAGS_BY_LOCATION.get(getLowercasePath(directory));
  const locationFlags = pathFlags || FLAGS_BY_LOCATION.get(name);
  const isProtected =
    (!locationFlags && PROTECTED_NAME_PATTERNS.some((pattern) => pattern.test(name))) ||
    parentScope.excludedNames.has(name) ||
    isProjectDirectory(directory) ||
    isLevelDbDirectory(directory);
  return isProtected ? { isProtected } : locationFlags;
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
    const flags = findOwnFlags(directory, parentScope);
    const scope = flags ? { ...parentScope, ...flags } : parentScope;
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
