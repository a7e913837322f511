import { useState } from 'react';

import { AppCacheBanner } from './AppCacheBanner';
import { JunkItemRow } from './JunkItemRow';
import {
  createSections,
  removeItem,
  type ReviewSection,
  toggleExpansion,
  toggleItem,
  toggleSection,
} from './reviewSections';
import { SectionRow } from './SectionRow';
import { DeletionDialog } from '../../components/DeletionDialog';
import { EmptyState } from '../../components/EmptyState';
import { FreeSpaceCard } from '../../components/FreeSpaceCard';
import { IconButton } from '../../components/IconButton';
import { PartialResultsBanner } from '../../components/PartialResultsBanner';
import { ScanCoverageNote } from '../../components/ScanCoverageNote';
import { Screen } from '../../components/Screen';
import { SelectionButton } from '../../components/SelectionButton';
import { VirtualList } from '../../components/VirtualList';
import { expandJunkItems } from '../../domain/junk/emptyDirectories';
import { JUNK_GROUPS, type JunkGroup, type JunkItem } from '../../domain/junk/junkItem';
import type { JunkScanResult } from '../../domain/junk/scanJunk';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { getSelectedEntries, isSelected } from '../../domain/storage/selection';
import { sumSizes } from '../../domain/storage/storageIndex';
import type { StorageEntry } from '../../ports/fileSystem';
import { useAppDispatch } from '../../store/hooks';
import { excludePath } from '../../store/settingsSlice';
import { formatBytes, formatCount } from '../../utils/formatNumber';

type Row = ReviewSection | JunkItem;

interface Props {
  scanResult: JunkScanResult;
  onRescan: () => void;
  onCleaned: (result: DeletionResult) => void;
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
  const [entriesToDelete, setEntriesToDelete] = useState<StorageEntry[] | null>(null);

  const itemCount = sections.reduce((count, { items }) => count + items.length, 0);
  const selectedTotals = sections.map((section) => section.selectedTotals);
  const selectedCount = selectedTotals.reduce((count, totals) => count + totals.count, 0);

  function updateSection(group: JunkGroup, update: (section: ReviewSection) => ReviewSection) {
    setSections((current) =>
      current.map((section) => (section.group === group ? update(section) : section)),
    );
  }

  function toggleJunkItem(item: JunkItem): void {
    updateSection(item.group, (section) => toggleItem(section, item));
  }

  function excludeItem(item: JunkItem): void {
    updateSection(item.group, (section) => removeItem(section, item));
    dispatch(excludePath(item.path));
  }

  function requestCleanup(): void {
    const items = sections.flatMap((section) =>
      getSelectedEntries(section.selection, section.items),
    );
    setEntriesToDelete(expandJunkItems(scanResult.index, items));
  }

  function renderRow({ item: row }: { item: Row }) {
    if ('items' in row) {
      return (
        <SectionRow
          section={row}
          onToggle={() => updateSection(row.group, toggleSection)}
          onToggleExpansion={() => updateSection(row.group, toggleExpansion)}
        />
      );
    }
    const { selection } = sections[JUNK_GROUPS.indexOf(row.group)];
    return (
      <JunkItemRow
        item={row}
        isSelected={isSelected(selection, row)}
        onToggle={toggleJunkItem}
        onExclude={excludeItem}
      />
    );
  }

  return (
    <Screen
      title="Junk scan"
      subtitle={
        itemCount > 0
          ? `${formatBytes(sumSizes(sections))} · ${formatCount(itemCount, 'item')}`
          : undefined
      }
      headerActions={<IconButton icon="refresh" label="Rescan" onPress={onRescan} />}
      footer={
        itemCount > 0 && (
          <SelectionButton
            selectedCount={selectedCount}
            emptyLabel="Select items to clean"
            label={`Clean ${formatBytes(sumSizes(selectedTotals))}`}
            detail={formatCount(selectedCount, 'item')}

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
            title="Nothing to clean"
            description="The scan found no junk in the folders it checked."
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
          onCancel={() => setEntriesToDelete(null)}
          onFinished={onCleaned}
        />
      )}
    </Screen>
  );
}
