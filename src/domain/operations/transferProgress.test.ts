import { createProgressTracker } from './transferProgress';

const files = [{ sizeBytes: 100 }, { sizeBytes: 300 }];

function createTracker() {
  const onProgress = jest.fn();
  return {
    ...createProgressTracker(files, onProgress),
    getProgress: () => onProgress.mock.lastCall[0],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('createProgressTracker', () => {
  it('has no estimate in the first second', () => {
    const { updateFile, getProgress } = createTracker();

    jest.advanceTimersByTime(500);
    updateFile(50);

    expect(getProgress()).toMatchObject({ transferredBytes: 50, estimate: null });
  });

  it('estimates the time left from the mean speed', () => {
    const { finishFile, getProgress } = createTracker();

    jest.advanceTimersByTime(2000);
    finishFile(files[0], true);

    expect(getProgress().estimate).toEqual({ bytesPerSecond: 50, remainingMs: 6000 });
  });

  it('removes a failed file from the total', () => {
    const { finishFile, getProgress } = createTracker();

    jest.advanceTimersByTime(2000);
    finishFile(files[0], false);

    expect(getProgress()).toMatchObject({ transferredBytes: 0, totalBytes: 300 });
  });
});
