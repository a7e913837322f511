import { useEffect, useMemo, useReducer, useRef, useState } from 'react';

import { reportError } from '../utils/errors';

type AsyncState<Value> =
  | { status: 'loading'; value: Value | undefined; error?: undefined }
  | { status: 'loaded'; value: Value; error?: undefined }
  | { status: 'failed'; value: undefined; error: unknown };

export type AsyncResult<Value> = AsyncState<Value> & { reload: () => void };

export interface LoadContext<Value> {
  previousValue: Value | undefined;
  /** Sets the result's `value` while its status is still `loading`. */
  setPartialValue(value: Value): void;
}

type Loader<Value> = (signal: AbortSignal, context: LoadContext<Value>) => Promise<Value>;

/**
 * Calls `load`, which must be memoized, and calls it again when it or `revision` changes, on `reload`,
 * and when `isPaused` becomes false. A call that is superseded or paused is aborted and ignored.
 * Until the next one settles, the status is `loading` and `value` is the previous value.
 *
 * A rejection is reported under the name `operation`.
 */
export function useAsyncResult<Value>(
  operation: string,
  load: Loader<Value>,
  { isPaused = false, revision = 0 } = {},
): AsyncResult<Value> {
  const [reloadCount, reload] = useReducer((count) => count + 1, 0);
  const request = useMemo(
    () => ({ load, isPaused, revision, reloadCount }),
    [load, isPaused, revision, reloadCount],
  );
  const [response, setResponse] = useState<{ request: object; state: AsyncState<Value> }>();
  const latestValueRef = useRef<Value>(undefined);

  useEffect(() => {
    if (request.isPaused) {
      return;
    }
    const controller = new AbortController();
    function setState(state: AsyncState<Value>): void {
      if (controller.signal.aborted) {
        return;
      }
      if (state.status === 'failed') {
        reportError(operation, state.error);
      }
      latestValueRef.current = state.value;
      setResponse({ request, state });
    }
    const context: LoadContext<Value> = {
      previousValue: latestValueRef.current,
      setPartialValue: (value) => setState({ status: 'loading', value }),
    };
    request.load(controller.signal, context).then(
      (value) => setState({ status: 'loaded', value }),
      (error) => setState({ status: 'failed', value: undefined, error }),
    );
    return () => controller.abort();
  }, [operation, request]);

  return response?.request === request
    ? { ...response.state, reload }
    : { status: 'loading', value: response?.state.value, reload };
}
