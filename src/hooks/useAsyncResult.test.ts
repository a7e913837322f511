import { act, renderHook } from '@testing-library/react-native';

import { useAsyncResult } from './useAsyncResult';
import { addErrorListener } from '../utils/errors';

const errorListener = jest.fn();
addErrorListener(errorListener);
beforeEach(() => errorListener.mockClear());

/** Each call of `load` stays pending until the test settles it through `calls`. */
function createPendingLoader() {
  const calls = [];
  const load = (signal, context) =>
    new Promise((resolve, reject) => calls.push({ signal, resolve, reject, ...context }));
  return { load, calls };
}

function renderLoader() {
  const { load, calls } = createPendingLoader();
  const hook = renderHook(
    (props) => useAsyncResult('loadValue', props.load, { isPaused: props.isPaused }),
    { initialProps: { load, isPaused: false } },
  );
  return { ...hook, calls, setIsPaused: (isPaused) => hook.rerender({ load, isPaused }) };
}

describe('useAsyncResult', () => {
  it('keeps the previous value during a reload', async () => {
    const { result, calls } = renderLoader();
    await act(async () => calls[0].resolve('first'));

    act(() => result.current.reload());

    expect(result.current).toMatchObject({ status: 'loading', value: 'first' });
  });

  it('ignores a superseded call that settles last', async () => {
    const { result, calls } = renderLoader();
    act(() => result.current.reload());

    await act(async () => calls[1].resolve('current'));
    await act(async () => calls[0].resolve('stale'));

    expect(result.current).toMatchObject({ status: 'loaded', value: 'current' });
  });

  it('loads again when the loader changes', async () => {
    const { result, rerender } = renderLoader();
    const { load, calls } = createPendingLoader();

    rerender({ load, isPaused: false });
    await act(async () => calls[0].resolve('changed'));

    expect(result.current).toMatchObject({ status: 'loaded', value: 'changed' });
  });

  it('returns and reports a rejection', async () => {
    const { result, calls } = renderLoader();
    const error = new Error('EIO');

    await act(async () => calls[0].reject(error));

    expect(result.current).toMatchObject({ status: 'failed', error });
    expect(errorListener.mock.calls).toEqual([['loadValue', error]]);
  });

  it('recovers from a failure on reload', async () => {
    const { result, calls } = renderLoader();
    await act(async () => calls[0].reject(new Error('EIO')));

    act(() => result.current.reload());
    await act(async () => calls[1].resolve('second'));

    expect(result.current).toMatchObject({ status: 'loaded', value: 'second' });
  });

  it('does not report the rejection of a call that an unmount aborted', async () => {
    const { calls, unmount } = renderLoader();
    unmount();

    await act(async () => calls[0].reject(new Error('EIO')));

    expect(errorListener).not.toHaveBeenCalled();
  });

  it('aborts the call on a pause', () => {
    const { calls, setIsPaused } = renderLoader();

    setIsPaused(true);

    expect(calls.map(({ signal }) => signal.aborted)).toEqual([true]);
  });

  it('loads again after a pause, with the previous value', async () => {
    const { calls, setIsPaused } = renderLoader();
    await act(async () => calls[0].resolve('first'));

    setIsPaused(true);
    setIsPaused(false);

    expect(calls.map(({ previousValue }) => previousValue)).toEqual([undefined, 'first']);
  });

  it('returns a partial value while loading', () => {
    const { result, calls } = renderLoader();

    act(() => calls[0].setPartialValue('partial'));

    expect(result.current).toMatchObject({ status: 'loading', value: 'partial' });
  });
});
