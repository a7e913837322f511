import { concatenateClips, MAX_SAMPLE_VALUE } from './audioClip';
import type { AudioClip } from '../../ports/microphone';

export const MIN_FREQUENCY_HZ = 100;
export const MAX_FREQUENCY_HZ = 1000;
const SWEEP_DEVIATION_HZ = 15;
export const CHIME_FREQUENCIES_HZ = [523, 659, 784];

/** Eight samples per cycle at `MAX_FREQUENCY_HZ`, and under 1 MB for a minute. */
const SAMPLE_RATE_HZ = 8000;
/** Leaves headroom, so that the system's resampler does not clip. */
const PEAK_SAMPLE_VALUE = 0.9 * MAX_SAMPLE_VALUE;
const FADE_SAMPLE_COUNT = 0.03 * SAMPLE_RATE_HZ;
const PULSE_SAMPLE_COUNT = 0.6 * SAMPLE_RATE_HZ;

export interface SoundPattern {
  shape: 'sweep' | 'pulse' | 'tone';
  frequencyHz: number;
}

/** Fades both ends of `samples` in place, because an abrupt start or end is an audible click. */
function applyFades(samples: Int16Array): void {
  for (let index = 0; index < FADE_SAMPLE_COUNT; index += 1) {
    const gain = (1 - Math.cos((Math.PI * index) / FADE_SAMPLE_COUNT)) / 2;
    samples[index] *= gain;
    samples[samples.length - 1 - index] *= gain;
  }
}

/** An integer `frequencyHz` gives a whole number of cycles, so the second repeats seamlessly. */
function synthesizeOneSecond({ shape, frequencyHz }: SoundPattern): AudioClip {
  const deviationHz = shape === 'sweep' ? SWEEP_DEVIATION_HZ : 0;
  const samples = new Int16Array(SAMPLE_RATE_HZ).map((_, index) => {
    const angle = (2 * Math.PI * index) / SAMPLE_RATE_HZ;
    // The frequency is the derivative of the phase: frequencyHz + deviationHz * cos(angle).
    return PEAK_SAMPLE_VALUE * Math.sin(frequencyHz * angle + deviationHz * Math.sin(angle));
  });
  if (shape === 'pulse') {
    applyFades(samples.subarray(0, PULSE_SAMPLE_COUNT));
    samples.fill(0, PULSE_SAMPLE_COUNT);
  }
  return { samples, sampleRateHz: SAMPLE_RATE_HZ };
}

/** Computes one second and copies it, so a long duration does not block the JavaScript thread. */
export function synthesizePattern(pattern: SoundPattern, durationSeconds: number): AudioClip {
  const { frequencyHz } = pattern;
  const isInRange = frequencyHz >= MIN_FREQUENCY_HZ && frequencyHz <= MAX_FREQUENCY_HZ;
  if (!isInRange || !Number.isInteger(frequencyHz)) {
    throw new RangeError(
      `frequencyHz must be an integer between ${MIN_FREQUENCY_HZ} and ${MAX_FREQUENCY_HZ}, got ${frequencyHz}`,
    );
  }
  const clip = concatenateClips(Array(durationSeconds).fill(synthesizeOneSecond(pattern)));
  applyFades(clip.samples);
  return clip;
}

/** Three rising notes, one a second. */
export function synthesizeChime(): AudioClip {
  return concatenateClips(
    CHIME_FREQUENCIES_HZ.map((frequencyHz) => synthesizeOneSecond({ shape: 'pulse', frequencyHz })),
  );
}
