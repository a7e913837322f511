import type { MediaCodecPort } from '../../src/ports/mediaCodec';

export function createFakeMediaCodec(): MediaCodecPort {
  return {};
}
