export type SpeakerPort = object;
