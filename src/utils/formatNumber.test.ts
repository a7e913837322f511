import { formatBytes } from './formatNumber';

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
