const sharedTokens = {
  spacing: { xxs: 4, xs: 8, sm: 12, md: 16, lg: 20, xl: 25, xxl: 30 },
  radii: { sm: 10, md: 15, lg: 20, xl: 30 },
  minTouchSize: 48,
  /** The largest font scale for text in an area that cannot grow or scroll. */
  clampedFontScale: 1.3,
  pressedOpacity: 0.6,
  disabledOpacity: 0.4,
  // Android names a bundled font after its file, so each weight is its own family.
  typography: {
    display: { fontFamily: 'Inter_700Bold', fontSize: 32, lineHeight: 40 },
    headline: { fontFamily: 'Inter_700Bold', fontSize: 24, lineHeight: 32 },
    title: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26 },
    heading: { fontFamily: 'Inter_600SemiBold', fontSize: 18, lineHeight: 24 },
    bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
    body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 24 },
    label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
    detail: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
    caption: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 16 },
  },
};

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  cardShadow: '0px 8px 24px rgba(23, 37, 84, 0.07)',
  colors: {
    background: '#F5F7FA',
    surface: '#FFFFFF',
    raisedSurface: '#E8EAED',
    text: '#171717',
    secondaryText: '#525252',
    placeholderText: '#666666',
    primary: '#0056CC',
    success: '#047857',
    warning: '#C2410C',
    danger: '#D42020',
    /** Text and icons on a `primary`, `success` or `danger` fill. */
    onFill: '#FFFFFF',
  },
  /** For icons and charts only: the light values are below 4.5:1 on white. */
  accents: {
    blue: '#007AFF',
    green: '#10B981',
    orange: '#F97316',
    red: '#EF4444',
    purple: '#8B5CF6',
    pink: '#EC4899',
    teal: '#0891B2',
    amber: '#CA8A04',
    gray: '#8E8E93',
  },
};

export type Theme = typeof lightTheme;
export type ColorName = keyof Theme['colors'];
export type AccentName = keyof Theme['accents'];

export const darkTheme: Theme = {
  ...sharedTokens,
  isDark: true,
  cardShadow: '0px 8px 24px rgba(0, 0, 0, 0.35)',
  colors: {
    background: '#171717',
    surface: '#1C1C1E',
    raisedSurface: '#2C2C2E',
    text: '#F5F5F5',
    secondaryText: '#D4D4D4',
    placeholderText: '#A3A3A3',
    primary: '#5AC8FA',
    success: '#34D399',
    warning: '#FB923C',
    danger: '#FCA5A5',
    onFill: '#171717',
  },
  accents: {
    blue: '#5AC8FA',
    green: '#34D399',
    orange: '#FB923C',
    red: '#FCA5A5',
    purple: '#A78BFA',
    pink: '#F472B6',
    teal: '#14B8C4',
    amber: '#FACC15',
    gray: '#98989D',
  },
};

/** Returns the six-digit `hexColor` at 13% opacity. */
export function createTint(hexColor: string): string {
  return `${hexColor}21`;
}
