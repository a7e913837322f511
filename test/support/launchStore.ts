import { waitUntil } from './waitUntil';
import { createAppStore } from '../../src/store/createAppStore';
import { syncMutedApps } from '../../src/store/mutedAppsSlice';
import { syncNotificationHistory } from '../../src/store/notificationHistorySlice';
import { createFakeServices } from '../fakes/createFakeServices';

/** Runs the app's launch sequence without rendering. A second call with the same services is a restart. */
export async function launchStore(serviceOverrides = {}) {
  const services = { ...createFakeServices(), ...serviceOverrides };
  const { store, persistor, database, indexStores } = createAppStore(services);

  /** Resolves once the writes that `action` causes have settled. */
  async function dispatchAndFlush(action) {
    await store.dispatch(action);
    await persistor.flush();
  }

  await waitUntil(() => persistor.getState().bootstrapped);
  await dispatchAndFlush(syncMutedApps());
  await dispatchAndFlush(syncNotificationHistory());
  return { services, database, indexStores, getState: store.getState, dispatchAndFlush };
}
