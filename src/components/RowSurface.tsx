import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

interface Props extends PropsWithChildren {
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The background of one row of a `VirtualList`. It lays its children out horizontally. */
export function RowSurface({ isSelected, style, children }: Props) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.surface, isSelected && styles.selected, style]}>{children}</View>;
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    surface: {
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: spacing.xs,
      borderWidth: 1.5,
      borderColor: 'transparent',
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
  });
