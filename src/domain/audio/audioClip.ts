import type { AudioClip } from '../../ports/microphone';

export const MAX_SAMPLE_VALUE = 32_767;
const WAV_HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

export function getDurationSeconds({ samples, sampleRateHz }: AudioClip): number {
  return samples.length / sampleRateHz;
}

/** Returns the peak in dB relative to full scale: 0 at most, and -Infinity for silence. */
export function getPeakLevelDb({ samples }: AudioClip): number {
  const peakValue = samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
  return 20 * Math.log10(Math.min(peakValue / MAX_SAMPLE_VALUE, 1));
}

/** `clips` is not empty, and its clips have the same sample rate. */
export function concatenateClips(clips: AudioClip[]): AudioClip {
  const samples = new Int16Array(clips.reduce((count, clip) => count + clip.samples.length, 0));
  let offset = 0;
  for (const clip of clips) {
    samples.set(clip.samples, offset);
    offset += clip.samples.length;
  }
  return { samples, sampleRateHz: clips[0].sampleRateHz };
}

export function encodeWav({ samples, sampleRateHz }: AudioClip): Uint8Array {
  const bytes = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const encoder = new TextEncoder();

  bytes.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Size of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, sampleRateHz, true);
  header.setUint32(28, sampleRateHz * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  // WAV is little-endian, as is every Android ABI.
  new Int16Array(bytes.buffer, WAV_HEADER_BYTES).set(samples);
  return bytes;
}
