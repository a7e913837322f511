import { AbortError } from './errors';
import { createTimeSlicer } from './timeSlicer';

const ITEMS = Array.from({ length: 1200 }, (_, index) => index);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

function visitSlowly(item) {
  jest.advanceTimersByTime(1);
  return item;
}

describe('createTimeSlicer', () => {
  it.each(['forEach', 'map'])('%s keeps yielding after the clock is set back', async (loopName) => {
    const slicer = createTimeSlicer();
    const pendingTask = jest.fn();
    setImmediate(pendingTask);

    jest.setSystemTime(0);
    await slicer[loopName](ITEMS, visitSlowly);

    expect(pendingTask).toHaveBeenCalled();
  });

  it('maps every item in order across yields', async () => {
    expect(await createTimeSlicer().map(ITEMS, visitSlowly)).toEqual(ITEMS);
  });

  it('rejects at the next yield after an abort', async () => {
    const slicer = createTimeSlicer(AbortSignal.abort());

    await expect(slicer.forEach(ITEMS, visitSlowly)).rejects.toThrow(AbortError);
  });
});
