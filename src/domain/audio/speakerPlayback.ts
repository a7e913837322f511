import { encodeWav, getDurationSeconds } from './audioClip';
import type { AudioClip } from '../../ports/microphone';
import type { SpeakerPort } from '../../ports/speaker';
import { waitForResult } from '../../utils/waitForResult';

const TIMEOUT_MARGIN_MS = 5000;

type AudioConflict = 'externalOutput' | 'call';
export type PlaybackEndReason = 'finished' | 'interrupted' | AudioConflict;

interface PlaybackOptions {
  signal: AbortSignal;
  onProgress?: (elapsedSeconds: number) => void;
}

/** Returns what currently keeps sound away from the built-in speaker and microphone. */
export function findAudioConflict(speaker: SpeakerPort): AudioConflict | null {
  if (speaker.isExternalOutputConnected()) {
    return 'externalOutput';
  }
  return speaker.isCallActive() ? 'call' : null;
}

/**
 * Plays `clip` through the built-in speaker only: a conflict prevents or ends the playback. Rejects
 * if the player fails or stalls, or if `signal` is aborted.
 */
export async function playThroughSpeaker(
  speaker: SpeakerPort,
  clip: AudioClip,
  { signal, onProgress }: PlaybackOptions,
): Promise<PlaybackEndReason> {
  function startPlayback(
    onEnd: (reason: PlaybackEndReason) => void,
    onError: (error: unknown) => void,
  ) {
    function endOnConflict(): void {
      const conflict = findAudioConflict(speaker);
      if (conflict) {
        onEnd(conflict);
      }
    }
    const stopPlayback = speaker.play(encodeWav(clip), {
      onEnd,
      onError,
      onProgress(elapsedSeconds) {
        onProgress?.(elapsedSeconds);
        // A call that rings silently neither takes the audio focus nor emits an event.
        endOnConflict();
      },
    });
    const removeOutputListener = speaker.addOutputListener(endOnConflict);
    return () => {
      removeOutputListener();
      stopPlayback();
    };
  }

  const timeoutMs = getDurationSeconds(clip) * 1000 + TIMEOUT_MARGIN_MS;
  const endReason =
    findAudioConflict(speaker) ?? (await waitForResult(startPlayback, { signal, timeoutMs }));
  if (endReason === null) {
    throw new Error(`Playback did not end within ${timeoutMs} ms`);
  }
  return endReason;
}
