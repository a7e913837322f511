import { createSerialQueue } from './serialQueue';

const MAX_DELAY_MS = 100;
/** Android pauses timers in the background, where only this limit ends a batch. */
const MAX_BATCH_SIZE = 200;

interface Batcher<Item> {
  addItem(item: Item): void;
  /** Resolves once every item that was added has been processed. */
  flushItems(): Promise<void>;
}

/** Passes items to `processBatch`, which must not reject, in order and soon after they are added. */
export function createBatcher<Item>(processBatch: (items: Item[]) => Promise<void>): Batcher<Item> {
  const queue = createSerialQueue();
  const pendingItems: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flushItems(): Promise<void> {
    clearTimeout(timer);
    const items = pendingItems.splice(0);
    return queue.runTask(async () => (items.length > 0 ? processBatch(items) : undefined));
  }

  function addItem(item: Item): void {
    pendingItems.push(item);
    if (pendingItems.length === 1) {
      timer = setTimeout(flushItems, MAX_DELAY_MS);
    } else if (pendingItems.length === MAX_BATCH_SIZE) {
      flushItems();
    }
  }

  return { addItem, flushItems };
}
