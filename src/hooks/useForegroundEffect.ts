import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesContext';

/** Calls `effect` on mount and on each return to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const { lifecycle } = useServices();
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    runEffect();
    return lifecycle.addForegroundListener((isForeground) => {
      if (isForeground) {
        runEffect();
      }
    });
  }, [lifecycle]);
}
