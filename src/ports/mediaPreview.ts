import type { ComponentType } from 'react';

export interface MediaImageProps {
  path: string;
  contentFit: 'cover' | 'contain';
}

export interface MediaPreviewPort {
  /** Fills its parent with a photo or a video frame. Draws nothing if `path` does not decode. */
  MediaImage: ComponentType<MediaImageProps>;
}
