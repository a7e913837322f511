/** In pixels. */
export interface Dimensions {
  width: number;
  height: number;
}

export interface VideoProperties extends Dimensions {
  durationMs: number;
}

export interface ImageEncodingOptions {
  maxLongEdge: number;
  /** From 0 to 100. */
  quality: number;
  format: 'jpeg' | 'webp';
}

export interface VideoEncodingOptions {
  maxLongEdge: number;
  /** Of the video track, in bits per second. */
  bitrate: number;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Each encoder resolves to the path of a temporary file, and never scales up. */
export interface MediaCodecPort {
  /** The output has upright pixels and no metadata. */
  encodeImage(sourcePath: string, options: ImageEncodingOptions): Promise<string>;
  /**
   * Writes an MP4 file, which can lack a track or be unplayable. It can also resolve to
   * `sourcePath`. Only one call may run at a time. Rejects when `signal` is aborted.
   */
  encodeVideo(sourcePath: string, options: VideoEncodingOptions): Promise<string>;
  /** Decodes all pixels of `path`, so it suits only an encoder's output. */
  decodeImage(path: string): Promise<Dimensions>;
  /** Rejects unless Android can open `path` as a video. The dimensions ignore its rotation. */
  probeVideo(path: string): Promise<VideoProperties>;
}
