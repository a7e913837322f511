import { estimateVideoBytes } from './estimateSize';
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
