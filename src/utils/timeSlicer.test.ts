import { AbortError } from './errors';
import { createTimeSlicer } from './timeSlicer';

const ITEMS = Array.from({ length: 1200 }, (_, index) => index);

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setImmediate'] }));
afterEach(() => jest.useRealTimers());

function visitSlowly() {
  jest.advanceTimersByTime(1);
}

describe('createTimeSlicer', () => {
  it('keeps yielding after the clock is set back', async () => {
    const slicer = createTimeSlicer();
    const pendingTask = jest.fn();
    setImmediate(pendingTask);

    jest.setSystemTime(0);
    await slicer.forEach(ITEMS, visitSlowly);

    expect(pendingTask).toHaveBeenCalled();
  });

  it('rejects at the next yield after an abort', async () => {
    const slicer = createTimeSlicer(AbortSignal.abort());

    await expect(slicer.forEach(ITEMS, visitSlowly)).rejects.toThrow(AbortError);
  });
});
