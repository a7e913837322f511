interface ConcurrencyOptions {
  concurrency: number;
  signal?: AbortSignal;
}

/**
 * Calls `visit` for each item with at most `concurrency` calls in flight. Once `signal` is aborted
 * it starts no further call, and resolves when the calls in flight have finished.
 */
export async function forEachConcurrently<Item>(
  items: readonly Item[],
  { concurrency, signal }: ConcurrencyOptions,
  visit: (item: Item) => Promise<void>,
): Promise<void> {
  let nextIndex = 0;

  async function runWorker(): Promise<void> {
    while (nextIndex < items.length && !signal?.aborted) {
      const item = items[nextIndex];
      nextIndex += 1;
      await visit(item);
    }
  }

  await Promise.all(Array.from({ length: concurrency }, runWorker));
}
