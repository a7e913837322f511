import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { ClampedText } from './ClampedText';
import { Touchable } from './Touchable';
import { useThemedStyles } from '../hooks/useThemedStyles';
import { createTint, type Theme } from '../theme/themes';
import { NO_BREAK_SPACE } from '../utils/formatNumber';

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

export interface PillButtonProps extends ButtonAction {
  /** Follows the label in a lighter weight, for example a count. */
  detail?: string;
  variant?: 'primary' | 'danger' | 'secondary' | 'text' | 'dangerText';
  disabled?: boolean;
  isRepeatable?: boolean;
  /** Limits the font scale of `label`, for a button that shares a fixed row with text. */
  isClamped?: boolean;
  style?: StyleProp<ViewStyle>;
}

const TEXT_COLORS = {
  primary: 'onFill',
  danger: 'onFill',
  secondary: 'primary',
  text: 'primary',
  dangerText: 'danger',
} as const;

export function PillButton({
  label,
  detail,
  onPress,
  variant = 'primary',
  disabled,
  isRepeatable,
  isClamped,
  style,
}: PillButtonProps) {
  const styles = useThemedStyles(createStyles);

  const textColor = disabled ? 'placeholderText' : TEXT_COLORS[variant];
  const Label = isClamped ? ClampedText : AppText;
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled}
      isRepeatable={isRepeatable}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
    >
      <Label variant="bodyStrong" color={textColor} align="center">
        {label}
        {detail ? <AppText color={textColor}>{`${NO_BREAK_SPACE}· ${detail}`}</AppText> : null}
      </Label>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    button: {
      maxWidth: '100%',
      minHeight: 52,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
      borderRadius: radii.xl,
    },
    primary: { backgroundColor: colors.primary },
    danger: { backgroundColor: colors.danger },
    secondary: { backgroundColor: createTint(colors.primary) },
    text: { minHeight: minTouchSize, paddingHorizontal: spacing.sm },
    dangerText: { minHeight: minTouchSize, paddingHorizontal: spacing.sm },
    // Not dimmed, because the label of a disabled button can be an instruction.
    disabled: { opacity: 1, backgroundColor: colors.raisedSurface },
  });
