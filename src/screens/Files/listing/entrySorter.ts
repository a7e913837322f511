import type { SortKey } from './browserView';
import { getEntryBytes } from './entrySizes';
import type { StorageIndex } from '../../../domain/storage/storageIndex';
import type { StorageEntry } from '../../../ports/fileSystem';
import { normalizeSearchText } from '../../../utils/searchText';
import type { SortOrder } from '../../../utils/sortOrder';

const NUMBER_PATTERN = /\d+/g;
const PADDED_DIGIT_COUNT = 20;

interface SortItem {
  entry: StorageEntry;
  isDirectory: boolean;
  value: string | number;
}

export interface EntrySorter {
  addEntry(entry: StorageEntry, name: string): void;
  getSortedEntries(): StorageEntry[];
}

function padNumber(digits: string): string {
  return digits.padStart(PADDED_DIGIT_COUNT, '0');
}

/**
 * Sorts directories before files, and keeps the first `maxCount` entries of that order. Each sort
 * value is computed once, in `addEntry`, so that the caller can time-slice that work.
 */
export function createEntrySorter(
  order: SortOrder<SortKey>,
  index: StorageIndex | null,
  maxCount = Infinity,
): EntrySorter {
  const sign = order.direction === 'ascending' ? 1 : -1;
  let items: SortItem[] = [];
  let lastKeptItem: SortItem | undefined;

  function getSortValue(entry: StorageEntry, name: string): string | number {
    switch (order.key) {
      case 'name':
        // Gives natural order without Intl.Collator, which Hermes runs through a call into Java.
        return normalizeSearchText(name).replace(NUMBER_PATTERN, padNumber);
      case 'size':
        return getEntryBytes(entry, index);
      case 'date':
        return entry.modifiedMs;
    }
  }

  function compareItems(left: SortItem, right: SortItem): number {
    if (left.isDirectory !== right.isDirectory) {
      return left.isDirectory ? -1 : 1;
    }
    if (left.value !== right.value) {
      return left.value < right.value ? -sign : sign;
    }
    return left.entry.path < right.entry.path ? -1 : 1;
  }

  function sortAndTruncate(): void {
    items = items.sort(compareItems).slice(0, maxCount);
    lastKeptItem = items[maxCount - 1];
  }

  return {
    addEntry(entry, name) {
      const isDirectory = entry.type === 'directory';
      const item = { entry, isDirectory, value: getSortValue(entry, name) };
      if (!lastKeptItem || compareItems(item, lastKeptItem) < 0) {
        items.push(item);
      }
      // Many short sorts, because one sort of every match of a search would block touches.
      if (items.length === 2 * maxCount) {
        sortAndTruncate();
      }
    },
    getSortedEntries() {
      sortAndTruncate();
      return items.map((item) => item.entry);
    },
  };
}
