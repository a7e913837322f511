import { useEffect, useSyncExternalStore } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';
import { useIndexStores } from '../context/StorageIndexContext';
import { useVolume } from '../context/VolumeContext';
import type { StorageIndexState, StorageIndexStore } from '../domain/storage/storageIndexStore';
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

/** Subscribes to the storage index and keeps it current. Call it below `StorageAccessGate`. */
export function useStorageIndex(): StorageIndexState {
  const indexStore = useIndexStore();
  useIndexRefresh();
  return useSyncExternalStore(indexStore.subscribe, indexStore.getState);
}
