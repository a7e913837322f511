import { createPaperTheme } from './libraryThemes';
import { createTint, darkTheme, lightTheme } from './themes';

const MIN_CONTRAST_RATIO = 4.5;

/** Returns the channels of `#RRGGBB` or `#RRGGBBAA`, each from 0 to 1. */
function parseColor(hexColor) {
  return hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);
}

/** Composites `hexColors` from the bottom layer up. The first one is opaque. */
function compositeLayers(hexColors) {
  return hexColors.map(parseColor).reduce((lower, upper) => {
    const alpha = upper[3] ?? 1;
    return lower.map((channel, index) => channel * (1 - alpha) + upper[index] * alpha);
  });
}

/** The relative luminance of WCAG 2. */
function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(textColor, backgroundLayers) {
  const luminances = [parseColor(textColor), compositeLayers(backgroundLayers)].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(theme) {
  const { colors, accents } = theme;
  const paperColors = createPaperTheme(theme, false).colors;
  const containers = {
    screen: colors.background,
    card: colors.surface,
    dialog: paperColors.elevation.level3,
  };
  const commonTextNames = ['text', 'secondaryText', 'primary'];
  const pairs = [];

  function addPairs(backgroundName, backgroundLayers, textNames) {
    pairs.push(...textNames.map((textName) => ({ textName, backgroundName, backgroundLayers })));
  }

  for (const [name, color] of Object.entries(containers)) {
    addPairs(name, [color], [...commonTextNames, 'success', 'warning', 'danger']);
    addPairs(`secondary button on a ${name}`, [color, createTint(colors.primary)], ['primary']);
    for (const [accentName, accent] of Object.entries(accents)) {
      addPairs(`${accentName} tint on a ${name}`, [color, createTint(accent)], commonTextNames);
    }
  }
  addPairs('control', [colors.raisedSurface], [...commonTextNames, 'placeholderText']);
  addPairs('text field', [colors.surface], ['placeholderText']);
  addPairs('primary fill', [colors.primary], ['onFill']);
  addPairs('success fill', [colors.success], ['onFill']);
  addPairs('danger fill', [colors.danger], ['onFill']);
  addPairs('snackbar', [paperColors.inverseSurface], ['background']);
  return pairs;
}

describe('getContrastRatio', () => {
  it('returns 21 for black on white', () => {
    expect(getContrastRatio('#000000', ['#FFFFFF'])).toBeCloseTo(21);
  });

  it('composites a translucent layer', () => {
    const expectedRatio = getContrastRatio('#000000', ['#CCCCCC']);

    expect(getContrastRatio('#000000', ['#FFFFFF', '#00000033'])).toBeCloseTo(expectedRatio);
  });
});

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_name, theme) => {
  it('has no text below a contrast of 4.5:1', () => {
    const failingPairs = listColorPairs(theme).filter(
      ({ textName, backgroundLayers }) =>
        getContrastRatio(theme.colors[textName], backgroundLayers) < MIN_CONTRAST_RATIO,
    );

    expect(failingPairs).toEqual([]);
  });
});
