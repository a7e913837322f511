import { useState } from 'react';

import { useExclusiveTask } from './useExclusiveTask';
import type { RestoreResult } from '../domain/operations/restoreItems';
import type { TrashItem } from '../domain/trash/trashLayout';
import { describeRestore } from '../i18n/describeDeletion';
import { useAppDispatch } from '../store/hooks';
import { showMessage } from '../store/messageSlice';
import { runRestore } from '../store/storageOperations';

type RestoreState =
  | { status: 'idle' }
  | { status: 'running'; processedCount: number; totalCount: number }
  | { status: 'failed'; result: RestoreResult };

export type Restore = ReturnType<typeof useRestore>;

/** Restores items of the trash. `RestoreDialog` shows its progress and failures. */
export function useRestore(onFinished?: (result: RestoreResult) => void) {
  const dispatch = useAppDispatch();
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<RestoreState>({ status: 'idle' });

  function startRestore(items: readonly TrashItem[]): void {
    function onProgress(processedCount: number): void {
      setState({ status: 'running', processedCount, totalCount: items.length });
    }

    runTask(async (signal) => {
      onProgress(0);
      const result = await dispatch(runRestore(items, { signal, onProgress }));
      if (result.failures.length > 0) {
        setState({ status: 'failed', result });
      } else {
        setState({ status: 'idle' });
        dispatch(showMessage(describeRestore(result)));
      }
      onFinished?.(result);
    });
  }

  return {
    state,
    startRestore,
    cancelRestore: abortTask,
    dismissFailures: () => setState({ status: 'idle' }),
  };
}
