import { memo } from 'react';

import { REASON_TEXTS } from './reasonTexts';
import { AppText } from '../../components/AppText';
import { EntryRow } from '../../components/EntryRow';
import { OptionsMenu } from '../../components/OptionsMenu';
import { useDirectoryFormatter } from '../../components/useDirectoryFormatter';
import type { JunkItem } from '../../domain/junk/junkItem';
import { getBaseName, getParentPath } from '../../utils/paths';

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
