import type { MediaCodecPort } from '../../src/ports/mediaCodec';

/** Reports every video as one minute of 1080p. */
export function createFakeMediaCodec(): MediaCodecPort {
  return { probeVideo: async () => ({ width: 1920, height: 1080, durationMs: 60_000 }) };
}
