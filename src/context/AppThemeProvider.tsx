import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { ThemeProvider } from 'styled-components/native';

import { useAppSelector } from '../store/hooks';
import { createPaperTheme } from '../theme/libraryThemes';
import { darkTheme, lightTheme } from '../theme/themes';

export function AppThemeProvider({ children }: PropsWithChildren) {
  const themeSetting = useAppSelector((state) => state.settings.theme);
  const systemScheme = useColorScheme();
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;

  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <PaperProvider theme={createPaperTheme(theme)}>{children}</PaperProvider>
    </ThemeProvider>
  );
}
