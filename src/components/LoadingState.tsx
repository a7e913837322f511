import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

export function LoadingState({ label }: { label: string }) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <AppText variant="detail" color="secondaryText" align="center" aria-live="polite">
        {label}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xxl,
    },
  });
