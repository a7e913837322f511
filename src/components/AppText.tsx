import { Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { ColorName, Theme } from '../theme/themes';

export interface AppTextProps extends TextProps {
  variant?: keyof Theme['typography'];
  color?: ColorName;
  'aria-live'?: 'polite';
  align?: 'auto' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps) {
  const { typography, colors } = useTheme();
  return (
    <Text
      {...textProps}
      // Unlike `View`, `Text` ignores `aria-live` on Android.
      accessibilityLiveRegion={liveRegion}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
