import { createFakeEvent } from './fakeEvent';
import { startInterval } from './startInterval';
import type { SpeakerPort } from '../../src/ports/speaker';

interface FakeSpeaker extends SpeakerPort {
  isPlaying: boolean;
  hasActiveCall: boolean;
  /** Where earpiece playback is routed, or null if the system does not report it. */
  earpieceRoute: 'earpiece' | 'speaker' | null;
  /** Android stores one media volume per output. */
  volumeIndexes: { speaker: number; external: number };
  setExternalOutputConnected(isConnected: boolean): void;
  /** Pauses the playback, as the system does when another app takes the audio focus. */
  takeAudioFocus(): void;
  /** Runs only the native side of closing the app. */
  destroyActivity(): void;
}

function getWavDurationMs(wavBytes: Uint8Array): number {
  const header = new DataView(wavBytes.buffer);
  const dataBytes = header.getUint32(40, true);
  const bytesPerSecond = header.getUint32(28, true);
  return (dataBytes / bytesPerSecond) * 1000;
}

export function createFakeSpeaker(): FakeSpeaker {
  const outputEvent = createFakeEvent<void>();
  const focusLossEvent = createFakeEvent<void>();
  let output: 'speaker' | 'external' = 'speaker';
  let exitVolumeIndex: number | null = null;

  function startPlayback(onStatus: (elapsedMs: number) => void) {
    speaker.isPlaying = true;
    const stopInterval = startInterval(250, onStatus);
    return () => {
      speaker.isPlaying = false;
      stopInterval();
    };
  }

  const speaker: FakeSpeaker = {
    isPlaying: false,
    hasActiveCall: false,
    earpieceRoute: 'earpiece',
    volumeIndexes: { speaker: 6, external: 3 },
    play(wavBytes, { onProgress, onEnd }) {
      const removeFocusListener = focusLossEvent.addListener(() => onEnd('interrupted'));
      const stopPlayback = startPlayback((elapsedMs) =>
        elapsedMs < getWavDurationMs(wavBytes) ? onProgress(elapsedMs / 1000) : onEnd('finished'),
      );
      return () => {
        removeFocusListener();
        stopPlayback();
      };
    },
    playThroughEarpiece: (_wavBytes, { onRoute }) =>
      startPlayback(() => {
        if (speaker.earpieceRoute !== null) {
          onRoute(speaker.earpieceRoute === 'earpiece');
        }
      }),
    isExternalOutputConnected: () => output === 'external',
    setExternalOutputConnected(isConnected) {
      output = isConnected ? 'external' : 'speaker';
      outputEvent.emit();
    },
    addOutputListener: outputEvent.addListener,
    takeAudioFocus: focusLossEvent.emit,
    isCallActive: () => speaker.hasActiveCall,
    getMediaVolume: () => ({ index: speaker.volumeIndexes[output], maxIndex: 15 }),
    setMediaVolume(index) {
      speaker.volumeIndexes[output] = index;
    },
    setExitVolume(index) {
      exitVolumeIndex = index;
    },
    destroyActivity() {
      if (exitVolumeIndex !== null) {
        speaker.setMediaVolume(exitVolumeIndex);
      }
    },
  };
  return speaker;
}
