import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { memo } from 'react';

import type { JunkItem, JunkReason } from '../../../domain/junk/junkItem';
import { useDirectoryFormatter } from '../../../hooks/useDirectoryFormatter';
import { getBaseName, getParentPath } from '../../../utils/paths';
import { AppText } from '../../AppText';
import { OptionsMenu } from '../../OptionsMenu';
import { EntryRow } from '../EntryRow';

const REASON_TEXTS: Record<JunkReason, MessageDescriptor> = {
  thumbnail: msg`Preview that the gallery can make again`,
  thumbnailIndex: msg`Preview index that the gallery can make again`,
  cacheEntry: msg`Cached copy that its app can make again`,
  temporaryFile: msg`Temporary file in a cache or temp folder`,
  abandonedDownload: msg`Download that stopped over a week ago`,
  unknownCacheFile: msg`In a cache or temp folder, but its app may need it`,
  diagnosticLog: msg`App log, more than a day old`,
  recentLog: msg`Recent log that an app may still be writing`,
  unknownLog: msg`Log that could hold your chats or activity`,
  obsoleteApk: msg`This version of the app, or a newer one, is installed`,
  emptyJunkDirectory: msg`Empty cache, log or preview folder`,
  emptyDirectory: msg`Empty, but you or an app may want it`,
};

interface Props {
  item: JunkItem;
  isSelected: boolean;
  onToggle: (item: JunkItem) => void;
  onExclude: (item: JunkItem) => void;
}

export const JunkItemRow = memo(function JunkItemRow({
  item,
  isSelected,
  onToggle,
  onExclude,
}: Props) {
  const formatDirectory = useDirectoryFormatter();
  const name = getBaseName(item.path);
  return (
    <EntryRow
      entry={item}
      detail={formatDirectory(getParentPath(item.path))}
      isSelected={isSelected}
      onPress={() => onToggle(item)}
      trailing={
        <OptionsMenu
          icon="dots-vertical"
          variant="plain"
          label={t`Options for ${name}`}
          options={[
            { label: t`Never show this`, icon: 'eye-off-outline', onPress: () => onExclude(item) },
          ]}
        />
      }
    >
      <AppText variant="caption" color="secondaryText">
        {t(REASON_TEXTS[item.reason])}
      </AppText>
    </EntryRow>
  );
});
