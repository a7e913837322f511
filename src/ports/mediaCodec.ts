export type MediaCodecPort = object;
