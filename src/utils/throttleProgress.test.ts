import { throttleProgress } from './throttleProgress';

let onProgress;
let reportProgress;

beforeEach(() => {
  jest.useFakeTimers();
  onProgress = jest.fn();
  reportProgress = throttleProgress(onProgress);
  reportProgress(1);
});
afterEach(() => jest.useRealTimers());

describe('throttleProgress', () => {
  it('drops a call within 100 ms of the previous one', () => {
    jest.advanceTimersByTime(99);
    reportProgress(2);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it('keeps forwarding calls after the clock is set back', () => {
    jest.setSystemTime(0);
    jest.advanceTimersByTime(100);
    reportProgress(2);

    expect(onProgress).toHaveBeenLastCalledWith(2);
  });
});
