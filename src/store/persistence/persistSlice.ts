import type { Reducer } from '@reduxjs/toolkit';
import { getStoredState, type PersistedState, persistReducer } from 'redux-persist';

import type { KeyValueStoragePort } from '../../ports/keyValueStorage';

const STORED_FORMAT_VERSION = 1;

export interface PersistenceOptions {
  storage: KeyValueStoragePort;
  onWriteFailure: () => void;
}

/**
 * Stores `slice` under its own versioned key. After a failed or slow read, redux-persist would write
 * the initial state over the stored value, so the key is writable only once it has loaded.
 */
export function persistSlice<State extends object>(
  slice: { name: string; reducer: Reducer<State> },
  { storage, onWriteFailure }: PersistenceOptions,
) {
  let isLoaded = false;

  return persistReducer<State>(
    {
      key: slice.name,
      version: STORED_FORMAT_VERSION,
      timeout: 0,
      writeFailHandler: onWriteFailure,
      async getStoredState(config) {
        const storedState = await getStoredState(config);
        isLoaded = true;
        return storedState as PersistedState;
      },
      storage: {
        getItem: (key: string) => storage.getItem(key),
        removeItem: (key: string) => storage.removeItem(key),
        async setItem(key: string, value: string) {
          if (!isLoaded) {
            throw new Error(`Refusing to overwrite key ${key}, which failed to load`);
          }
          await storage.setItem(key, value);
        },
      },
    },
    slice.reducer,
  );
}
