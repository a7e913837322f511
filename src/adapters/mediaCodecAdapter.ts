import type { MediaCodecPort } from '../ports/mediaCodec';

export function createMediaCodecAdapter(): MediaCodecPort {
  return {};
}
