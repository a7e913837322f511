import { getDurationSeconds } from './audioClip';
import { synthesizePattern } from './synthesis';

describe('synthesizePattern', () => {
  it.each([15, 30, 60])('lasts %i seconds', (durationSeconds) => {
    const clip = synthesizePattern({ shape: 'sweep', frequencyHz: 165 }, durationSeconds);

    expect(getDurationSeconds(clip)).toBe(durationSeconds);
  });

  it.each([99, 1001, 165.5, NaN])('rejects frequencyHz %p', (frequencyHz) => {
    expect(() => synthesizePattern({ shape: 'tone', frequencyHz }, 15)).toThrow(
      `frequencyHz must be an integer between 100 and 1000, got ${frequencyHz}`,
    );
  });
});
