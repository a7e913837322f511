import { createAudioPlayer } from 'expo-audio';
import { File } from 'expo-file-system';

import { getTemporaryDirectory } from './cacheDirectory';
import { speakerModule, TYPE_BUILTIN_EARPIECE } from '../../modules/sparebyte/src/SpeakerModule';
import type { Unsubscribe } from '../ports/lifecycle';
import type { EarpieceListener, PlaybackListener, SpeakerPort } from '../ports/speaker';
import { createErrorHandler } from '../utils/errors';
import { toFilePath } from '../utils/fileUri';

const STATUS_INTERVAL_MS = 250;
const AUDIO_MODE_NORMAL = 0;

/** The `AudioDeviceInfo.TYPE_*` constants of the outputs that take media away from the speaker. */
const EXTERNAL_OUTPUT_TYPES = Object.values({
  WIRED_HEADSET: 3,
  WIRED_HEADPHONES: 4,
  LINE_ANALOG: 5,
  LINE_DIGITAL: 6,
  BLUETOOTH_A2DP: 8,
  HDMI: 9,
  USB_DEVICE: 11,
  USB_ACCESSORY: 12,
  DOCK: 13,
  AUX_LINE: 19,
  USB_HEADSET: 22,
  HEARING_AID: 23,
  BLE_HEADSET: 26,
  BLE_SPEAKER: 27,
  BLE_BROADCAST: 30,
  DOCK_ANALOG: 31,
  BLE_HEARING_AID: 33,
});

function playMediaFile(fileUri: string, listener: PlaybackListener): Unsubscribe {
  const player = createAudioPlayer({ uri: fileUri }, { updateInterval: STATUS_INTERVAL_MS });
  let hasStarted = false;
  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (status.error) {
      listener.onError(new Error(status.error));
    } else if (status.playbackState === 'ended') {
      listener.onEnd('finished');
    } else if (status.playing) {
      hasStarted = true;
      listener.onProgress(status.currentTime);
    } else if (hasStarted) {
      listener.onEnd('interrupted');
    }
  });
  player.play();

  return () => {
    subscription.remove();
    player.pause();
    // expo-audio resumes the players in its registry after a call and in the foreground.
    player.remove();
    player.release();
  };
}

function playEarpieceFile(fileUri: string, listener: EarpieceListener): Unsubscribe {
  async function reportRoute(): Promise<void> {
    const outputType = await speakerModule.getEarpiecePlaybackOutputType();
    if (outputType !== null) {
      listener.onRoute(outputType === TYPE_BUILTIN_EARPIECE);
    }
  }

  speakerModule.startEarpiecePlayback(toFilePath(fileUri)).catch(listener.onError);
  const timer = setInterval(() => reportRoute().catch(listener.onError), STATUS_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    speakerModule.stopEarpiecePlayback().catch(createErrorHandler('stopEarpiecePlayback'));
  };
}

/** Only one sound plays at a time, so all sounds share one file name. */
function playTemporaryFile(
  wavBytes: Uint8Array,
  playFile: (fileUri: string) => Unsubscribe,
): Unsubscribe {
  const file = new File(getTemporaryDirectory(), 'playback.wav');
  function deleteFile(): void {
    if (file.exists) {
      file.delete();
    }
  }

  try {
    file.write(wavBytes);
    const stopPlayback = playFile(file.uri);
    return () => {
      stopPlayback();
      deleteFile();
    };
  } catch (error) {
    deleteFile();
    throw error;
  }
}

export function createSpeakerAdapter(): SpeakerPort {
  return {
    play: (wavBytes, listener) =>
      playTemporaryFile(wavBytes, (uri) => playMediaFile(uri, listener)),
    playThroughEarpiece: (wavBytes, listener) =>
      playTemporaryFile(wavBytes, (uri) => playEarpieceFile(uri, listener)),
    isExternalOutputConnected: () =>
      speakerModule.getOutputTypes().some((type) => EXTERNAL_OUTPUT_TYPES.includes(type)),
    addOutputListener(listener) {
      const subscription = speakerModule.addListener('onOutputsChange', listener);
      return () => subscription.remove();
    },
    isCallActive: () => speakerModule.getAudioMode() !== AUDIO_MODE_NORMAL,
    getMediaVolume: () => speakerModule.getMediaVolume(),
    setMediaVolume: (index) => speakerModule.setMediaVolume(index),
    setExitVolume: (index) => speakerModule.setExitVolume(index),
  };
}
