import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

export interface IconButtonProps {
  icon: IconName;
  /** Read by TalkBack. */
  label: string;
  onPress: () => void;
  /** `filled` suits headers, and `plain` suits rows. */
  variant?: 'filled' | 'plain';
  disabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  disabled,
  isRepeatable,
}: IconButtonProps) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const isFilled = variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      isRepeatable={isRepeatable}
      style={[styles.button, isFilled && styles.filled]}
    >
      <Icon name={icon} color={isFilled ? colors.primary : colors.secondaryText} />
    </Touchable>
  );
}

const createStyles = ({ colors, radii, minTouchSize }: Theme) =>
  StyleSheet.create({
    button: {
      width: minTouchSize,
      height: minTouchSize,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.md,
    },
    filled: { backgroundColor: colors.raisedSurface },
  });
