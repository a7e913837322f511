import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { maximizeVolume, type VolumeProblem } from '../../domain/audio/mediaVolume';
import {
  findAudioConflict,
  type PlaybackEndReason,
  playThroughSpeaker,
} from '../../domain/audio/speakerPlayback';
import { type SoundPattern, synthesizePattern } from '../../domain/audio/synthesis';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showMessage } from '../../store/messageSlice';
import { reportError } from '../../utils/errors';

export type PlaybackNotice = PlaybackEndReason | 'muted' | 'failed';

type PlaybackState =
  { status: 'idle'; notice?: PlaybackNotice } | { status: 'playing'; elapsedSeconds: number };

/** These go to the snackbar, because the volume can be restored after the screen has closed. */
const VOLUME_MESSAGES: Record<VolumeProblem, MessageDescriptor> = {
  volumeRefused: msg`Android didn't allow maximum volume. Turn off Do Not Disturb, or use the volume keys.`,
  volumeNotRestored: msg`Android didn't allow your volume to be restored. Use the volume keys.`,
};

export function usePatternPlayback(pattern: SoundPattern, durationSeconds: number) {
  const { keyValueStorage, lifecycle, speaker } = useServices();
  const dispatch = useAppDispatch();
  const hasConsent = useAppSelector((state) => state.settings.speakerMaxVolumeConsent);
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<PlaybackState>({ status: 'idle' });

  const stopInBackground = useEffectEvent((isForeground: boolean) => {
    if (!isForeground) {
      abortTask();
    }
  });
  useEffect(
    () => lifecycle.addForegroundListener((isForeground) => stopInBackground(isForeground)),
    [lifecycle],
  );

  const hasOutputWarning = state.status === 'idle' && state.notice === 'externalOutput';
  useEffect(() => {
    if (!hasOutputWarning) {
      return;
    }
    return speaker.addOutputListener(() => {
      if (!speaker.isExternalOutputConnected()) {
        setState({ status: 'idle' });
      }
    });
  }, [hasOutputWarning, speaker]);

  async function playAtCurrentVolume(signal: AbortSignal): Promise<PlaybackNotice> {
    if (speaker.getMediaVolume().index === 0) {
      return 'muted';
    }
    const clip = synthesizePattern(pattern, durationSeconds);
    const allowScreenSleep = lifecycle.keepScreenAwake();
    setState({ status: 'playing', elapsedSeconds: 0 });
    return playThroughSpeaker(speaker, clip, {
      signal,
      onProgress: (elapsedSeconds) => setState({ status: 'playing', elapsedSeconds }),
    }).finally(allowScreenSleep);
  }

  async function playPattern(signal: AbortSignal): Promise<PlaybackNotice> {
    // Checked before the volume changes, so that headphones are never set to their maximum.
    const conflict = findAudioConflict(speaker);
    if (conflict) {
      return conflict;
    }
    if (!hasConsent) {
      return playAtCurrentVolume(signal);
    }
    const restoreVolume = maximizeVolume({ keyValueStorage, speaker }, (problem) =>
      dispatch(showMessage(t(VOLUME_MESSAGES[problem]))),
    );
    return playAtCurrentVolume(signal).finally(restoreVolume);
  }

  function startPlayback(): Promise<void> {
    return runTask(async (signal) => {
      const notice = await playPattern(signal).catch((error) => {
        reportError('playPattern', error);
        return signal.aborted ? undefined : ('failed' as const);
      });
      setState({ status: 'idle', notice });
    });
  }

  return { state, startPlayback, stopPlayback: abortTask };
}
