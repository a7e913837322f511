import { AbortError } from './errors';

/** Half a frame, because the last slice of one computation and the first of the next share a task. */
const SLICE_DURATION_MS = 8;
const ITEMS_PER_CLOCK_READ = 100;
/** Without a timeout, an idle callback can be postponed indefinitely. */
const IDLE_TIMEOUT_MS = 50;

/**
 * On Android a timer waits for the next frame and stops in the background, whereas an idle callback
 * runs right after the pending touches and renders. Node has no idle callback.
 */
function scheduleTask(task: () => void): void {
  if (globalThis.requestIdleCallback === undefined) {
    setImmediate(task);
  } else {
    requestIdleCallback(task, { timeout: IDLE_TIMEOUT_MS });
  }
}

export interface TimeSlicer {
  /** Like `Array.forEach`, but yields to the event loop whenever the current slice has expired. */
  forEach<Item>(items: readonly Item[], visit: (item: Item, index: number) => void): Promise<void>;
  /** For a loop whose steps are promises that may resolve without leaving the current task. */
  yieldIfExpired(): Promise<void>;
}

/**
 * Splits one long computation into short tasks, so that touches are handled in between. All loops
 * of the computation share one slicer. A loop rejects at its next yield once `signal` is aborted.
 */
export function createTimeSlicer(signal?: AbortSignal): TimeSlicer {
  let sliceStartMs = performance.now();

  function hasSliceExpired(): boolean {
    return performance.now() - sliceStartMs >= SLICE_DURATION_MS;
  }

  async function startNextSlice(): Promise<void> {
    await new Promise<void>((resolve) => scheduleTask(() => resolve()));
    if (signal?.aborted) {
      throw new AbortError();
    }
    sliceStartMs = performance.now();
  }

  return {
    async forEach(items, visit) {
      for (let index = 0; index < items.length; index += 1) {
        if (index % ITEMS_PER_CLOCK_READ === 0 && hasSliceExpired()) {
          await startNextSlice();
        }
        visit(items[index], index);
      }
    },
    async yieldIfExpired() {
      if (hasSliceExpired()) {
        await startNextSlice();
      }
    },
  };
}
