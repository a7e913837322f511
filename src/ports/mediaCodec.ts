/** In pixels. */
export interface Dimensions {
  width: number;
  height: number;
}

export interface VideoProperties extends Dimensions {
  durationMs: number;
}

export interface MediaCodecPort {
  /** Rejects unless Android can open `path` as a video. The dimensions ignore its rotation. */
  probeVideo(path: string): Promise<VideoProperties>;
}
