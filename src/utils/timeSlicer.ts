const SLICE_DURATION_MS = 16;
const ITEMS_PER_CLOCK_READ = 500;

/**
 * On Android a timer waits for the next frame and stops in the background, whereas an idle callback
 * runs right after the pending touches and renders. Node has only the timer.
 */
function scheduleTask(task: () => void): void {
  (globalThis.requestIdleCallback ?? setTimeout)(task);
}

/** `endIndex` is exclusive. */
type RangeVisitor = (startIndex: number, endIndex: number) => void;

export interface TimeSlicer {
  /** Like `Array.forEach`, but yields to the event loop whenever the current slice has expired. */
  forEach<Item>(items: readonly Item[], visit: (item: Item, index: number) => void): Promise<void>;
  /** Like `forEach`, with one call for each range of indexes. */
  forEachRange(count: number, visitRange: RangeVisitor): Promise<void>;
  map<Item, Result>(items: readonly Item[], transform: (item: Item) => Result): Promise<Result[]>;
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
    await new Promise<void>((resolve) => scheduleTask(() => resolve()));
    if (signal?.aborted) {
      throw new Error('The computation was aborted through its signal');
    }
    deadlineMs = Date.now() + SLICE_DURATION_MS;
  }

  async function forEachRange(count: number, visitRange: RangeVisitor): Promise<void> {
    for (let startIndex = 0; startIndex < count; startIndex += ITEMS_PER_CLOCK_READ) {
      if (Date.now() >= deadlineMs) {
        await startNextSlice();
      }
      visitRange(startIndex, Math.min(startIndex + ITEMS_PER_CLOCK_READ, count));
    }
  }

  return {
    async yieldIfExpired() {
      if (Date.now() >= deadlineMs) {
        await startNextSlice();
      }
    },
    forEachRange,
    async map<Item, Result>(items: readonly Item[], transform: (item: Item) => Result) {
      const results: Result[] = [];
      await forEachRange(items.length, (startIndex, endIndex) => {
        results.push(...items.slice(startIndex, endIndex).map(transform));
      });
      return results;
    },
    forEach: (items, visit) =>
      forEachRange(items.length, (startIndex, endIndex) => {
        for (let index = startIndex; index < endIndex; index += 1) {
          visit(items[index], index);
        }
      }),
  };
}

/** The walk runs a loop this short at once: for most directories, an await would cost more. */
export function isShortLoop(count: number): boolean {
  return count <= ITEMS_PER_CLOCK_READ;
}
