import { createCodedError } from './codedError';
import type { MediaCodecPort } from '../../src/ports/mediaCodec';

async function rejectPath(path: string): Promise<never> {
  throw createCodedError('EIO', path);
}

/** Encodes nothing, and reports every video as one minute of 1080p. See also nodeMedia.ts. */
export function createFakeMediaCodec(): MediaCodecPort {
  return {
    encodeImage: rejectPath,
    encodeVideo: rejectPath,
    decodeImage: rejectPath,
    probeVideo: async () => ({ width: 1920, height: 1080, durationMs: 60_000 }),
  };
}
