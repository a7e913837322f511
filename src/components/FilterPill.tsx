import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { ClampedText } from './ClampedText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

interface Props extends Omit<ComponentProps<typeof Touchable>, 'style' | 'children'> {
  text: string;
  isSelected: boolean;
  /** Limits the font scale to the theme's `clampedFontScale`. */
  isClamped: boolean;
  trailingIcon?: IconName;
}

export function FilterPill({
  text,
  isSelected,
  isClamped,
  trailingIcon,
  ...touchableProps
}: Props) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const color = isSelected ? 'onFill' : 'text';
  const Label = isClamped ? ClampedText : AppText;
  return (
    <Touchable {...touchableProps} style={styles.touchArea}>
      <View style={[styles.pill, isSelected && styles.selected, trailingIcon && styles.withIcon]}>
        <View style={styles.text}>
          <Label variant="label" color={color}>
            {text}
          </Label>
        </View>
        {trailingIcon && <Icon name={trailingIcon} color={colors[color]} size={20} />}
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    touchArea: {
      flexShrink: 1,
      minHeight: minTouchSize,
      justifyContent: 'center',
      paddingVertical: spacing.xxs,
    },
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.xl,
      backgroundColor: colors.raisedSurface,
    },
    selected: { backgroundColor: colors.primary },
    withIcon: { paddingLeft: spacing.sm, paddingRight: spacing.xxs },
    text: { flexShrink: 1 },
  });
