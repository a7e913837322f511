// eslint-disable-next-line no-restricted-imports -- This component is the permitted wrapper.
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useDoubleTapGuard } from '../context/DoubleTapGuardContext';

interface Props extends Omit<PressableProps, 'style'> {
  isDimmedOnPress?: boolean;
  /** Accepts rapid taps, as a checkbox does by default. Only for an action that one tap reverses. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/**
 * A `Pressable` that ignores the second tap of a double tap, and dims while it is pressed or
 * disabled. Its default role is `button`.
 */
export function Touchable({
  role = 'button',
  onPress,
  isDimmedOnPress = true,
  isRepeatable = role === 'checkbox',
  style,
  ...pressableProps
}: Props) {
  const { pressedOpacity, disabledOpacity } = useTheme();
  const guardPress = useDoubleTapGuard();
  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={onPress && guardPress(onPress, { isRepeatable })}
      style={({ pressed }) => [
        pressableProps.disabled && { opacity: disabledOpacity },
        style,
        pressed && isDimmedOnPress && { opacity: pressedOpacity },
      ]}
    />
  );
}
