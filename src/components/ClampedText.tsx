import { useWindowDimensions } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText, type AppTextProps } from './AppText';

interface Props extends Omit<AppTextProps, 'style'> {
  /** Defaults to the theme's `clampedFontScale`. */
  maxFontScale?: number;
}

/**
 * Text in an area that does not scroll. It follows the system font scale up to `maxFontScale`.
 * `maxFontSizeMultiplier` would not do, because Android does not apply it to `lineHeight`.
 */
export function ClampedText({ variant = 'body', maxFontScale, ...textProps }: Props) {
  const { typography, clampedFontScale } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, maxFontScale ?? clampedFontScale);
  const { fontSize, lineHeight } = typography[variant];
  return (
    <AppText
      {...textProps}
      variant={variant}
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    />
  );
}
