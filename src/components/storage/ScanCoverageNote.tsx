import { countUnreadableDirectories, type StorageIndex } from '../../domain/storage/storageIndex';
import { formatCount } from '../../utils/formatNumber';
import { AppText } from '../AppText';

/** States what a walk left out. */
export function ScanCoverageNote({ index }: { index: StorageIndex }) {
  const unreadableCount = countUnreadableDirectories(index);
  return (
    <AppText variant="caption" color="secondaryText" align="center">
      SD cards and USB drives are not scanned.
      {unreadableCount > 0 && ` ${formatCount(unreadableCount, 'folder')} could not be read.`}
    </AppText>
  );
}
