import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

type Props = Omit<ScrollViewProps, 'style'> & { ref?: Ref<ScrollView> };

/** A row that scrolls sideways. It extends over the screen padding, so it clips at the screen edge. */
export function ScrollRow({ contentContainerStyle, ...scrollViewProps }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView
      {...scrollViewProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexGrow: 0, marginHorizontal: -spacing.lg },
    content: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  });
