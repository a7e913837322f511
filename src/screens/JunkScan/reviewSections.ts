import type { CheckedState } from '../../components/CheckboxMark';
import { JUNK_GROUPS, type JunkGroup, type JunkItem } from '../../domain/junk/junkItem';
import type { JunkScanResult } from '../../domain/junk/scanJunk';
import {
  createSelection,
  EMPTY_SELECTION,
  FULL_SELECTION,
  getSelectionTotals,
  type Selection,
  togglePath,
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

function setSelection(section: ReviewSection, selection: Selection<JunkItem>): ReviewSection {
  return { ...section, selection, selectedTotals: getSelectionTotals(selection, section.items) };
}

/** A partly checked group becomes unchecked, so one tap never adds the doubtful items. */
export function toggleSection(section: ReviewSection): ReviewSection {
  return setSelection(section, section.selectedTotals.count > 0 ? EMPTY_SELECTION : FULL_SELECTION);
}

export function toggleItem(section: ReviewSection, item: JunkItem): ReviewSection {
  return setSelection(section, togglePath(section.selection, item.path));
}

export function toggleExpansion(section: ReviewSection): ReviewSection {
  return { ...section, isExpanded: !section.isExpanded };
}

export function removeItem(section: ReviewSection, removedItem: JunkItem): ReviewSection {
  const items = section.items.filter((item) => item !== removedItem);
  return setSelection({ ...section, items, sizeBytes: sumSizes(items) }, section.selection);
}
