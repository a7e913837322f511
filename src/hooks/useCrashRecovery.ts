import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useVolumes } from '../context/VolumeContext';
import { restoreSavedVolume } from '../domain/audio/mediaVolume';
import { deleteUnusedPickedCopies, recoverReplacements } from '../store/compressionQueue';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshDiskSpace } from '../store/storageStatusSlice';
import { createErrorHandler } from '../utils/errors';

/**
 * Cleans up after a killed process: its temporary files, the media volume of a Speaker playback and
 * its unfinished replacements. The next launch retries a failure.
 */
export function useCrashRecovery(): void {
  const services = useServices();
  const dispatch = useAppDispatch();
  const access = useAppSelector((state) => state.storageStatus.access);
  const volumes = useVolumes();

  useEffect(() => {
    services.mediaFiles
      .deleteAllTemporaryFiles()
      .then(() => dispatch(refreshDiskSpace()), createErrorHandler('deleteTemporaryFiles'));
    restoreSavedVolume(services).catch(createErrorHandler('restoreSavedVolume'));
    // This also loads the compression jobs.
    dispatch(deleteUnusedPickedCopies());
  }, [dispatch, services]);

  // A replacement on a card can be settled only once that card is among `volumes`.
  useEffect(() => {
    if (access === 'all') {
      dispatch(recoverReplacements());
    }
  }, [access, dispatch, volumes]);
}
