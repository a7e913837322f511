import { plural, t } from '@lingui/core/macro';

import { countUnreadableDirectories, type StorageIndex } from '../../domain/storage/storageIndex';
import { AppText } from '../AppText';

/** States what a walk left out. */
export function ScanCoverageNote({ index }: { index: StorageIndex }) {
  const unreadableCount = countUnreadableDirectories(index);
  const unreadableNote = plural(unreadableCount, {
    one: '# folder could not be read.',
    other: '# folders could not be read.',
  });
  return (
    <AppText variant="caption" color="secondaryText" align="center">
      {t`SD cards and USB drives are not scanned.`}
      {unreadableCount > 0 && ` ${unreadableNote}`}
    </AppText>
  );
}
