import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import {
  isWalking,
  type StorageIndexState,
  type StorageIndexStore,
} from '../../../domain/storage/storageIndexStore';
import { useIndexRefresh, useIndexStore } from '../../../hooks/useStorageIndex';
import type { Unsubscribe } from '../../../ports/lifecycle';

export const SCAN_REFRESH_INTERVAL_MS = 2000;

/**
 * Reports the current state and each later one, but the progress of a walk only once per
 * `SCAN_REFRESH_INTERVAL_MS`, so that a search has time to finish between two reports.
 */
export function subscribeToIndex(
  indexStore: Pick<StorageIndexStore, 'getState' | 'subscribe'>,
  listener: (state: StorageIndexState) => void,
): Unsubscribe {
  let lastReportMs = -Infinity;

  function reportState(): void {
    const state = indexStore.getState();
    if (!isWalking(state) || performance.now() - lastReportMs >= SCAN_REFRESH_INTERVAL_MS) {
      lastReportMs = performance.now();
      listener(state);
    }
  }

  reportState();
  return indexStore.subscribe(reportState);
}

/** Like `useStorageIndex`, but follows a walk slowly, and pauses while the screen is covered. */
export function useThrottledIndex(): StorageIndexState {
  const indexStore = useIndexStore();
  const [indexState, setIndexState] = useState(indexStore.getState);
  useIndexRefresh();
  useFocusEffect(useCallback(() => subscribeToIndex(indexStore, setIndexState), [indexStore]));
  return indexState;
}
