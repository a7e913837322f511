import { AbortError } from './errors';

type Subscribe<Result> = (
  resolve: (result: Result) => void,
  reject: (error: unknown) => void,
) => () => void;

/**
 * Keeps a subscription until it settles, until `timeoutMs` has passed, which resolves to null, or
 * until `signal` is aborted, which rejects. `subscribe` must not settle synchronously.
 *
 * It unsubscribes once and synchronously, so the hardware is free before the next caller claims it.
 */
export function waitForResult<Result>(
  subscribe: Subscribe<Result>,
  { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
): Promise<Result | null> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      throw new AbortError();
    }
    const unsubscribe = subscribe(resolveWait, rejectWait);
    const timer = setTimeout(() => resolveWait(null), timeoutMs);
    let isSubscribed = true;
    signal.addEventListener('abort', abortWait);

    function endSubscription(): void {
      if (isSubscribed) {
        isSubscribed = false;
        clearTimeout(timer);
        signal.removeEventListener('abort', abortWait);
        unsubscribe();
      }
    }
    function resolveWait(result: Result | null): void {
      resolve(result);
      endSubscription();
    }
    function rejectWait(error: unknown): void {
      reject(error);
      endSubscription();
    }
    function abortWait(): void {
      rejectWait(new AbortError());
    }
  });
}

/** Rejects as soon as `signal` is aborted. */
export async function waitForDuration(durationMs: number, signal: AbortSignal): Promise<void> {
  await waitForResult(() => () => undefined, { signal, timeoutMs: durationMs });
}
