import { useState } from 'react';

import type { ReviewSection } from './SectionRow';
import type { JunkGroup, JunkItem } from '../../../domain/junk/junkItem';
import {
  createGroupedSelection,
  getSelectionState,
  removeEntry,
  SELECT_ALL,
  SELECT_NONE,
  selectEntries,
  type SelectionRule,
  toggleEntry,
} from '../../../domain/storage/selection';
import { sumSizes } from '../../../domain/storage/storageIndex';
import { useAppDispatch } from '../../../store/hooks';
import { excludePath } from '../../../store/settingsSlice';

export type JunkListState = ReturnType<typeof useJunkList>;

function removeItem(section: ReviewSection, removedItem: JunkItem): ReviewSection {
  const items = section.items.filter((item) => item !== removedItem);
  return { ...section, items, sizeBytes: sumSizes(items) };
}

/** The sections and the selection of a `JunkList`. It reads its arguments only on mount. */
export function useJunkList(
  itemsByGroup: ReadonlyMap<JunkGroup, JunkItem[]>,
  isInitiallySelected: SelectionRule<JunkItem>,
) {
  const dispatch = useAppDispatch();
  const [sections, setSections] = useState(() =>
    [...itemsByGroup].map(([group, items]) => ({
      group,
      items,
      sizeBytes: sumSizes(items),
      isExpanded: false,
    })),
  );
  const [selection, setSelection] = useState(() =>
    createGroupedSelection(itemsByGroup, isInitiallySelected, (item) => item.group),
  );

  function toggleExpansion(group: JunkGroup): void {
    setSections((current) =>
      current.map((section) =>
        section.group === group ? { ...section, isExpanded: !section.isExpanded } : section,
      ),
    );
  }

  /** Deselects a partly selected group, so one tap never adds the doubtful items. */
  function toggleGroup(group: JunkGroup): void {
    setSelection((current) =>
      selectEntries(current, getSelectionState(current, group) ? SELECT_NONE : SELECT_ALL, group),
    );
  }

  function toggleItem(item: JunkItem): void {
    setSelection((current) => toggleEntry(current, item));
  }

  function excludeItem(item: JunkItem): void {
    setSections((current) => current.map((section) => removeItem(section, item)));
    setSelection((current) => removeEntry(current, item));
    dispatch(excludePath(item.path));
  }

  const totals = {
    count: sections.reduce((count, { items }) => count + items.length, 0),
    sizeBytes: sumSizes(sections),
  };
  return { sections, selection, totals, toggleExpansion, toggleGroup, toggleItem, excludeItem };
}
