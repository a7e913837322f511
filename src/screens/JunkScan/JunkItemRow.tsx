import { memo } from 'react';

import { AppText } from '../../components/AppText';
import { OptionsMenu } from '../../components/OptionsMenu';
import { EntryRow } from '../../components/storage/EntryRow';
import type { JunkItem, JunkReason } from '../../domain/junk/junkItem';
import { useDirectoryFormatter } from '../../hooks/useDirectoryFormatter';
import { getBaseName, getParentPath } from '../../utils/paths';

const REASON_TEXTS: Record<JunkReason, string> = {
  thumbnail: 'Preview that the gallery can make again',
  thumbnailIndex: 'Preview index that the gallery can make again',
  cacheEntry: 'Cached copy that its app can make again',
  temporaryFile: 'Temporary file in a cache or temp folder',
  abandonedDownload: 'Download that stopped over a week ago',
  unknownCacheFile: 'In a cache or temp folder, but its app may need it',
  diagnosticLog: 'App log, more than a day old',
  recentLog: 'Recent log that an app may still be writing',
  unknownLog: 'Log that could hold your chats or activity',
  obsoleteApk: 'This version of the app, or a newer one, is installed',
  emptyJunkDirectory: 'Empty cache, log or preview folder',
  emptyDirectory: 'Empty, but you or an app may want it',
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
          label={`Options for ${getBaseName(item.path)}`}
          options={[
            { label: 'Never show this', icon: 'eye-off-outline', onPress: () => onExclude(item) },
          ]}
        />
      }
    >
      <AppText variant="caption" color="secondaryText">
        {REASON_TEXTS[item.reason]}
      </AppText>
    </EntryRow>
  );
});
