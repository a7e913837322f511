import { useCallback, useState } from 'react';

import type { EntryList } from './entryList';
import { selectNone, toggleAllEntries, toggleListEntry } from './listSelection';
import type { StorageEntry } from '../../../ports/fileSystem';

/**
 * `listSelection.list` follows `latestList` only while nothing is selected, so rows do not move
 * during a selection. The revealed file of the first list starts out selected.
 */
export function useListSelection(latestList: EntryList | null) {
  const [listSelection, setListSelection] = useState(selectNone(null));

  if (
    latestList &&
    listSelection.list !== latestList &&
    listSelection.selectedEntries.length === 0
  ) {
    const revealedPath = listSelection.list ? undefined : latestList.view.revealedPath;
    const revealedEntry =
      revealedPath && latestList.entries.find(({ path }) => path === revealedPath);
    const emptySelection = selectNone(latestList);
    setListSelection(
      revealedEntry ? toggleListEntry(emptySelection, revealedEntry) : emptySelection,
    );
  }

  const toggleEntry = useCallback(
    (entry: StorageEntry) => setListSelection((current) => toggleListEntry(current, entry)),
    [],
  );

  return {
    listSelection,
    toggleEntry,
    toggleAll: () => setListSelection(toggleAllEntries),
    clearSelection: () => setListSelection(({ list }) => selectNone(list)),
  };
}
