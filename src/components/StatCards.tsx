import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useIsFontLarge } from '../hooks/useIsFontLarge';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { ColorName, Theme } from '../theme/themes';

export interface Statistic {
  label: string;
  value: string;
  color?: ColorName;
}

/** A row of figures that wraps when it runs out of width. */
export function StatCards({ statistics }: { statistics: Statistic[] }) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, color }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.card, isFontLarge && styles.wideCard]}
        >
          <AppText variant="title" color={color}>
            {value}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, cardShadow }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    card: {
      flexGrow: 1,
      minWidth: '22%',
      alignItems: 'center',
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.md,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    wideCard: { minWidth: '45%' },
  });
