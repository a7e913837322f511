import type { MicrophonePort } from '../../src/ports/microphone';

export function createFakeMicrophone(): MicrophonePort {
  return {};
}
