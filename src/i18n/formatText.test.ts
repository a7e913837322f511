import { formatDuration, formatList } from './formatText';

describe('formatDuration', () => {
  it.each([
    [0, '0 s'],
    [45_000, '45 s'],
    [59_600, '1 min'],
    [185_000, '3 min 5 s'],
    [3_620_000, '1 h'],
    [3_900_000, '1 h 5 min'],
  ])('formats %i ms as %s', (durationMs, expectedText) => {
    expect(formatDuration(durationMs)).toBe(expectedText);
  });
});

describe('formatList', () => {
  it.each([
    [[], ''],
    [['12 photos'], '12 photos'],
    [['12 photos', '1 video', '3 documents'], '12 photos, 1 video, 3 documents'],
  ])('formats %j as "%s"', (items, expectedText) => {
    expect(formatList(items)).toBe(expectedText);
  });
});
