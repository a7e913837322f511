import type { MicrophonePort } from '../ports/microphone';

export function createMicrophoneAdapter(): MicrophonePort {
  return {};
}
