import type { SpeakerPort } from '../ports/speaker';

export function createSpeakerAdapter(): SpeakerPort {
  return {};
}
