import { memoize } from '../../utils/memoize';
import type { IndexedDirectory } from '../storage/storageIndex';

/** What the location of a directory means for its files. Each flag includes all descendants. */
export interface DirectoryScope {
  isInAndroid?: true;
  isInDocuments?: true;
  isInTemp?: true;
  isInLogs?: true;
  /** In a dot-prefixed or top-level log directory, where apps keep no records for the user. */
  isInDiagnosticLogs?: true;
  isInThumbnails?: true;
  isInApks?: true;
}

export type ScopeResolver = (directory: IndexedDirectory) => DirectoryScope;

/** A name with a leading slash matches only at the top level, and any other at every depth. */
const LOCATIONS: [DirectoryScope, string[]][] = [
  [{ isInAndroid: true }, ['/android']],
  [{ isInDocuments: true }, ['/documents']],
  [{ isInTemp: true }, ['cache', 'caches', '.cache', 'temp', 'tmp', '.temp', '.tmp']],
  [{ isInLogs: true }, ['log', 'logs']],
  [{ isInLogs: true, isInDiagnosticLogs: true }, ['.log', '.logs', '/log', '/logs']],
  [{ isInThumbnails: true }, ['.thumbnails']],
  [{ isInApks: true }, ['apk', 'apks', '/download', '/downloads', '/bluetooth']],
];
const SCOPE_BY_NAME = new Map(
  LOCATIONS.flatMap(([scope, names]) => names.map((name) => [name, scope] as const)),
);

export function isJunkDirectoryName(name: string): boolean {
  return SCOPE_BY_NAME.has(name.toLowerCase());
}

export function createScopeResolver(): ScopeResolver {
  const getScope: ScopeResolver = memoize(({ parent, depth, name }) => {
    const parentScope = parent ? getScope(parent) : {};
    const lowercaseName = name.toLowerCase();
    const ownScope =
      (depth === 1 && SCOPE_BY_NAME.get(`/${lowercaseName}`)) || SCOPE_BY_NAME.get(lowercaseName);
    return ownScope ? { ...parentScope, ...ownScope } : parentScope;
  });
  return getScope;
}
