import { t } from '@lingui/core/macro';
import type { PropsWithChildren } from 'react';

import { useDirectoryFormatter } from '../../../hooks/useDirectoryFormatter';
import { getParentPath } from '../../../utils/paths';
import { AppText } from '../../AppText';
import { IconButton } from '../../IconButton';
import { type DisplayEntry, getDisplayName } from '../displayEntry';
import { EntryRow } from '../EntryRow';

interface Props<Entry> extends PropsWithChildren {
  entry: Entry;
  detail: string;
  /** Undefined for an entry that cannot be selected. */
  isSelected: boolean | undefined;
  onPress: (entry: Entry) => void;
  onPreview: (file: Entry) => void;
}

/** An `EntryRow` for a list that spans directories. A file has its own button for the viewer. */
export function SelectableRow<Entry extends DisplayEntry>({
  onPress,
  onPreview,
  children,
  ...rowProps
}: Props<Entry>) {
  const formatDirectory = useDirectoryFormatter();
  const { entry } = rowProps;
  const name = getDisplayName(entry);
  return (
    <EntryRow
      {...rowProps}
      onPress={() => onPress(entry)}
      trailing={
        entry.type === 'file' && (
          <IconButton
            icon="eye-outline"
            variant="plain"
            label={t`Preview ${name}`}
            onPress={() => onPreview(entry)}
          />
        )
      }
    >
      <AppText variant="caption" color="secondaryText" numberOfLines={1} ellipsizeMode="head">
        {formatDirectory(getParentPath(entry.displayPath ?? entry.path))}
      </AppText>
      {children}
    </EntryRow>
  );
}
