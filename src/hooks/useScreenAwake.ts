import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

/** Keeps the screen on while the calling component is mounted. */
export function useScreenAwake(): void {
  const { lifecycle } = useServices();
  useEffect(() => lifecycle.keepScreenAwake(), [lifecycle]);
}
