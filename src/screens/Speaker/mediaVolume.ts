import type { SpeakerPort } from '../../ports/speaker';
import { reportError } from '../../utils/errors';

export type VolumeProblem = 'volumeRefused' | 'volumeNotRestored';

/** Reads the volume back, because under Do Not Disturb the call can throw or have no effect. */
function trySetVolume(speaker: SpeakerPort, volumeIndex: number): boolean {
  try {
    speaker.setMediaVolume(volumeIndex);
  } catch (error) {
    reportError('setMediaVolume', error);
  }
  return speaker.getMediaVolume().index === volumeIndex;
}

/** Sets the built-in speaker to its maximum, and returns the function that restores the volume. */
export function maximizeVolume(
  speaker: SpeakerPort,
  onProblem: (problem: VolumeProblem) => void,
): () => void {
  const { index: previousIndex, maxIndex } = speaker.getMediaVolume();
  speaker.setExitVolume(previousIndex);
  if (!trySetVolume(speaker, maxIndex)) {
    onProblem('volumeRefused');
  }

  function restoreVolume(): void {
    if (!trySetVolume(speaker, previousIndex)) {
      onProblem('volumeNotRestored');
    }
  }

  // Android sets the volume of the current output only. With headphones connected, restoring would
  // change their volume and leave the speaker at its maximum.
  function restoreVolumeAfterDisconnection(): void {
    const removeListener = speaker.addOutputListener(() => {
      if (!speaker.isExternalOutputConnected()) {
        removeListener();
        restoreVolume();
      }
    });
  }

  return () => {
    speaker.setExitVolume(null);
    if (speaker.isExternalOutputConnected()) {
      restoreVolumeAfterDisconnection();
    } else {
      restoreVolume();
    }
  };
}
