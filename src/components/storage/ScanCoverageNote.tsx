import { plural } from '@lingui/core/macro';

import { countUnreadableDirectories, type StorageIndex } from '../../domain/storage/storageIndex';
import { joinSentences } from '../../i18n/formatText';
import { AppText } from '../AppText';

/** States what a walk covered and left out. */
export function ScanCoverageNote({ index }: { index: StorageIndex }) {
  const fileCount = index.root.totalFileCount;
  const unreadableCount = countUnreadableDirectories(index);
  return (
    <AppText variant="caption" color="secondaryText" align="center">
      {joinSentences(
        plural(fileCount, { one: '# file scanned.', other: '# files scanned.' }),
        unreadableCount > 0 &&
          plural(unreadableCount, {
            one: '# folder could not be read.',
            other: '# folders could not be read.',
          }),
      )}
    </AppText>
  );
}
