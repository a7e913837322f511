import { t } from '@lingui/core/macro';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { type DisplayEntry, getDisplayName } from './displayEntry';
import { EntryThumbnail } from './EntryThumbnail';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatBytes } from '../../utils/formatNumber';
import { RowSurface } from '../RowSurface';
import { Touchable } from '../Touchable';

interface Props extends PropsWithChildren {
  entry: DisplayEntry;
  /** Defaults to the size of a file, and to nothing for a directory. */
  sizeLabel?: string;
  /** Follows the size on the second line. */
  detail: string;
  /** Defined when a press toggles the selection, which makes the row a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
  onLongPress?: () => void;
  /** A separate control at the end of the row. */
  trailing?: ReactNode;
}

/** The one row for files and directories. `children` are further lines below the detail. */
export function EntryRow({
  entry,
  sizeLabel,
  detail,
  isSelected,
  onPress,
  onLongPress,
  trailing,
  children,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const maxLineCount = useIsFontLarge() ? undefined : 1;
  const sizeText = sizeLabel ?? (entry.type === 'file' ? formatBytes(entry.sizeBytes) : null);
  return (
    <RowSurface isSelected={isSelected}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'checkbox'}
        aria-checked={isSelected}
        onPress={onPress}
        onLongPress={onLongPress}
        accessibilityHint={
          onLongPress && isSelected === undefined ? t`Double-tap and hold to select` : undefined
        }
        style={styles.content}
      >
        <EntryThumbnail entry={entry} isSelected={isSelected} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={maxLineCount} ellipsizeMode="middle">
            {getDisplayName(entry)}
          </AppText>
          <AppText variant="detail" color="secondaryText" numberOfLines={maxLineCount}>
            {sizeText ? (
              <AppText variant="label" color="warning">
                {sizeText}
              </AppText>
            ) : null}
            {sizeText ? ` · ${detail}` : detail}
          </AppText>
          {children}
        </View>
      </Touchable>
      {trailing}
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.xs,
    },
    text: { flex: 1, gap: 2 },
  });
