import { isSearchView } from './browserView';
import type { EntryList } from './entryList';
import { removeNestedEntries } from '../../../domain/storage/entryTree';
import {
  EMPTY_SELECTION,
  FULL_SELECTION,
  isSelected,
  type Selection,
  toggleEntry,
} from '../../../domain/storage/selection';
import type { StorageEntry } from '../../../ports/fileSystem';

/** A selection that is bound to one list, so it cannot cover an entry that arrives later. */
export interface ListSelection {
  list: EntryList | null;
  selection: Selection;
  /** Kept in step with `selection`, so that a toggle does not test each entry of `list`. */
  selectedEntries: StorageEntry[];
}

export function selectNone(list: EntryList | null): ListSelection {
  return { list, selection: EMPTY_SELECTION, selectedEntries: [] };
}

export function isAllSelected({ list, selectedEntries }: ListSelection): boolean {
  return selectedEntries.length === list?.entries.length;
}

export function toggleAllEntries(current: ListSelection): ListSelection {
  const { list } = current;
  return !list || isAllSelected(current)
    ? selectNone(list)
    : { list, selection: FULL_SELECTION, selectedEntries: list.entries };
}

/** `entry` must be an element of `list.entries`. */
export function toggleListEntry(
  { list, selection, selectedEntries }: ListSelection,
  entry: StorageEntry,
): ListSelection {
  return {
    list,
    selection: toggleEntry(selection, entry),
    selectedEntries: isSelected(selection, entry)
      ? selectedEntries.filter((selectedEntry) => selectedEntry !== entry)
      : selectedEntries.concat(entry),
  };
}

/** The entries that an action applies to. Only a search lists a directory with its content. */
export function getOutermostEntries({ list, selectedEntries }: ListSelection): StorageEntry[] {
  return list && isSearchView(list.view) ? removeNestedEntries(selectedEntries) : selectedEntries;
}
