import { t } from '@lingui/core/macro';
import Slider from '@react-native-community/slider';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useServices } from '../../../context/ServicesContext';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import { formatDuration } from '../../../i18n/formatText';
import type {
  PlaybackStatus,
  VideoPlayerHandle,
  VideoPlayerProps,
} from '../../../ports/mediaPreview';
import type { Theme } from '../../../theme/themes';
import { ClampedText } from '../../ClampedText';
import { IconButton } from '../../IconButton';
import { PillButton } from '../../PillButton';

type Playback = 'stopped' | 'failed' | PlaybackStatus;

interface Props {
  playback: Playback;
  onPlay: () => void;
  onPause: () => void;
  onSeek: (positionMs: number) => void;
}

/**
 * Connects `VideoControls` to a player. `playerProps` is null until the user presses Play, and again
 * when `path` changes. Playback pauses in the background and does not resume by itself.
 */
export function usePlayback(path: string): {
  playerProps: VideoPlayerProps | null;
  controlsProps: Props;
} {
  const { lifecycle } = useServices();
  const playerRef = useRef<VideoPlayerHandle>(null);
  const [playback, setPlayback] = useState<Playback>('stopped');
  const [playbackPath, setPlaybackPath] = useState(path);
  if (playbackPath !== path) {
    setPlaybackPath(path);
    setPlayback('stopped');
  }

  useEffect(
    () =>
      lifecycle.addForegroundListener((isForeground) => {
        if (!isForeground) {
          playerRef.current?.pause();
        }
      }),
    [lifecycle],
  );

  const hasPlayer = typeof playback === 'object';
  return {
    playerProps: hasPlayer
      ? { ref: playerRef, path, onStatusChange: setPlayback, onError: () => setPlayback('failed') }
      : null,
    controlsProps: {
      playback,
      onPlay: () =>
        hasPlayer
          ? playerRef.current?.play()
          : setPlayback({ isPlaying: true, positionMs: 0, durationMs: 0 }),
      onPause: () => playerRef.current?.pause(),
      onSeek: (positionMs) => playerRef.current?.seekTo(positionMs),
    },
  };
}

export function VideoControls({ playback, onPlay, onPause, onSeek }: Props) {
  const styles = useThemedStyles(createStyles);
  const { accents, colors } = useTheme();

  if (playback === 'stopped') {
    return <PillButton label={t`Play video`} onPress={onPlay} style={styles.playButton} />;
  }
  if (playback === 'failed') {
    return (
      <View role="alert" style={[styles.bar, styles.failure]}>
        <ClampedText variant="detail">
          {t`Sparebyte can't play this video. Open it to try another app.`}
        </ClampedText>
      </View>
    );
  }
  const { isPlaying, positionMs, durationMs } = playback;
  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? t`Pause video` : t`Play video`}
        variant="plain"
        isRepeatable
        onPress={isPlaying ? onPause : onPlay}
      />
      <Slider
        value={durationMs > 0 ? positionMs / durationMs : 0}
        onSlidingComplete={(fraction) => onSeek(fraction * durationMs)}
        accessibilityLabel={t`Position in the video`}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={accents.gray}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <ClampedText variant="caption">{formatDuration(durationMs)}</ClampedText>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    playButton: { alignSelf: 'center', marginBottom: spacing.xs },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      marginHorizontal: spacing.sm,
      marginBottom: spacing.xs,
      paddingRight: spacing.md,
      borderRadius: radii.xl,
      backgroundColor: colors.surface,
    },
    failure: { padding: spacing.md },
    slider: { flex: 1, height: minTouchSize },
  });
