import { useEffect, useImperativeHandle, useState } from 'react';

import { startInterval } from './startInterval';
import type { MediaPreviewPort, VideoPlayerProps } from '../../src/ports/mediaPreview';

const DURATION_MS = 42_000;
const STATUS_INTERVAL_MS = 1000;

/** Draws nothing, and advances its position as a looping video would. */
function VideoPlayer({ ref, onStatusChange }: VideoPlayerProps) {
  const [isPlaying, setIsPlaying] = useState(true);
  const [positionMs, setPositionMs] = useState(0);

  useImperativeHandle(ref, () => ({
    play: () => setIsPlaying(true),
    pause: () => setIsPlaying(false),
    seekTo: setPositionMs,
  }));
  useEffect(() => {
    if (isPlaying) {
      return startInterval(STATUS_INTERVAL_MS, () =>
        setPositionMs((previousMs) => (previousMs + STATUS_INTERVAL_MS) % DURATION_MS),
      );
    }
  }, [isPlaying]);
  useEffect(() => {
    onStatusChange({ isPlaying, positionMs, durationMs: DURATION_MS });
  }, [isPlaying, positionMs, onStatusChange]);
  return null;
}

export function createFakeMediaPreview(): MediaPreviewPort {
  return { MediaImage: () => null, VideoPlayer };
}
