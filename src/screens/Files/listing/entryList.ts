import { type BrowserView, isHiddenName, isSearchView } from './browserView';
import { createEntrySorter } from './entrySorter';
import { forEachListedEntry } from './forEachListedEntry';
import {
  getDirectoryEntry,
  getFileEntry,
  type StorageIndex,
} from '../../../domain/storage/storageIndex';
import type { DirectoryListing, StorageEntry } from '../../../ports/fileSystem';
import { joinPath } from '../../../utils/paths';
import { normalizeSearchText } from '../../../utils/searchText';
import { createTimeSlicer } from '../../../utils/timeSlicer';

/** Keeps the sort that follows each keystroke short. */
export const MAX_SEARCH_RESULT_COUNT = 1000;

export interface EntryList {
  view: BrowserView;
  entries: StorageEntry[];
  /** Exceeds the length of `entries` when a search has reached its limit. */
  matchCount: number;
  /** The entries left out because `view.showsHidden` is false. */
  hiddenCount: number;
}

function createListBuilder(view: BrowserView, index: StorageIndex | null) {
  const maxCount = isSearchView(view) ? MAX_SEARCH_RESULT_COUNT : Infinity;
  const sorter = createEntrySorter(view.order, index, maxCount);
  let matchCount = 0;
  let hiddenCount = 0;
  return {
    addEntry(entry: StorageEntry, name: string, hasHiddenAncestor = false): void {
      if (!view.showsHidden && (hasHiddenAncestor || isHiddenName(name))) {
        hiddenCount += 1;
      } else {
        matchCount += 1;
        sorter.addEntry(entry, name);
      }
    },
    buildList(): EntryList {
      return { view, entries: sorter.getSortedEntries(), matchCount, hiddenCount };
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
  await forEachListedEntry(view.directoryPath, listing, createTimeSlicer(signal), addEntry);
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
  const slicer = createTimeSlicer(signal);
  const query = normalizeSearchText(view.query.trim());
  const { category } = view;

  function matchesQuery(name: string): boolean {
    return query === '' || normalizeSearchText(name).includes(query);
  }

  async function visitDirectory(path: string, isHidden: boolean): Promise<void> {
    const directory = index.directoriesByPath.get(path);
    if (!directory) {
      return;
    }
    await slicer.yieldIfExpired();
    await slicer.forEach(directory.fileNames, (name, fileIndex) => {
      if ((!category || directory.fileCategories[fileIndex] === category) && matchesQuery(name)) {
        addEntry(getFileEntry(directory, fileIndex), name, isHidden);
      }
    });
    for (const subdirectory of directory.subdirectories) {
      if (!category && matchesQuery(subdirectory.name)) {
        addEntry(getDirectoryEntry(subdirectory), subdirectory.name, isHidden);
      }
      await visitDirectory(subdirectory.path, isHidden || isHiddenName(subdirectory.name));
    }
  }

  if (!listing || category) {
    await visitDirectory(view.directoryPath, false);
    return buildList();
  }
  await forEachListedEntry(view.directoryPath, listing, slicer, (entry, name) => {
    if (matchesQuery(name)) {
      addEntry(entry, name);
    }
  });
  for (const name of listing.directoryNames) {
    await visitDirectory(joinPath(view.directoryPath, name), isHiddenName(name));
  }
  return buildList();
}
