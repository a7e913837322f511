import { t } from '@lingui/core/macro';
import { View } from 'react-native';

import { CategoryCard } from './CategoryCard';
import { GrowthCard } from './GrowthCard';
import { LargeFileRow } from './LargeFileRow';
import { AppText } from '../../components/AppText';
import { FreeSpaceCard } from '../../components/storage/FreeSpaceCard';
import { IndexProgress } from '../../components/storage/IndexProgress';
import { MediaOnlyBanner } from '../../components/storage/MediaOnlyBanner';
import { ScanCoverageNote } from '../../components/storage/ScanCoverageNote';
import { VirtualList } from '../../components/VirtualList';
import { useVolume } from '../../context/VolumeContext';
import { getFinishedIndex, type StorageIndexState } from '../../domain/storage/storageIndexStore';
import {
  createStorageSnapshot,
  getUsedBytes,
  type StorageSnapshot,
} from '../../domain/storage/storageSnapshot';
import { useTrash } from '../../hooks/useTrash';
import type { DiskSpace } from '../../ports/fileSystem';
import { useAppSelector } from '../../store/hooks';
import { formatBytes, formatInteger } from '../../utils/formatNumber';
import { MB } from '../../utils/units';

interface Props {
  indexState: Extract<StorageIndexState, { index: unknown }>;
  diskSpace: DiskSpace;
}

function describeLargeFiles(
  { largest, largeFileCount }: StorageSnapshot,
  threshold: string,
  isScanning: boolean,
): string {
  if (largeFileCount > largest.length) {
    const shownCount = formatInteger(largest.length);
    const totalCount = formatInteger(largeFileCount);
    return t`${shownCount} largest of ${totalCount} · ${threshold} or more`;
  }
  return largeFileCount === 0 && !isScanning
    ? t`No files of ${threshold} or more`
    : t`${threshold} or more`;
}

export function StorageOverview({ indexState, diskSpace }: Props) {
  const thresholdBytes = useAppSelector((state) => state.settings.largeFileMb) * MB;
  const { index } = indexState;
  const trash = useTrash(useVolume()).value;
  const snapshot = createStorageSnapshot(index, diskSpace, thresholdBytes, trash?.sizeBytes);
  const isScanning = indexState.status === 'scanning';
  const isComplete = indexState.status === 'ready' && indexState.outcome === 'complete';

  const header = (
    <>
      <MediaOnlyBanner />
      <IndexProgress indexState={indexState} />
      <CategoryCard index={index} snapshot={snapshot} trash={trash} isComplete={isComplete} />
      <FreeSpaceCard />
      <GrowthCard index={getFinishedIndex(indexState)} usedBytes={getUsedBytes(diskSpace)} />
      <View>
        <AppText role="heading" variant="heading">
          {t`Largest files`}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {describeLargeFiles(snapshot, formatBytes(thresholdBytes), isScanning)}
        </AppText>
      </View>
    </>
  );

  return (
    <VirtualList
      data={snapshot.largest}
      keyExtractor={(file) => file.path}
      renderItem={({ item }) => <LargeFileRow file={item} />}
      ListHeaderComponent={header}
      ListFooterComponent={isScanning ? null : <ScanCoverageNote index={index} />}
    />
  );
}
