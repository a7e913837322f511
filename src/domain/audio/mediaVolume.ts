import type { Services } from '../../ports/services';
import type { SpeakerPort } from '../../ports/speaker';
import { createErrorHandler, reportError } from '../../utils/errors';

/** Holds the user's volume index for as long as the speaker is at its maximum. */
const SAVED_VOLUME_KEY = 'speakerVolume:v1';

export type VolumeProblem = 'volumeRefused' | 'volumeNotRestored';

type VolumeServices = Pick<Services, 'keyValueStorage' | 'speaker'>;

/** Reads the volume back, because under Do Not Disturb the call can throw or have no effect. */
function trySetVolume(speaker: SpeakerPort, volumeIndex: number): boolean {
  try {
    speaker.setMediaVolume(volumeIndex);
  } catch (error) {
    reportError('setMediaVolume', error);
  }
  return speaker.getMediaVolume().index === volumeIndex;
}

/**
 * Calls `action` now, or once the external outputs are disconnected. Android reads and sets the
 * volume of the current output only.
 */
function runOnBuiltInSpeaker(speaker: SpeakerPort, action: () => void): void {
  if (!speaker.isExternalOutputConnected()) {
    action();
    return;
  }
  const removeListener = speaker.addOutputListener(() => {
    if (!speaker.isExternalOutputConnected()) {
      removeListener();
      action();
    }
  });
}

function removeSavedVolume({ keyValueStorage }: VolumeServices): void {
  keyValueStorage.removeItem(SAVED_VOLUME_KEY).catch(createErrorHandler('removeSavedVolume'));
}

/** Sets the built-in speaker to its maximum, and returns the function that restores the volume. */
export function maximizeVolume(
  services: VolumeServices,
  onProblem: (problem: VolumeProblem) => void,
): () => void {
  const { keyValueStorage, speaker } = services;
  const { index: previousIndex, maxIndex } = speaker.getMediaVolume();
  keyValueStorage
    .setItem(SAVED_VOLUME_KEY, String(previousIndex))
    .catch(createErrorHandler('saveVolume'));
  speaker.setExitVolume(previousIndex);
  if (!trySetVolume(speaker, maxIndex)) {
    onProblem('volumeRefused');
  }

  return () => {
    speaker.setExitVolume(null);
    runOnBuiltInSpeaker(speaker, () => {
      if (!trySetVolume(speaker, previousIndex)) {
        onProblem('volumeNotRestored');
      }
      removeSavedVolume(services);
    });
  };
}

/** Restores a volume that a killed process left at its maximum. A later change by the user stays. */
export async function restoreSavedVolume(services: VolumeServices): Promise<void> {
  const { keyValueStorage, speaker } = services;
  const savedText = await keyValueStorage.getItem(SAVED_VOLUME_KEY);
  if (savedText === null) {
    return;
  }
  const savedIndex = Number.parseInt(savedText, 10);
  runOnBuiltInSpeaker(speaker, () => {
    const { index, maxIndex } = speaker.getMediaVolume();
    if (index === maxIndex && savedIndex < maxIndex) {
      trySetVolume(speaker, savedIndex);
    }
    removeSavedVolume(services);
  });
}
