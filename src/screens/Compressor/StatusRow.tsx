import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowSurface } from '../../components/RowSurface';
import { EntryThumbnail } from '../../components/storage/EntryThumbnail';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { StorageEntry } from '../../ports/fileSystem';
import type { Theme } from '../../theme/themes';
import { getBaseName } from '../../utils/paths';

interface Props extends PropsWithChildren {
  file: StorageEntry;
  status: string;
  hasFailed?: boolean;
}

/** Unlike `EntryRow`, it has no action and its second line wraps. */
export function StatusRow({ file, status, hasFailed, children }: Props) {
  const styles = useThemedStyles(createStyles);
  const maxLineCount = useIsFontLarge() ? undefined : 1;
  return (
    <RowSurface style={styles.row}>
      <EntryThumbnail entry={file} />
      <View accessible style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={maxLineCount} ellipsizeMode="middle">
          {getBaseName(file.path)}
        </AppText>
        <AppText variant="detail" color={hasFailed ? 'danger' : 'secondaryText'}>
          {status}
        </AppText>
        {children}
      </View>
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { gap: spacing.sm, padding: spacing.xs, paddingRight: spacing.sm },
    text: { flex: 1, gap: 2 },
  });
