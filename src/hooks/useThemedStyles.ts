import { useMemo } from 'react';
import { useTheme } from 'styled-components/native';

import type { Theme } from '../theme/themes';

/** Runs a component's `StyleSheet` factory for the current theme. */
export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
