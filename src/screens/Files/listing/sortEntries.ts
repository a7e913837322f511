import type { SortKey } from './browserView';
import { getEntryBytes } from './entrySizes';
import type { StorageIndex } from '../../../domain/storage/storageIndex';
import type { StorageEntry } from '../../../ports/fileSystem';
import { getBaseName } from '../../../utils/paths';
import { normalizeSearchText } from '../../../utils/searchText';
import { sortInSlices } from '../../../utils/sortInSlices';
import type { SortOrder } from '../../../utils/sortOrder';
import type { TimeSlicer } from '../../../utils/timeSlicer';

const NUMBER_PATTERN = /\d+/g;
const PADDED_DIGIT_COUNT = 20;

interface SortItem {
  entry: StorageEntry;
  isDirectory: boolean;
  value: string | number;
}

interface SortOptions {
  order: SortOrder<SortKey>;
  /** Supplies the sizes of directories. */
  index: StorageIndex | null;
  maxCount: number;
}

function padNumber(digits: string): string {
  return digits.padStart(PADDED_DIGIT_COUNT, '0');
}

function getSortValue(entry: StorageEntry, key: SortKey, index: StorageIndex | null) {
  switch (key) {
    case 'name':
      // Gives natural order without Intl.Collator, which Hermes runs through a call into Java.
      return normalizeSearchText(getBaseName(entry.path)).replace(NUMBER_PATTERN, padNumber);
    case 'size':
      return getEntryBytes(entry, index);
    case 'date':
      return entry.modifiedMs;
  }
}

/** Sorts directories before files, and returns the first `maxCount` entries of that order. */
export async function sortEntries(
  entries: readonly StorageEntry[],
  { order, index, maxCount }: SortOptions,
  slicer: TimeSlicer,
): Promise<StorageEntry[]> {
  const sign = order.direction === 'ascending' ? 1 : -1;
  let items: SortItem[] = [];
  let lastKeptItem: SortItem | undefined;

  function compareItems(left: SortItem, right: SortItem): number {
    if (left.isDirectory !== right.isDirectory) {
      return left.isDirectory ? -1 : 1;
    }
    if (left.value !== right.value) {
      return left.value < right.value ? -sign : sign;
    }
    return left.entry.path < right.entry.path ? -1 : 1;
  }

  await slicer.forEach(entries, (entry) => {
    const isDirectory = entry.type === 'directory';
    const item = { entry, isDirectory, value: getSortValue(entry, order.key, index) };
    if (!lastKeptItem || compareItems(item, lastKeptItem) < 0) {
      items.push(item);
    }
    // Most matches of a broad search are then dropped after one comparison.
    if (items.length === 2 * maxCount) {
      items = items.sort(compareItems).slice(0, maxCount);
      lastKeptItem = items.at(-1);
    }
  });
  const sortedItems = await sortInSlices(items, compareItems, slicer);
  return sortedItems.slice(0, maxCount).map((item) => item.entry);
}
