import { AudioModule } from 'expo-audio';

import type { MicrophonePort } from '../ports/microphone';
import { createErrorHandler } from '../utils/errors';

/** The one configuration that Android guarantees on every phone. */
const STREAM_OPTIONS = { sampleRate: 44_100, channels: 1, encoding: 'int16' };

export function createMicrophoneAdapter(): MicrophonePort {
  return {
    record({ onChunk, onError }) {
      // eslint-disable-next-line import/namespace -- AudioModule is an object, not a namespace
      const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
      const subscription = stream.addListener('audioStreamBuffer', ({ data, sampleRate }) =>
        onChunk({ samples: new Int16Array(data), sampleRateHz: sampleRate }),
      );
      const startSettled = stream.start().catch(onError);

      return () => {
        subscription.remove();
        // `stop` has no effect on a stream that is still starting.
        startSettled
          .then(() => {
            stream.stop();
            stream.release();
          })
          .catch(createErrorHandler('stopRecording'));
      };
    },
  };
}
