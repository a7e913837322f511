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

/**
 * Visits each row of a query, and yields to the event loop between its pages. `readPage` returns up
 * to `ROWS_PER_PAGE` rows that follow `lastRow`, which is undefined for the first page.
 */
export async function forEachRow<Row>(
  readPage: (lastRow: Row | undefined) => Promise<Row[]>,
  visit: (row: Row) => void,
  signal?: AbortSignal,
): Promise<void> {
  const slicer = createTimeSlicer(signal);
  let page: Row[] = [];
  do {
    await slicer.yieldIfExpired();
    page = await readPage(page.at(-1));
    page.forEach((row) => visit(row));
  } while (page.length === ROWS_PER_PAGE);
}
