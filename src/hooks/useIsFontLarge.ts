import { useWindowDimensions } from 'react-native';

/** Above this font scale, two texts no longer fit side by side on a 360 dp screen. */
const TWO_COLUMN_MAX_FONT_SCALE = 1.15;

export function useIsFontLarge(): boolean {
  return useWindowDimensions().fontScale > TWO_COLUMN_MAX_FONT_SCALE;
}
