import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { subscribeToIndex } from './subscribeToIndex';
import { useIndexRefresh, useIndexStore } from '../../../context/StorageIndexContext';
import type { StorageIndexState } from '../../../domain/storage/storageIndexStore';

/** Like `useStorageIndex`, but follows a walk slowly, and pauses while the screen is covered. */
export function useThrottledIndex(): StorageIndexState {
  const indexStore = useIndexStore();
  const [indexState, setIndexState] = useState(indexStore.getState);
  useIndexRefresh();
  useFocusEffect(useCallback(() => subscribeToIndex(indexStore, setIndexState), [indexStore]));
  return indexState;
}
