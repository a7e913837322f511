import { waitForResult } from './waitForResult';

jest.useFakeTimers();

function startWait(controller = new AbortController()) {
  const unsubscribe = jest.fn();
  const subscribe = jest.fn(() => unsubscribe);
  const result = waitForResult(subscribe, { signal: controller.signal, timeoutMs: 1000 });
  return { controller, result, subscribe, unsubscribe };
}

describe('waitForResult', () => {
  it('unsubscribes once if the subscription settles twice', async () => {
    const { result, subscribe, unsubscribe } = startWait();
    const [resolve, reject] = subscribe.mock.lastCall;

    resolve('first');
    reject(new Error('late'));

    await expect(result).resolves.toBe('first');
    expect(unsubscribe).toHaveBeenCalledTimes(1);
  });

  it('resolves to null after timeoutMs', async () => {
    const { result } = startWait();

    jest.advanceTimersByTime(1000);

    await expect(result).resolves.toBeNull();
  });

  it('unsubscribes synchronously on abort', async () => {
    const { controller, result, unsubscribe } = startWait();

    controller.abort();

    expect(unsubscribe).toHaveBeenCalled();
    await expect(result).rejects.toThrow('aborted');
  });

  it('does not subscribe with an aborted signal', async () => {
    const controller = new AbortController();
    controller.abort();

    const { result, subscribe } = startWait(controller);

    await expect(result).rejects.toThrow('aborted');
    expect(subscribe).not.toHaveBeenCalled();
  });
});
