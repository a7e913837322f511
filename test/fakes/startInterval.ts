import type { Unsubscribe } from '../../src/ports/lifecycle';

/** Calls `callback` with the elapsed time until the returned function is called. */
export function startInterval(
  intervalMs: number,
  callback: (elapsedMs: number) => void,
): Unsubscribe {
  const startMs = Date.now();
  const timer = setInterval(() => callback(Date.now() - startMs), intervalMs);
  return () => clearInterval(timer);
}
