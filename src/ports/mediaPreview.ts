import type { ComponentType, Ref } from 'react';

import type { StorageEntry } from './fileSystem';

export interface MediaImageProps {
  /** The size and time tell the file from an earlier one at the same path. */
  file: Pick<StorageEntry, 'path' | 'sizeBytes' | 'modifiedMs'>;
  contentFit: 'cover' | 'contain';
  /** Decodes more pixels than the view has, up to a size that Android can draw. */
  isZoomed?: boolean;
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
