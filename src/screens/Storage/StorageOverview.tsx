import { View } from 'react-native';

import { CategoryCard } from './CategoryCard';
import { LargeFileRow } from './LargeFileRow';
import { AppText } from '../../components/AppText';
import { FreeSpaceCard } from '../../components/storage/FreeSpaceCard';
import { IndexProgress } from '../../components/storage/IndexProgress';
import { MediaOnlyBanner } from '../../components/storage/MediaOnlyBanner';
import { ScanCoverageNote } from '../../components/storage/ScanCoverageNote';
import { VirtualList } from '../../components/VirtualList';
import type { StorageIndexState } from '../../domain/storage/storageIndexStore';
import { createStorageSnapshot } from '../../domain/storage/storageSnapshot';
import type { DiskSpace } from '../../ports/fileSystem';
import { useAppSelector } from '../../store/hooks';
import { formatBytes } from '../../utils/formatNumber';
import { MB } from '../../utils/units';

interface Props {
  indexState: Extract<StorageIndexState, { index: unknown }>;
  diskSpace: DiskSpace;
}

export function StorageOverview({ indexState, diskSpace }: Props) {
  const thresholdBytes = useAppSelector((state) => state.settings.largeFileMb) * MB;
  const { index } = indexState;
  const snapshot = createStorageSnapshot(index, diskSpace, thresholdBytes);
  const isScanning = indexState.status === 'scanning';
  const isComplete = indexState.status === 'ready' && indexState.outcome === 'complete';
  const threshold = `${formatBytes(thresholdBytes)} or more`;

  const header = (
    <>
      <MediaOnlyBanner />
      <IndexProgress indexState={indexState} />
      <CategoryCard snapshot={snapshot} isComplete={isComplete} />
      <FreeSpaceCard />
      <View>
        <AppText role="heading" variant="heading">
          Largest files
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {snapshot.largest.length === 0 && !isScanning ? `No files of ${threshold}` : threshold}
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
