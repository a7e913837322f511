import { useCallback, useEffect, useState } from 'react';

import type { DeviceReadings } from './deviceSections';
import { useServices } from '../../context/ServicesContext';
import { useIsScreenVisible } from '../../context/useIsScreenVisible';
import type { BatteryStatus, MemoryStatus } from '../../ports/deviceInfo';
import { useAsyncResult } from '../../utils/useAsyncResult';

export const POLL_INTERVAL_MS = 2000;

/** Null until the first readings arrive. Polls memory and battery while the screen is visible. */
export function useDeviceReadings(): DeviceReadings | null {
  const { deviceInfo } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const [memory, setMemory] = useState<MemoryStatus>();
  const [battery, setBattery] = useState<BatteryStatus>();
  const { value: details } = useAsyncResult(
    useCallback(() => deviceInfo.getDeviceDetails(), [deviceInfo]),
  );

  useEffect(() => {
    if (!isScreenVisible) {
      return;
    }
    function pollStatus(): void {
      deviceInfo.getMemoryStatus().then(setMemory);
      deviceInfo.getBatteryStatus().then(setBattery);
    }
    pollStatus();
    const intervalId = setInterval(pollStatus, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [deviceInfo, isScreenVisible]);

  return details && memory && battery ? { details, memory, battery } : null;
}
