import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppCacheBanner } from './AppCacheBanner';
import { formatItemCount } from './groupAppearance';
import { JunkItemRow } from './JunkItemRow';
import { type ReviewSection, SectionRow } from './SectionRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SelectionButton } from '../../components/SelectionButton';
import { DeletionDialog } from '../../components/storage/DeletionDialog';
import { FreeSpaceCard } from '../../components/storage/FreeSpaceCard';
import { PartialResultsBanner } from '../../components/storage/PartialResultsBanner';
import { ScanCoverageNote } from '../../components/storage/ScanCoverageNote';
import { VirtualList } from '../../components/VirtualList';
import { expandJunkItems } from '../../domain/junk/emptyDirectories';
import { JUNK_GROUPS, type JunkGroup, type JunkItem } from '../../domain/junk/junkItem';
import type { JunkScanResult } from '../../domain/junk/scanJunk';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import {
  createSelection,
  getSelectedEntries,
  getSelectionState,
  getSelectionTotals,
  isSelected,
  removeEntry,
  SELECT_ALL,
  SELECT_NONE,
  selectEntries,
  toggleEntry,
} from '../../domain/storage/selection';
import { sumSizes } from '../../domain/storage/storageIndex';
import type { StorageEntry } from '../../ports/fileSystem';
import { useAppDispatch } from '../../store/hooks';
import { excludePath } from '../../store/settingsSlice';
import { formatBytes } from '../../utils/formatNumber';

type Row = ReviewSection | JunkItem;

interface Props {
  scanResult: JunkScanResult;
  onRescan: () => void;
  onCleaned: (result: DeletionResult) => void;
}

function createSections({ itemsByGroup }: JunkScanResult): ReviewSection[] {
  return JUNK_GROUPS.map((group) => {
    const items = itemsByGroup[group];
    return { group, items, sizeBytes: sumSizes(items), isExpanded: false };
  });
}

function removeItem(section: ReviewSection, removedItem: JunkItem): ReviewSection {
  const items = section.items.filter((item) => item !== removedItem);
  return { ...section, items, sizeBytes: sumSizes(items) };
}

function listRows(sections: ReviewSection[]): Row[] {
  return sections.reduce<Row[]>(
    (rows, section) => rows.concat(section, section.isExpanded ? section.items : []),
    [],
  );
}

export function JunkReview({ scanResult, onRescan, onCleaned }: Props) {
  const dispatch = useAppDispatch();
  const [sections, setSections] = useState(() => createSections(scanResult));
  const [selection, setSelection] = useState(() =>
    createSelection(
      sections.flatMap((section) => section.items),
      (item) => item.selected,
      (item) => item.group,
    ),
  );
  const [entriesToDelete, setEntriesToDelete] = useState<StorageEntry[] | null>(null);

  const itemCount = sections.reduce((count, { items }) => count + items.length, 0);
  const selectedTotals = getSelectionTotals(selection);
  const selectedSize = formatBytes(selectedTotals.sizeBytes);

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

  function requestCleanup(): void {
    setEntriesToDelete(expandJunkItems(scanResult.index, getSelectedEntries(selection)));
  }

  function renderRow({ item: row }: { item: Row }) {
    if ('items' in row) {
      return (
        <SectionRow
          section={row}
          selection={selection}
          onToggle={() => toggleGroup(row.group)}
          onToggleExpansion={() => toggleExpansion(row.group)}
        />
      );
    }
    return (
      <JunkItemRow
        item={row}
        isSelected={isSelected(selection, row)}
        onToggle={toggleItem}
        onExclude={excludeItem}
      />
    );
  }

  return (
    <Screen
      title={t`Junk scan`}
      subtitle={
        itemCount > 0
          ? `${formatBytes(sumSizes(sections))} · ${formatItemCount(itemCount)}`
          : undefined
      }
      headerActions={<IconButton icon="refresh" label={t`Rescan`} onPress={onRescan} />}
      footer={
        itemCount > 0 && (
          <SelectionButton
            selectedCount={selectedTotals.count}
            emptyLabel={t`Select items to clean`}
            label={t`Clean ${selectedSize}`}
            detail={formatItemCount(selectedTotals.count)}
            onPress={requestCleanup}
          />
        )
      }
    >
      <VirtualList
        data={itemCount > 0 ? listRows(sections) : []}
        renderItem={renderRow}
        keyExtractor={(row) => ('items' in row ? row.group : row.path)}
        getItemType={(row) => ('items' in row ? 'section' : 'item')}
        ListHeaderComponent={<PartialResultsBanner outcome={scanResult.outcome} />}
        ListEmptyComponent={
          <EmptyState
            icon="check-circle-outline"
            accent="green"
            title={t`Nothing to clean`}
            description={t`The scan found no junk in the folders it checked.`}
          />
        }
        ListFooterComponent={
          <>
            {itemCount === 0 && <FreeSpaceCard />}
            <AppCacheBanner />
            <ScanCoverageNote index={scanResult.index} />
          </>
        }
      />
      {entriesToDelete && (
        <DeletionDialog
          tool="junkScan"
          entries={entriesToDelete}
          isDisposable={() => true}
          onCancel={() => setEntriesToDelete(null)}
          onFinished={onCleaned}
        />
      )}
    </Screen>
  );
}
