import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeProvider } from 'styled-components/native';

import { useAppSelector } from '../store/hooks';
import { createPaperTheme } from '../theme/libraryThemes';
import { darkTheme, lightTheme } from '../theme/themes';

export function AppThemeProvider({ children }: PropsWithChildren) {
  const themeSetting = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  const barStyle = theme.isDark ? 'light' : 'dark';
  const paperTheme = createPaperTheme(theme, useReducedMotion());
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={barStyle} />
      <NavigationBar style={barStyle} />
      {/* `PaperProvider` would overwrite the theme's animation scale. */}
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeProvider>
  );
}
