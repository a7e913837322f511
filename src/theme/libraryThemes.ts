import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { darkTheme, lightTheme, type Theme } from './themes';

export function createPaperTheme(
  { isDark, colors, typography }: Theme,
  isMotionReduced: boolean,
): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const overlaySurface = isDark ? colors.raisedSurface : colors.surface;
  return {
    ...baseTheme,
    animation: { scale: isMotionReduced ? 0 : 1 },
    fonts: configureFonts({
      config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onFill,
      error: colors.danger,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.raisedSurface,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: (isDark ? lightTheme : darkTheme).colors.primary,
      backdrop: 'rgba(0, 0, 0, 0.55)',
      elevation: { ...baseTheme.colors.elevation, level2: overlaySurface, level3: overlaySurface },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.raisedSurface,
      notification: colors.danger,
    },
  };
}
