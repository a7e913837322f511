import { useCallback, useState } from 'react';

import type { EntryList } from './entryList';
import { createMonthSelection } from '../../../domain/storage/months';
import {
  createSelection,
  getSelectionState,
  SELECT_NONE,
  selectEntries,
  type Selection,
  toggleAllEntries,
  toggleEntry,
} from '../../../domain/storage/selection';
import type { StorageEntry } from '../../../ports/fileSystem';

/** The group key is the type of an entry, because the size of a directory is in the index. */
export function createListSelection(entries: StorageEntry[], selectedPath?: string): Selection {
  return createSelection(
    entries,
    (entry) => entry.path === selectedPath,
    (entry) => entry.type,
  );
}

/**
 * `shownList` follows `latestList` only while nothing is selected, so rows do not move during a
 * selection. The revealed file of the first list starts out selected.
 */
export function useListSelection(latestList: EntryList | null) {
  const [shownList, setShownList] = useState<EntryList | null>(null);
  const [selection, setSelection] = useState(() => createListSelection([]));
  const selectionState = getSelectionState(selection);

  if (latestList && latestList !== shownList && !selectionState) {
    const { entries, grid, view } = latestList;
    const revealedPath = shownList ? undefined : view.revealedPath;
    setShownList(latestList);
    setSelection(
      grid
        ? createMonthSelection(grid.months, SELECT_NONE, grid.directories)
        : createListSelection(entries, revealedPath),
    );
  }

  return {
    shownList,
    selection,
    selectionState,
    toggleEntry: useCallback(
      (entry: StorageEntry) => setSelection((current) => toggleEntry(current, entry)),
      [],
    ),
    toggleMonth: (groupKey: string) =>
      setSelection((current) => toggleAllEntries(current, groupKey)),
    toggleAll: () => setSelection((current) => toggleAllEntries(current)),
    clearSelection: () => setSelection((current) => selectEntries(current, SELECT_NONE)),
  };
}
