const SLICE_DURATION_MS = 16;
const ITEMS_PER_CLOCK_READ = 500;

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
  let deadlineMs = Date.now() + SLICE_DURATION_MS;

  async function startNextSlice(): Promise<void> {
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) {
      throw new Error('The computation was aborted through its signal');
    }
    deadlineMs = Date.now() + SLICE_DURATION_MS;
  }

  return {
    async yieldIfExpired() {
      if (Date.now() >= deadlineMs) {
        await startNextSlice();
      }
    },
    async forEach(items, visit) {
      for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_CLOCK_READ) {
        if (Date.now() >= deadlineMs) {
          await startNextSlice();
        }
        const endIndex = Math.min(startIndex + ITEMS_PER_CLOCK_READ, items.length);
        for (let index = startIndex; index < endIndex; index += 1) {
          visit(items[index], index);
        }
      }
    },
  };
}
