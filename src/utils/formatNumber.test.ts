import { setFormatLocale } from './formatLocale';
import { formatBytes, formatDecimal, formatInteger, formatPercent } from './formatNumber';

describe('formatBytes', () => {
  it.each([
    [0, '0 B'],
    [999, '999 B'],
    [1000, '1 KB'],
    [999_600, '1 MB'],
    [5_242_880, '5.2 MB'],
    [58_960_000, '59 MB'],
    [119_040_000_000, '119 GB'],
  ])('formats %i bytes in decimal units as %s', (sizeBytes, expectedText) => {
    expect(formatBytes(sizeBytes)).toBe(expectedText);
  });
});

describe('number formatters', () => {
  it.each([
    ['pt-BR', '5,2 MB', () => formatBytes(5_242_880)],
    ['hi-IN', '2,00,000', () => formatInteger(200_000)],
    ['id-ID', '31,0', () => formatDecimal(31, 1)],
    ['en-GB', '93%', () => formatPercent(0.926)],
    ['es-ES', '93\u00a0%', () => formatPercent(0.926)],
  ])('formats a number in %s as %s', (languageTag, expectedText, formatValue) => {
    setFormatLocale({ languageTag, uses24HourClock: true });

    expect(formatValue()).toBe(expectedText);
  });
});
