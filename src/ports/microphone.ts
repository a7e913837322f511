export type MicrophonePort = object;
