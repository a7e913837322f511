import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { cleanupLogSlice } from './cleanupLogSlice';
import { messageSlice, showMessage } from './messageSlice';
import { type PersistenceOptions, persistSlice } from './persistence/persistSlice';
import { settingsSlice } from './settingsSlice';
import { storageStatusSlice } from './storageStatusSlice';
import { testSessionsSlice } from './testSessionsSlice';
import {
  createStorageIndexStore,
  type StorageIndexStore,
} from '../domain/storage/storageIndexStore';
import type { Services } from '../ports/services';

interface ThunkDependencies {
  services: Services;
  indexStore: StorageIndexStore;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

function createRootReducer(persistenceOptions: PersistenceOptions) {
  return combineReducers({
    settings: persistSlice(settingsSlice, persistenceOptions),
    cleanupLog: persistSlice(cleanupLogSlice, persistenceOptions),
    testSessions: persistSlice(testSessionsSlice, persistenceOptions),
    storageStatus: storageStatusSlice.reducer,
    message: messageSlice.reducer,
  });
}

export function createAppStore(services: Services) {
  const indexStore = createStorageIndexStore(services.fileSystem);

  function showWriteFailure(): void {
    store.dispatch(showMessage("Couldn't save your latest settings or history on this phone."));
  }

  const store = configureStore({
    reducer: createRootReducer({
      storage: services.keyValueStorage,
      onWriteFailure: showWriteFailure,
    }),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { services, indexStore } },
        // Both checks traverse the whole state on each action, and redux-persist fails the first.
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  return { store, indexStore, persistor: persistStore(store) };
}
