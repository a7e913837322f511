import type { TimeSlicer } from './timeSlicer';

/** The engine sorts this many items well within one slice. */
const MAX_RUN_LENGTH = 500;

/** A stable merge sort that yields to the event loop. `items` is not changed. */
export async function sortInSlices<Item>(
  items: readonly Item[],
  compare: (left: Item, right: Item) => number,
  slicer: TimeSlicer,
): Promise<Item[]> {
  if (items.length <= MAX_RUN_LENGTH) {
    await slicer.yieldIfExpired();
    return [...items].sort(compare);
  }
  const middleIndex = Math.floor(items.length / 2);
  const left = await sortInSlices(items.slice(0, middleIndex), compare, slicer);
  const right = await sortInSlices(items.slice(middleIndex), compare, slicer);

  const mergedItems: Item[] = [];
  let leftIndex = 0;
  let rightIndex = 0;
  await slicer.forEach(items, () => {
    const isLeftNext =
      rightIndex === right.length ||
      (leftIndex < left.length && compare(left[leftIndex], right[rightIndex]) <= 0);
    mergedItems.push(isLeftNext ? left[leftIndex++] : right[rightIndex++]);
  });
  return mergedItems;
}
