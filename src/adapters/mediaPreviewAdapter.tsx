import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';

import type { MediaImageProps, MediaPreviewPort, VideoPlayerProps } from '../ports/mediaPreview';
import { toFileUri } from '../utils/fileUri';

const STATUS_INTERVAL_SECONDS = 0.25;
/** Drawing a bitmap of over 100 MiB, or 26 megapixels, crashes the app. This allows 64 MiB. */
const ZOOMED_DECODE_BOUNDS = { width: 4096, height: 4096 };

function MediaImage({ file, contentFit, isZoomed = false, onError }: MediaImageProps) {
  // expo-image caches a local file by its URI alone. Android ignores the query when it opens one.
  const uri = `${toFileUri(file.path)}?version=${file.sizeBytes}-${file.modifiedMs}`;
  return (
    <Image
      source={isZoomed ? { uri, ...ZOOMED_DECODE_BOUNDS } : { uri }}
      recyclingKey={uri}
      contentFit={contentFit}
      // A disk cache would take space and keep the picture of a deleted photo. One zoomed image
      // would evict every thumbnail from the memory cache.
      cachePolicy={isZoomed ? 'none' : 'memory'}
      autoplay={false}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function VideoPlayer({ ref, path, onStatusChange, onError }: VideoPlayerProps) {
  const player = useVideoPlayer(toFileUri(path), (newPlayer) => {
    newPlayer.loop = true;
    newPlayer.timeUpdateEventInterval = STATUS_INTERVAL_SECONDS;
    newPlayer.play();
  });

  function reportStatus(): void {
    onStatusChange({
      isPlaying: player.playing,
      positionMs: player.currentTime * 1000,
      // ExoPlayer reports an unknown duration as a negative number.
      durationMs: Math.max(0, player.duration) * 1000,
    });
  }

  useEventListener(player, 'timeUpdate', reportStatus);
  useEventListener(player, 'playingChange', reportStatus);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') {
      onError();
    }
  });
  useImperativeHandle(ref, () => ({
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (positionMs) => player.seekBy(positionMs / 1000 - player.currentTime),
  }));

  return (
    <VideoView
      player={player}
      nativeControls={false}
      // A SurfaceView would not be clipped or scaled with its page during a swipe or zoom.
      surfaceType="textureView"
      style={StyleSheet.absoluteFill}
    />
  );
}

export function createMediaPreviewAdapter(): MediaPreviewPort {
  return { MediaImage, VideoPlayer };
}
