import { SCAN_REFRESH_INTERVAL_MS, subscribeToIndex } from './useThrottledIndex';
import { createFakeEvent } from '../../../../test/fakes/fakeEvent';

/** Subscribes during a walk, and discards the report of the initial state. */
function subscribeDuringWalk() {
  const changeEvent = createFakeEvent();
  const listener = jest.fn();
  let state = { status: 'scanning' };
  subscribeToIndex({ getState: () => state, subscribe: changeEvent.addListener }, listener);
  listener.mockClear();

  function publishStatus(status) {
    state = { status };
    changeEvent.emit();
  }
  return { listener, publishStatus };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('subscribeToIndex', () => {
  it('reports the progress of a walk once per interval', () => {
    const { listener, publishStatus } = subscribeDuringWalk();

    for (let elapsedMs = 0; elapsedMs < 2 * SCAN_REFRESH_INTERVAL_MS; elapsedMs += 100) {
      jest.advanceTimersByTime(100);
      publishStatus('scanning');
    }

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('keeps reporting progress after the clock is set back', () => {
    const { listener, publishStatus } = subscribeDuringWalk();

    jest.setSystemTime(0);
    jest.advanceTimersByTime(SCAN_REFRESH_INTERVAL_MS);
    publishStatus('scanning');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports the end of a walk at once', () => {
    const { listener, publishStatus } = subscribeDuringWalk();

    publishStatus('ready');

    expect(listener).toHaveBeenCalledWith({ status: 'ready' });
  });
});
