import { useLayoutEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ErrorBoundary } from './components/ErrorBoundary';
import { MessageSnackbar } from './components/MessageSnackbar';
import { OverlayHost } from './components/Overlay';
import { RestoreDialog } from './components/storage/RestoreDialog';
import { AppThemeProvider } from './context/AppThemeProvider';
import { DatabaseProvider } from './context/DatabaseContext';
import { DoubleTapGuardProvider } from './context/DoubleTapGuardContext';
import { FooterHeightProvider } from './context/FooterHeightContext';
import { JobStoreProvider } from './context/JobStoreContext';
import { ServicesProvider } from './context/ServicesContext';
import { IndexStoresProvider } from './context/StorageIndexContext';
import { VolumeProvider } from './context/VolumeContext';
import { useCrashRecovery } from './hooks/useCrashRecovery';
import { useLocaleSync } from './hooks/useLocaleSync';
import { useNotificationSync } from './hooks/useNotificationSync';
import { useRestore } from './hooks/useRestore';
import { useStorageStatusSync } from './hooks/useStorageStatusSync';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './ports/services';
import { createAppStore } from './store/createAppStore';

export function App({ services }: { services: Services }) {
  const [{ store, persistor, database, indexStores, jobStore, diagnosticsLog }] = useState(() =>
    createAppStore(services),
  );
  // A layout effect runs before the first read of the stored records can fail.
  useLayoutEffect(() => diagnosticsLog.startRecording(), [diagnosticsLog]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesProvider value={services}>
          <DatabaseProvider value={database}>
            <IndexStoresProvider value={indexStores}>
              <StoreProvider store={store}>
                <PersistGate persistor={persistor}>
                  <VolumeProvider value={services.fileSystem.internalVolume}>
                    <JobStoreProvider value={jobStore}>
                      <AppContent />
                    </JobStoreProvider>
                  </VolumeProvider>
                </PersistGate>
              </StoreProvider>
            </IndexStoresProvider>
          </DatabaseProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Mounts once the stored records have loaded. */
function AppContent() {
  const localeKey = useLocaleSync();
  const restore = useRestore();
  useNotificationSync();
  useStorageStatusSync();
  useCrashRecovery();

  if (localeKey === null) {
    return null;
  }
  return (
    <AppThemeProvider>
      <DoubleTapGuardProvider>
        <FooterHeightProvider>
          <OverlayHost>
            <ErrorBoundary>
              <RootNavigator localeKey={localeKey} />
            </ErrorBoundary>
            <RestoreDialog restore={restore} />
          </OverlayHost>
          <MessageSnackbar key={localeKey} onUndo={restore.startRestore} />
        </FooterHeightProvider>
      </DoubleTapGuardProvider>
    </AppThemeProvider>
  );
}
