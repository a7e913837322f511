import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { restoreSavedVolume } from '../domain/audio/mediaVolume';
import { createErrorHandler } from '../utils/errors';

/** Restores the media volume if the previous process was killed during Speaker playback. */
export function useVolumeRecovery(): void {
  const services = useServices();

  useEffect(() => {
    restoreSavedVolume(services).catch(createErrorHandler('restoreSavedVolume'));
  }, [services]);
}
