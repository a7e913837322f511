import { useCallback, useEffect } from 'react';

import type { DeviceReadings } from './deviceSections';
import { useServices } from '../../context/ServicesContext';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

export const POLL_INTERVAL_MS = 2000;

/** Null until the first readings arrive. Polls memory and battery while the screen is visible. */
export function useDeviceReadings(): DeviceReadings | null {
  const { deviceInfo } = useServices();
  const isScreenVisible = useIsScreenVisible();

  const loadDetails = useCallback(() => deviceInfo.getDeviceDetails(), [deviceInfo]);
  const { value: details } = useAsyncResult('getDeviceDetails', loadDetails);

  const loadLiveReadings = useCallback(
    async () => ({
      memory: await deviceInfo.getMemoryStatus(),
      battery: await deviceInfo.getBatteryStatus(),
    }),
    [deviceInfo],
  );
  const { value: liveReadings, reload } = useAsyncResult('getDeviceStatus', loadLiveReadings, {
    isPaused: !isScreenVisible,
  });

  // The interval starts at each result, so that a reload never aborts a slow reading.
  useEffect(() => {
    if (!liveReadings) {
      return;
    }
    const timeout = setTimeout(reload, POLL_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [liveReadings, reload]);

  return details && liveReadings ? { details, ...liveReadings } : null;
}
