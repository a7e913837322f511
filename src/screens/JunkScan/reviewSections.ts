import type { CheckedState } from '../../components/CheckboxMark';
import { JUNK_GROUPS, type JunkGroup, type JunkItem } from '../../domain/junk/junkItem';
import type { JunkScanResult } from '../../domain/junk/scanJunk';
import {
  createSelection,
  EMPTY_SELECTION,
  FULL_SELECTION,
  getSelectionTotals,
  isSelected,
  type Selection,
  toggleEntry,
} from '../../domain/storage/selection';
import { sumSizes, type Totals } from '../../domain/storage/storageIndex';

/** One group of the review list. */
export interface ReviewSection {
  group: JunkGroup;
  items: JunkItem[];
  sizeBytes: number;
  selection: Selection<JunkItem>;
  selectedTotals: Totals;
  isExpanded: boolean;
}

export function createSections({ itemsByGroup }: JunkScanResult): ReviewSection[] {
  return JUNK_GROUPS.map((group) => {
    const items = itemsByGroup[group];
    const selection = createSelection((item: JunkItem) => item.selected);
    const selectedTotals = getSelectionTotals(selection, items);
    return {
      group,
      items,
      sizeBytes: sumSizes(items),
      selection,
      selectedTotals,
      isExpanded: false,
    };
  });
}

export function getCheckedState({ items, selectedTotals }: ReviewSection): CheckedState {
  if (selectedTotals.count === 0) {
    return false;
  }
  return selectedTotals.count === items.length ? true : 'mixed';
}

/** A partly checked group becomes unchecked, so one tap never adds the doubtful items. */
export function toggleSection(section: ReviewSection): ReviewSection {
  const { items, sizeBytes, selectedTotals } = section;
  return selectedTotals.count > 0
    ? { ...section, selection: EMPTY_SELECTION, selectedTotals: { count: 0, sizeBytes: 0 } }
    : { ...section, selection: FULL_SELECTION, selectedTotals: { count: items.length, sizeBytes } };
}

export function toggleItem(section: ReviewSection, item: JunkItem): ReviewSection {
  const { selection, selectedTotals } = section;
  const sign = isSelected(selection, item) ? -1 : 1;
  return {
    ...section,
    selection: toggleEntry(selection, item),
    selectedTotals: {
      count: selectedTotals.count + sign,
      sizeBytes: selectedTotals.sizeBytes + sign * item.sizeBytes,
    },
  };
}

export function toggleExpansion(section: ReviewSection): ReviewSection {
  return { ...section, isExpanded: !section.isExpanded };
}

export function removeItem(section: ReviewSection, removedItem: JunkItem): ReviewSection {
  const items = section.items.filter((item) => item !== removedItem);
  const selectedTotals = getSelectionTotals(section.selection, items);
  return { ...section, items, sizeBytes: sumSizes(items), selectedTotals };
}
