import type { SpeakerPort } from '../../src/ports/speaker';

export function createFakeSpeaker(): SpeakerPort {
  return {};
}
