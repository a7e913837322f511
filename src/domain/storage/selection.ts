import type { Totals } from './storageIndex';
import type { StorageEntry } from '../../ports/fileSystem';

/**
 * A rule plus the paths that the user toggled against it, so selecting all of a large list copies
 * nothing. The rule also covers entries that appear later: reset it when the list gains entries.
 */
export interface Selection<Entry extends StorageEntry = StorageEntry> {
  isSelectedByDefault: (entry: Entry) => boolean;
  /** Maps each toggled path to the size of its entry. */
  toggledPaths: ReadonlyMap<string, number>;
}

export function createSelection<Entry extends StorageEntry>(
  isSelectedByDefault: (entry: Entry) => boolean,
): Selection<Entry> {
  return { isSelectedByDefault, toggledPaths: new Map() };
}

export const EMPTY_SELECTION = createSelection(() => false);
export const FULL_SELECTION = createSelection(() => true);

export function isSelected<Entry extends StorageEntry>(
  { isSelectedByDefault, toggledPaths }: Selection<Entry>,
  entry: Entry,
): boolean {
  const isToggled = toggledPaths.size > 0 && toggledPaths.has(entry.path);
  return isSelectedByDefault(entry) !== isToggled;
}

export function toggleEntry<Entry extends StorageEntry>(
  selection: Selection<Entry>,
  { path, sizeBytes }: Entry,
): Selection<Entry> {
  const toggledPaths = new Map(selection.toggledPaths);
  if (!toggledPaths.delete(path)) {
    toggledPaths.set(path, sizeBytes);
  }
  return { ...selection, toggledPaths };
}

export function getSelectedEntries<Entry extends StorageEntry>(
  selection: Selection<Entry>,
  entries: readonly Entry[],
): Entry[] {
  return entries.filter((entry) => isSelected(selection, entry));
}

export function getSelectionTotals<Entry extends StorageEntry>(
  selection: Selection<Entry>,
  entries: readonly Entry[],
): Totals {
  const totals = { count: 0, sizeBytes: 0 };
  // Only an entry of a toggled size can be toggled, and a size is much cheaper to hash than a path.
  const toggledSizes = new Set(selection.toggledPaths.values());
  for (const entry of entries) {
    const mayBeToggled = toggledSizes.has(entry.sizeBytes);
    if (mayBeToggled ? isSelected(selection, entry) : selection.isSelectedByDefault(entry)) {
      totals.count += 1;
      totals.sizeBytes += entry.sizeBytes;
    }
  }
  return totals;
}
