import { createTimeSlicer } from '../../utils/timeSlicer';

/** Keeps the work of one database call well within a time slice. */
export const ROWS_PER_PAGE = 500;

/** Visits `items` in pages of `ROWS_PER_PAGE`, one after another, and yields to the event loop. */
export async function forEachPage<Item>(
  items: readonly Item[],
  visit: (page: Item[]) => Promise<void>,
  slicer = createTimeSlicer(),
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ROWS_PER_PAGE) {
    await visit(items.slice(startIndex, startIndex + ROWS_PER_PAGE));
    await slicer.yieldIfExpired();
  }
}
