import { startInterval } from './startInterval';
import type { MicrophonePort } from '../../src/ports/microphone';

interface FakeMicrophone extends MicrophonePort {
  isRecording: boolean;
  /** The value of every sample. Android delivers 0 while its microphone switch is off. */
  sampleValue: number;
}

export function createFakeMicrophone(): FakeMicrophone {
  const microphone: FakeMicrophone = {
    isRecording: false,
    sampleValue: 8192,
    record({ onChunk }) {
      microphone.isRecording = true;
      const stopInterval = startInterval(100, () =>
        onChunk({ samples: new Int16Array(800).fill(microphone.sampleValue), sampleRateHz: 8000 }),
      );
      return () => {
        microphone.isRecording = false;
        stopInterval();
      };
    },
  };
  return microphone;
}
