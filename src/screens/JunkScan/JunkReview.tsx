import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SelectionButton } from '../../components/SelectionButton';
import { DeletionDialog } from '../../components/storage/DeletionDialog';
import { FreeSpaceCard } from '../../components/storage/FreeSpaceCard';
import { JunkList } from '../../components/storage/junk/JunkList';
import { useJunkList } from '../../components/storage/junk/useJunkList';
import { PartialResultsBanner } from '../../components/storage/PartialResultsBanner';
import { ScanCoverageNote } from '../../components/storage/ScanCoverageNote';
import { useVolume } from '../../context/VolumeContext';
import { expandJunkItems } from '../../domain/junk/emptyDirectories';
import { JUNK_GROUPS } from '../../domain/junk/junkItem';
import type { JunkScanResult } from '../../domain/junk/scanJunk';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { getSelectedEntries, getSelectionTotals } from '../../domain/storage/selection';
import { useCacheClear } from '../../hooks/useCacheClear';
import { formatItemCount } from '../../i18n/formatText';
import { getVolumeName } from '../../i18n/getVolumeName';
import type { StorageEntry } from '../../ports/fileSystem';
import { formatBytes } from '../../utils/formatNumber';

interface Props {
  scanResult: JunkScanResult;
  onRescan: () => void;
  onCleaned: (result: DeletionResult) => void;
}

export function JunkReview({ scanResult, onRescan, onCleaned }: Props) {
  const listState = useJunkList(
    new Map(JUNK_GROUPS.map((group) => [group, scanResult.itemsByGroup[group]])),
    (item) => item.selected,
  );
  const volume = useVolume();
  const isInternal = volume.kind === 'internal';
  const [entriesToDelete, setEntriesToDelete] = useState<StorageEntry[] | null>(null);

  const { selection, totals } = listState;
  const itemCount = totals.count;
  const selectedTotals = getSelectionTotals(selection);
  const selectedSize = formatBytes(selectedTotals.sizeBytes);

  function requestCleanup(): void {
    setEntriesToDelete(expandJunkItems(scanResult.index, getSelectedEntries(selection)));
  }

  return (
    <Screen
      title={isInternal ? t`Junk scan` : getVolumeName(volume)}
      subtitle={
        itemCount > 0
          ? `${formatBytes(totals.sizeBytes)} · ${formatItemCount(itemCount)}`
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
      <JunkList
        state={listState}
        header={<PartialResultsBanner outcome={scanResult.outcome} />}
        footer={
          <>
            {itemCount === 0 && <FreeSpaceCard />}
            {isInternal && <AppCacheBanner />}
            <ScanCoverageNote index={scanResult.index} />
          </>
        }
      />
      {entriesToDelete && (
        <DeletionDialog
          tool="junkScan"
          entries={entriesToDelete}
          isDisposable
          onCancel={() => setEntriesToDelete(null)}
          onFinished={onCleaned}
        />
      )}
    </Screen>
  );
}

function AppCacheBanner() {
  const requestCacheClear = useCacheClear();
  return (
    <Banner
      message={t`Apps also keep caches that only Android can clear.`}
      action={{ label: t`Clear app caches`, onPress: requestCacheClear }}
    />
  );
}
