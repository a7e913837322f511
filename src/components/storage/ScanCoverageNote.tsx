import { plural } from '@lingui/core/macro';

import { countUnreadableDirectories, type StorageIndex } from '../../domain/storage/storageIndex';
import { AppText } from '../AppText';

/** States what a walk covered and left out. */
export function ScanCoverageNote({ index }: { index: StorageIndex }) {
  const fileCount = index.root.totalFileCount;
  const unreadableCount = countUnreadableDirectories(index);
  const unreadableNote = plural(unreadableCount, {
    one: '# folder could not be read.',
    other: '# folders could not be read.',
  });
  return (
    <AppText variant="caption" color="secondaryText" align="center">
      {plural(fileCount, { one: '# file scanned.', other: '# files scanned.' })}
      {unreadableCount > 0 && ` ${unreadableNote}`}
    </AppText>
  );
}
