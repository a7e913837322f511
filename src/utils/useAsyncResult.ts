import { useEffect, useState } from 'react';

export type AsyncResult<Value> =
  | { status: 'loading'; value: Value | undefined }
  | { status: 'loaded'; value: Value }
  | { status: 'failed'; value: undefined };

type Loader<Value> = (signal: AbortSignal) => Promise<Value>;

/**
 * Calls `load`, which must be memoized, and calls it again whenever it changes; the earlier call is
 * then aborted and ignored. While `loading`, `value` is the result of the previous call.
 */
export function useAsyncResult<Value>(load: Loader<Value>): AsyncResult<Value> {
  const [settled, setSettled] = useState<{ load: Loader<Value>; result: AsyncResult<Value> }>();

  useEffect(() => {
    const controller = new AbortController();
    function settle(result: AsyncResult<Value>): void {
      if (!controller.signal.aborted) {
        setSettled({ load, result });
      }
    }
    load(controller.signal).then(
      (value) => settle({ status: 'loaded', value }),
      () => settle({ status: 'failed', value: undefined }),
    );
    return () => controller.abort();
  }, [load]);

  return settled?.load === load
    ? settled.result
    : { status: 'loading', value: settled?.result.value };
}
