import { estimateOutputBytes, estimateVideoBytes } from './estimateSize';
import { MB } from '../../utils/units';

describe('estimateVideoBytes', () => {
  const video = { width: 1920, height: 1080, durationMs: 60_000 };

  it('gives about 20 MB a minute at the medium preset', () => {
    expect(estimateVideoBytes({ ...video, sizeBytes: 130 * MB }, 'medium') / MB).toBeCloseTo(20, 0);
  });

  it('never exceeds the source size', () => {
    expect(estimateVideoBytes({ ...video, sizeBytes: 5 * MB }, 'medium')).toBe(5 * MB);
  });
});

describe('estimateOutputBytes', () => {
  const photo = { kind: 'image', width: 4000, height: 3000, entry: { sizeBytes: 5 * MB } };

  it('gives about a tenth for a 12-megapixel photo of quality 95 at the medium preset', () => {
    expect(estimateOutputBytes({ ...photo, quantizerStep: 5.8 }, 'medium') / MB).toBeCloseTo(
      0.5,
      1,
    );
  });

  it('gives the source size for a photo that is coarser than the preset', () => {
    expect(estimateOutputBytes({ ...photo, quantizerStep: 120 }, 'low')).toBe(5 * MB);
  });
});
