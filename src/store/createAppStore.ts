import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';

import { cleanupLogSlice } from './cleanupLogSlice';
import { createDiagnosticsLog, type DiagnosticsLog } from './diagnosticsLog';
import { messageSlice } from './messageSlice';
import { mutedAppsSlice } from './mutedAppsSlice';
import { notificationHistorySlice } from './notificationHistorySlice';
import { createHistoryPages, type HistoryPages } from './persistence/historyPages';
import { persistenceFaultsSlice, reportFault } from './persistence/persistenceFaultsSlice';
import { createSlicePersistence, type SlicePersistence } from './persistence/slicePersistence';
import { settingsSlice } from './settingsSlice';
import { setDatabaseFault, setVolumes, storageStatusSlice } from './storageStatusSlice';
import { testSessionsSlice } from './testSessionsSlice';
import { trashSlice } from './trashSlice';
import { createJobStore, type JobStore } from '../domain/compressionQueue/jobStore';
import { createDatabase, type Database } from '../domain/database/database';
import { createIndexStores, type IndexStores } from '../domain/storage/storageIndexStore';
import type { Services } from '../ports/services';
import { createSerialQueue, type SerialQueue } from '../utils/serialQueue';

interface ThunkDependencies {
  services: Services;
  database: Database;
  indexStores: IndexStores;
  jobStore: JobStore;
  /** Serializes the runs of the compression queue. */
  encodingTasks: SerialQueue;
  /** Keeps the recovery of replacements from overlapping a running one. */
  replacementTasks: SerialQueue;
  historyPages: HistoryPages;
  /** Serializes the thunks that use `historyPages`. */
  historyTasks: SerialQueue;
  /** Serializes the thunks that read and then write the muted apps. */
  muteTasks: SerialQueue;
  diagnosticsLog: DiagnosticsLog;
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkDependencies, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Result, RootState, ThunkDependencies, UnknownAction>;

function createRootReducer({ persistSlice }: SlicePersistence) {
  return combineReducers({
    settings: persistSlice(settingsSlice),
    cleanupLog: persistSlice(cleanupLogSlice),
    testSessions: persistSlice(testSessionsSlice),
    mutedApps: persistSlice(mutedAppsSlice),
    notificationHistory: notificationHistorySlice.reducer,
    persistenceFaults: persistenceFaultsSlice.reducer,
    storageStatus: storageStatusSlice.reducer,
    trash: trashSlice.reducer,
    message: messageSlice.reducer,
  });
}

export function createAppStore(services: Services) {
  const indexStores = createIndexStores(services.fileSystem);
  const database = createDatabase(services.database, {
    onFaultChange(fault): void {
      store.dispatch(setDatabaseFault(fault));
    },
  });
  const jobStore = createJobStore(database);
  const dependencies: ThunkDependencies = {
    services,
    database,
    indexStores,
    jobStore,
    encodingTasks: createSerialQueue(),
    replacementTasks: createSerialQueue(),
    historyPages: createHistoryPages(services.keyValueStorage),
    historyTasks: createSerialQueue(),
    muteTasks: createSerialQueue(),
    diagnosticsLog: createDiagnosticsLog(services),
  };
  const persistence = createSlicePersistence(services.keyValueStorage, (name, fault): void => {
    store.dispatch(reportFault(name, fault));
  });

  const store = configureStore({
    reducer: createRootReducer(persistence),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse the whole state on each action, and redux-persist fails the first.
        serializableCheck: false,
        immutableCheck: false,
      }),
  });
  store.dispatch(setVolumes([services.fileSystem.internalVolume]));
  const persistor = persistStore(store);

  services.lifecycle.addForegroundListener(() => {
    // redux-persist writes on a timer, and Android pauses timers in the background.
    persistor.flush();
    persistence.retryFailedWrites();
  });
  return {
    store,
    database,
    indexStores,
    jobStore,
    persistor,
    diagnosticsLog: dependencies.diagnosticsLog,
  };
}
