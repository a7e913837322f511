import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '../../components/ListRow';
import { RowSurface } from '../../components/RowSurface';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

/** A `ListRow` for a `VirtualList`. `children` are further lines below it. */
export function RecordRow({ icon, children, ...rowProps }: PropsWithChildren<ListRowProps>) {
  const styles = useThemedStyles(createStyles);
  // With a large font, file names and paths need the icon's width.
  const visibleIcon = useIsFontLarge() ? undefined : icon;
  return (
    <RowSurface>
      <View style={styles.content}>
        <ListRow {...rowProps} icon={visibleIcon} />
        {children}
      </View>
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flex: 1, gap: spacing.xs, padding: spacing.sm },
  });
