import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

interface Props extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A `Pressable` that dims while it is pressed or disabled. Its default role is `button`. */
export function Touchable({ style, ...pressableProps }: Props) {
  const { pressedOpacity, disabledOpacity } = useTheme();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        pressableProps.disabled && { opacity: disabledOpacity },
        style,
        pressed && { opacity: pressedOpacity },
      ]}
    />
  );
}
