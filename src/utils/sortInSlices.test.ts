import * as fc from 'fast-check';

import { AbortError } from './errors';
import { sortInSlices } from './sortInSlices';
import { createTimeSlicer } from './timeSlicer';

const compareKeys = (left, right) => left.key - right.key;

afterEach(() => jest.restoreAllMocks());

describe('sortInSlices', () => {
  it('gives the order of the stable built-in sort', async () => {
    const keyArrays = fc.array(fc.nat(50), { maxLength: 3000, size: 'max' });

    await fc.assert(
      fc.asyncProperty(keyArrays, async (keys) => {
        const items = Object.freeze(keys.map((key, index) => ({ key, index })));

        const sortedItems = await sortInSlices(items, compareKeys, createTimeSlicer());

        expect(sortedItems).toEqual([...items].sort(compareKeys));
      }),
      { numRuns: 15 },
    );
  });

  it('rejects at the end of a slice once the signal is aborted', async () => {
    let nowMs = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 5));
    const controller = new AbortController();
    const items = Array.from({ length: 5000 }, (_, index) => ({ key: -index }));

    const sorting = sortInSlices(items, compareKeys, createTimeSlicer(controller.signal));
    controller.abort();

    await expect(sorting).rejects.toThrow(AbortError);
  });
});
