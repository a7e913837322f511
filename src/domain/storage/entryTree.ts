import { forEachListedEntry } from './indexQueries';
import { LISTING_CONCURRENCY } from './walkStorage';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler } from '../../utils/errors';
import { getParentPath } from '../../utils/paths';

interface Descendants {
  entries: StorageEntry[];
  /** The directories that could not be listed. */
  unreadablePaths: Set<string>;
}

/** Reads everything below `directoryPaths` from storage. The result is partial after an abort. */
export async function listDescendants(
  fileSystem: FileSystemPort,
  directoryPaths: string[],
  signal?: AbortSignal,
): Promise<Descendants> {
  const descendants: Descendants = { entries: [], unreadablePaths: new Set() };
  const poolOptions = { concurrency: LISTING_CONCURRENCY, signal };
  const pendingPaths = [...directoryPaths];

  async function visitDirectory(path: string): Promise<void> {
    const listing = await fileSystem.listDirectory(path).catch(createErrorHandler('listDirectory'));
    if (!listing) {
      descendants.unreadablePaths.add(path);
      return;
    }
    await forEachListedEntry(path, listing, (entry) => {
      descendants.entries.push(entry);
      if (entry.type === 'directory') {
        pendingPaths.push(entry.path);
      }
    });
  }

  while (pendingPaths.length > 0) {
    await forEachConcurrently(pendingPaths.splice(0), poolOptions, visitDirectory);
  }
  return descendants;
}

/** Drops each entry that is inside another of `entries`, as a search result can be. */
export function removeNestedEntries(entries: StorageEntry[]): StorageEntry[] {
  const directories = entries.filter((entry) => entry.type === 'directory');
  if (directories.length === 0) {
    return entries;
  }
  const isCoveredByPath = new Map(directories.map(({ path }) => [path, true]));

  function isCovered(directoryPath: string): boolean {
    const result =
      isCoveredByPath.get(directoryPath) ??
      (directoryPath !== '/' && isCovered(getParentPath(directoryPath)));
    isCoveredByPath.set(directoryPath, result);
    return result;
  }

  return entries.filter((entry) => !isCovered(getParentPath(entry.path)));
}
