import { type BrowserView, isSearchView } from './browserView';
import { createEntrySorter } from './entrySorter';
import {
  forEachDescendant,
  forEachListedEntry,
  type IndexedFile,
} from '../../../domain/storage/indexQueries';
import {
  getDirectoryEntry,
  type IndexedDirectory,
  type StorageIndex,
} from '../../../domain/storage/storageIndex';
import type { DirectoryListing, StorageEntry } from '../../../ports/fileSystem';
import { joinPath } from '../../../utils/paths';
import { createWordMatcher } from '../../../utils/searchText';

/** Keeps the sort that follows each keystroke short. */
export const MAX_SEARCH_RESULT_COUNT = 1000;

export interface EntryList {
  view: BrowserView;
  entries: StorageEntry[];
  /** Exceeds the length of `entries` when a search has reached its limit. */
  matchCount: number;
  /** The entries left out because `view.showsHidden` is false. */
  hiddenEntries: StorageEntry[];
}

/** True if a name of `path` below `directoryPath` starts with a dot. */
function isHiddenBelow(directoryPath: string, path: string): boolean {
  return path.includes('/.', directoryPath.length);
}

function createListBuilder(view: BrowserView, index: StorageIndex | null) {
  const maxCount = isSearchView(view) ? MAX_SEARCH_RESULT_COUNT : Infinity;
  const sorter = createEntrySorter(view.order, index, maxCount);
  let matchCount = 0;
  const hiddenEntries: StorageEntry[] = [];
  return {
    addEntry(entry: StorageEntry, name: string): void {
      if (!view.showsHidden && isHiddenBelow(view.directoryPath, entry.path)) {
        hiddenEntries.push(entry);
      } else {
        matchCount += 1;
        sorter.addEntry(entry, name);
      }
    },
    buildList(): EntryList {
      return { view, entries: sorter.getSortedEntries(), matchCount, hiddenEntries };
    },
  };
}

/** Arranges the listing of `view.directoryPath`. `index` supplies the sizes of directories. */
export async function listDirectoryEntries(
  view: BrowserView,
  listing: DirectoryListing,
  index: StorageIndex | null,
  signal?: AbortSignal,
): Promise<EntryList> {
  const { addEntry, buildList } = createListBuilder(view, index);
  await forEachListedEntry(view.directoryPath, listing, addEntry, signal);
  return buildList();
}

/**
 * Finds the entries below `view.directoryPath` that match its category and query. `listing`, if it
 * has loaded, replaces the index at the top level, so a search finds each row that the user saw.
 */
export async function listFilteredEntries(
  view: BrowserView,
  listing: DirectoryListing | null,
  index: StorageIndex,
  signal?: AbortSignal,
): Promise<EntryList> {
  const { addEntry, buildList } = createListBuilder(view, index);
  const matchesQuery = createWordMatcher(view.query);
  const { category, directoryPath } = view;

  function addIfMatching(entry: StorageEntry, name: string): void {
    if (matchesQuery(name)) {
      addEntry(entry, name);
    }
  }
  function visitFile(file: IndexedFile): void {
    if (!category || file.category === category) {
      addIfMatching(file, file.name);
    }
  }
  function visitDirectory(directory: IndexedDirectory): void {
    if (!category) {
      addIfMatching(getDirectoryEntry(directory), directory.name);
    }
  }

  let indexedPaths = [directoryPath];
  if (listing && !category) {
    await forEachListedEntry(directoryPath, listing, addIfMatching, signal);
    indexedPaths = listing.directoryNames.map((name) => joinPath(directoryPath, name));
  }
  const directories = indexedPaths.flatMap((path) => index.directoriesByPath.get(path) ?? []);
  await forEachDescendant(directories, { visitFile, visitDirectory }, signal);
  return buildList();
}
