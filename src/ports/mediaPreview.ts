import type { ComponentType, Ref } from 'react';

export interface MediaImageProps {
  path: string;
  contentFit: 'cover' | 'contain';
  /** Decodes every pixel, for zooming. Otherwise the image is decoded at the size of its view. */
  isFullResolution?: boolean;
  onError?: () => void;
}

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
  /** 0 until the video has loaded. */
  durationMs: number;
}

export interface VideoPlayerHandle {
  play(): void;
  pause(): void;
  seekTo(positionMs: number): void;
}

export interface VideoPlayerProps {
  ref: Ref<VideoPlayerHandle>;
  path: string;
  onStatusChange: (status: PlaybackStatus) => void;
  onError: () => void;
}

export interface MediaPreviewPort {
  /** Fills its parent with a photo or a video frame. Draws nothing if `path` does not decode. */
  MediaImage: ComponentType<MediaImageProps>;
  /** Fills its parent with a video, without controls. It plays in a loop from mount to unmount. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
