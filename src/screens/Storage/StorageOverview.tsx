import { CategoryCard } from './CategoryCard';
import { LargestFiles } from './LargestFiles';
import { FreeSpaceCard } from '../../components/FreeSpaceCard';
import { IndexProgress } from '../../components/IndexProgress';
import { ScanCoverageNote } from '../../components/ScanCoverageNote';
import type { StorageIndexState } from '../../domain/storage/storageIndexStore';
import { createStorageSnapshot } from '../../domain/storage/storageSnapshot';
import type { DiskSpace } from '../../ports/fileSystem';
import { useAppSelector } from '../../store/hooks';
import { MB } from '../../utils/units';

interface Props {
  indexState: Extract<StorageIndexState, { status: 'scanning' | 'ready' }>;
  diskSpace: DiskSpace;
}

export function StorageOverview({ indexState, diskSpace }: Props) {
  const thresholdBytes = useAppSelector((state) => state.settings.largeFileMb) * MB;
  const { index } = indexState;
  const snapshot = createStorageSnapshot(index, diskSpace, thresholdBytes);
  const isScanning = indexState.status === 'scanning';
  const isComplete = !isScanning && indexState.outcome === 'complete';

  return (
    <>
      <IndexProgress indexState={indexState} />
      <CategoryCard snapshot={snapshot} isComplete={isComplete} />
      <FreeSpaceCard />
      <LargestFiles
        files={snapshot.largest}
        thresholdBytes={thresholdBytes}
        isScanning={isScanning}
      />
      {!isScanning && <ScanCoverageNote index={index} />}
    </>
  );
}
