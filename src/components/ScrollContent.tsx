import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

/** The scrolling body of a `Screen`, with the screen padding and a gap between its children. */
export function ScrollContent({ children }: PropsWithChildren) {
  const styles = useThemedStyles(createStyles);
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  });
