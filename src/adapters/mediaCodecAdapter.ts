import { getVideoMetaData } from 'react-native-compressor';

import type { MediaCodecPort } from '../ports/mediaCodec';
import { toFileUri } from '../utils/fileUri';

export function createMediaCodecAdapter(): MediaCodecPort {
  return {
    async probeVideo(path) {
      const { width, height, duration } = await getVideoMetaData(toFileUri(path));
      return { width, height, durationMs: duration * 1000 };
    },
  };
}
