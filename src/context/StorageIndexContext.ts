import { useFocusEffect } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { createRequiredContext } from './createRequiredContext';
import type { StorageIndexState, StorageIndexStore } from '../domain/storage/storageIndexStore';

export const [IndexStoreProvider, useIndexStore] =
  createRequiredContext<StorageIndexStore>('IndexStoreProvider');

/**
 * Subscribes to the storage index, and builds it if it is absent or partial when the screen gains
 * focus. Call it below `StorageAccessGate`.
 */
export function useStorageIndex(): StorageIndexState {
  const indexStore = useIndexStore();
  useFocusEffect(indexStore.ensureIndex);
  return useSyncExternalStore(indexStore.subscribe, indexStore.getState);
}
