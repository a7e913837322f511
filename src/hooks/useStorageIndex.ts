import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useIndexStores } from '../context/StorageIndexContext';
import { useVolume } from '../context/VolumeContext';
import {
  isWalking,
  type StorageIndexState,
  type StorageIndexStore,
} from '../domain/storage/storageIndexStore';
import { useAppDispatch } from '../store/hooks';
import { refreshDiskSpace } from '../store/storageStatusSlice';

/** The index store of the volume of `useVolume`. */
export function useIndexStore(): StorageIndexStore {
  return useIndexStores().getStore(useVolume());
}

/** Makes the index and the free space current each time the screen becomes visible. */
export function useIndexRefresh(): void {
  const dispatch = useAppDispatch();
  const indexStore = useIndexStore();
  const isVisible = useIsScreenVisible();
  useEffect(() => {
    if (isVisible) {
      indexStore.ensureIndex();
      dispatch(refreshDiskSpace());
    }
  }, [dispatch, indexStore, isVisible]);
}

/**
 * Subscribes to the storage index and keeps it current. Call it below `StorageAccessGate`. A hidden
 * screen does not render the progress of a walk, which would take the thread from that walk.
 */
export function useStorageIndex(): StorageIndexState {
  const indexStore = useIndexStore();
  const isVisible = useIsScreenVisible();
  const subscribeToIndex = useCallback(
    (listener: () => void) =>
      indexStore.subscribe(() => {
        if (isVisible || !isWalking(indexStore.getState())) {
          listener();
        }
      }),
    [indexStore, isVisible],
  );
  useIndexRefresh();
  return useSyncExternalStore(subscribeToIndex, indexStore.getState);
}
