import { encodeWav, getPeakLevelDb } from './audioClip';

function createClip(samples) {
  return { samples: Int16Array.from(samples), sampleRateHz: 8000 };
}

describe('encodeWav', () => {
  it("writes the same bytes as Python's wave module", () => {
    const wavBytes = encodeWav(createClip([0, 1000, -32_768]));

    expect(Buffer.from(wavBytes).toString('base64')).toBe(
      'UklGRioAAABXQVZFZm10IBAAAAABAAEAQB8AAIA+AAACABAAZGF0YQYAAAAAAOgDAIA=',
    );
  });
});

describe('getPeakLevelDb', () => {
  it.each([
    [[0, -32_768], 0],
    [[100, -3277], -20],
    [[0, 0], -Infinity],
  ])('measures %j as %d dB', (samples, expectedLevelDb) => {
    expect(getPeakLevelDb(createClip(samples))).toBeCloseTo(expectedLevelDb);
  });
});
