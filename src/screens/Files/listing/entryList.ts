import { type BrowserView, getGridOrder, isFilesOnlyView, isSearchView } from './browserView';
import { sortEntries } from './sortEntries';
import { matchesGrowthFilter } from '../../../domain/growth/directoryGrowth';
import {
  forEachDescendant,
  forEachListedEntry,
  type IndexedFile,
} from '../../../domain/storage/indexQueries';
import { groupByMonth, type MonthGroup } from '../../../domain/storage/months';
import {
  getDirectoryEntry,
  type IndexedDirectory,
  type StorageIndex,
} from '../../../domain/storage/storageIndex';
import type { DirectoryListing, StorageEntry } from '../../../ports/fileSystem';
import { getFileCategory, isVisualCategory } from '../../../utils/fileCategories';
import { getBaseName, joinPath } from '../../../utils/paths';
import { createWordMatcher } from '../../../utils/searchText';
import { createTimeSlicer } from '../../../utils/timeSlicer';

/** Keeps the sort that follows each keystroke short. */
export const MAX_SEARCH_RESULT_COUNT = 1000;

/** Fewer photos and videos than this fit on one screen as rows, which also show their names. */
const MIN_GRID_FILE_COUNT = 8;
const MIN_GRID_MEDIA_FRACTION = 0.8;

export interface EntryList {
  view: BrowserView;
  entries: StorageEntry[];
  /** The photos and videos of `entries`. */
  mediaFiles: StorageEntry[];
  /** `entries` as directories above months of files, or null if they are shown as a list. */
  grid: { directories: StorageEntry[]; months: MonthGroup[] } | null;
  /** Exceeds the length of `entries` when a search has reached its limit. */
  matchCount: number;
  /** The entries left out because `view.showsHidden` is false. */
  hiddenEntries: StorageEntry[];
}

/** True if a name of `path` below `directoryPath` starts with a dot. */
function isHiddenBelow(directoryPath: string, path: string): boolean {
  return path.includes('/.', directoryPath.length);
}

export function isMediaFile(entry: StorageEntry): boolean {
  return entry.type === 'file' && isVisualCategory(getFileCategory(getBaseName(entry.path)));
}

function isGridLayout(view: BrowserView, mediaCount: number, entryCount: number): boolean {
  if (view.layout === 'list' || isSearchView(view) || mediaCount === 0) {
    return false;
  }
  const minMediaCount = Math.max(MIN_GRID_FILE_COUNT, entryCount * MIN_GRID_MEDIA_FRACTION);
  return view.layout === 'grid' || view.category !== undefined || mediaCount >= minMediaCount;
}

function createListBuilder(view: BrowserView, index: StorageIndex | null) {
  const matchingEntries: StorageEntry[] = [];
  const hiddenEntries: StorageEntry[] = [];
  let mediaCount = 0;

  function addEntry(entry: StorageEntry): void {
    if (!view.showsHidden && isHiddenBelow(view.directoryPath, entry.path)) {
      hiddenEntries.push(entry);
    } else {
      matchingEntries.push(entry);
      mediaCount += isMediaFile(entry) ? 1 : 0;
    }
  }

  async function buildList(signal?: AbortSignal): Promise<EntryList> {
    const slicer = createTimeSlicer(signal);
    const matchCount = matchingEntries.length;
    const isGrid = isGridLayout(view, mediaCount, matchCount);
    const order = isGrid ? getGridOrder(view) : view.order;
    const maxCount = isSearchView(view) ? MAX_SEARCH_RESULT_COUNT : Infinity;
    const entries = await sortEntries(matchingEntries, { order, index, maxCount }, slicer);

    const mediaFiles: StorageEntry[] = [];
    const directories: StorageEntry[] = [];
    await slicer.forEach(entries, (entry) => {
      if (entry.type === 'directory') {
        directories.push(entry);
      } else if (isMediaFile(entry)) {
        mediaFiles.push(entry);
      }
    });
    const grid = isGrid
      ? { directories, months: await groupByMonth(entries.slice(directories.length), slicer) }
      : null;
    return { view, entries, mediaFiles, grid, matchCount, hiddenEntries };
  }

  return { addEntry, buildList };
}

/** Lists with the same key share a scroll position. */
export function getScrollKey({ view, grid }: EntryList): string {
  const { directoryPath, category, query, order } = view;
  return JSON.stringify([directoryPath, category, query, order.key, order.direction, !grid]);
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
  return buildList(signal);
}

/**
 * Finds the entries below `view.directoryPath` that match its filters and query. `listing`, if it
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
  const { category, growth, directoryPath } = view;

  function addIfMatching(entry: StorageEntry, name: string): void {
    if (matchesQuery(name)) {
      addEntry(entry);
    }
  }
  function visitFile(file: IndexedFile, directory: IndexedDirectory): void {
    const isInCategory = !category || file.category === category;
    if (isInCategory && (!growth || matchesGrowthFilter(growth, file, directory))) {
      addIfMatching(file, file.name);
    }
  }
  function visitDirectory(directory: IndexedDirectory): void {
    if (!isFilesOnlyView(view)) {
      addIfMatching(getDirectoryEntry(directory), directory.name);
    }
  }

  let indexedPaths = [directoryPath];
  if (listing && !isFilesOnlyView(view)) {
    await forEachListedEntry(directoryPath, listing, addIfMatching, signal);
    indexedPaths = listing.directoryNames.map((name) => joinPath(directoryPath, name));
  }
  const directories = indexedPaths.flatMap((path) => index.directoriesByPath.get(path) ?? []);
  await forEachDescendant(directories, { visitFile, visitDirectory }, signal);
  return buildList(signal);
}
