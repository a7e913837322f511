import { setFormatLocale } from './formatLocale';
import { formatBytes, formatDecimal, formatInteger, formatPercent } from './formatNumber';

describe('formatBytes', () => {
  it.each([
    [0, '0\u00A0B'],
    [999, '999\u00A0B'],
    [1000, '1\u00A0KB'],
    [999_600, '1\u00A0MB'],
    [5_242_880, '5.2\u00A0MB'],
    [58_960_000, '59\u00A0MB'],
    [119_040_000_000, '119\u00A0GB'],
  ])('formats %i bytes in decimal units as %s', (sizeBytes, expectedText) => {
    expect(formatBytes(sizeBytes)).toBe(expectedText);
  });
});

describe('number formatters', () => {
  it.each([
    ['pt-BR', '5,2\u00A0MB', () => formatBytes(5_242_880)],
    ['hi-IN', '2,00,000', () => formatInteger(200_000)],
    ['id-ID', '31,0', () => formatDecimal(31, 1)],
    ['en-GB', '93%', () => formatPercent(0.926)],
    ['es-ES', '93\u00a0%', () => formatPercent(0.926)],
  ])('formats a number in %s as %s', (languageTag, expectedText, formatValue) => {
    setFormatLocale({ languageTag, uses24HourClock: true });

    expect(formatValue()).toBe(expectedText);
  });
});
