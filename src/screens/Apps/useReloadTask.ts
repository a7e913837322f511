import { useEffect, useEffectEvent, useState } from 'react';

import { useIsScreenVisible } from '../../context/useIsScreenVisible';

/**
 * Runs `task` each time the screen becomes visible, because apps and usage access change outside
 * it, and aborts `task` when the screen is hidden. The returned function restarts `task`.
 */
export function useReloadTask(task: (signal: AbortSignal) => Promise<void>): () => void {
  const isScreenVisible = useIsScreenVisible();
  const [reloadCount, setReloadCount] = useState(0);
  const runTask = useEffectEvent(task);

  useEffect(() => {
    if (!isScreenVisible) {
      return;
    }
    const controller = new AbortController();
    runTask(controller.signal);
    return () => controller.abort();
  }, [isScreenVisible, reloadCount]);

  return () => setReloadCount((count) => count + 1);
}
