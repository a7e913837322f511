import { getSoundPattern } from './speakerPatterns';
import { synthesizePattern } from '../../domain/audio/synthesis';

function sliceSamples({ samples, sampleRateHz }, startSeconds, endSeconds) {
  return samples.subarray(startSeconds * sampleRateHz, endSeconds * sampleRateHz);
}

/** Returns the frequency of each cycle, from interpolated rising zero crossings. */
function measureFrequenciesHz(samples, sampleRateHz) {
  const crossings = [];
  samples.forEach((sample, index) => {
    const nextSample = samples[index + 1];
    if (sample < 0 && nextSample >= 0) {
      crossings.push(index + sample / (sample - nextSample));
    }
  });
  return crossings.slice(1).map((crossing, index) => sampleRateHz / (crossing - crossings[index]));
}

function measurePeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0) / 32_767;
}

describe.each([
  { patternId: 'sweep', customHz: 440, expectedMinHz: 150, expectedMaxHz: 180 },
  { patternId: 'pulse', customHz: 440, expectedMinHz: 165, expectedMaxHz: 165 },
  { patternId: 'tone', customHz: 440, expectedMinHz: 300, expectedMaxHz: 300 },
  { patternId: 'custom', customHz: 100, expectedMinHz: 100, expectedMaxHz: 100 },
  { patternId: 'custom', customHz: 437, expectedMinHz: 437, expectedMaxHz: 437 },
  { patternId: 'custom', customHz: 1000, expectedMinHz: 1000, expectedMaxHz: 1000 },
])(
  'pattern $patternId up to $expectedMaxHz Hz',
  ({ patternId, customHz, expectedMinHz, expectedMaxHz }) => {
    const clip = synthesizePattern(getSoundPattern(patternId, customHz), 15);

    it('has its frequency range', () => {
      const frequenciesHz = measureFrequenciesHz(sliceSamples(clip, 7.03, 7.57), clip.sampleRateHz);

      expect(Math.min(...frequenciesHz)).toBeCloseTo(expectedMinHz, 0);
      expect(Math.max(...frequenciesHz)).toBeCloseTo(expectedMaxHz, 0);
    });

    it('peaks at 90% of full scale', () => {
      expect(measurePeak(clip.samples)).toBeCloseTo(0.9, 2);
    });

    it('has no step between samples that is steeper than its sine', () => {
      const steps = clip.samples.subarray(1).map((sample, index) => sample - clip.samples[index]);
      const maxSineStep = (0.9 * 2 * Math.PI * expectedMaxHz) / clip.sampleRateHz;

      expect(measurePeak(steps)).toBeLessThan(maxSineStep * 1.01);
    });

    it('fades in and out', () => {
      expect(measurePeak(sliceSamples(clip, 0, 0.003))).toBeLessThan(0.03);
      expect(measurePeak(sliceSamples(clip, 14.997, 15))).toBeLessThan(0.03);
    });
  },
);

describe('pattern pulse', () => {
  it('is silent between its pulses', () => {
    const clip = synthesizePattern(getSoundPattern('pulse', 440), 15);

    expect(measurePeak(sliceSamples(clip, 7.6, 8))).toBe(0);
  });
});
