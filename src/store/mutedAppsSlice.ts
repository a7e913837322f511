import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createAppStore';
import { showError } from './messageSlice';
import { checkCollectionLoaded } from './persistence/persistenceFaultsSlice';

export interface AppIdentity {
  packageName: string;
  appLabel: string;
}

export interface MutedApp extends AppIdentity {
  mutedAt: string;
}

/** Newest first. */
const initialState: { apps: MutedApp[] } = { apps: [] };

export const mutedAppsSlice = createSlice({
  name: 'mutedApps',
  initialState,
  reducers: {
    setMutedApps(state, action: PayloadAction<MutedApp[]>) {
      state.apps = action.payload;
    },
  },
});

/**
 * Updates the listener service first, so that the screen never shows a change that has no effect.
 * A list that failed to load is empty, and must not replace the service's copy.
 */
function updateMutedApps(update: (apps: MutedApp[]) => MutedApp[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { services, muteTasks }) =>
    muteTasks.runTask(async () => {
      if (!dispatch(checkCollectionLoaded('mutedApps'))) {
        return;
      }
      const apps = update(getState().mutedApps.apps);
      try {
        await services.notifications.setMutedPackages(apps.map((app) => app.packageName));
        dispatch(mutedAppsSlice.actions.setMutedApps(apps));
      } catch (error) {
        dispatch(showError('setMutedPackages', error, { code: 'mutedAppsUnsaved' }));
      }
    });
}

function omitApp(apps: MutedApp[], packageName: string): MutedApp[] {
  return apps.filter((app) => app.packageName !== packageName);
}

export function muteApp({ packageName, appLabel }: AppIdentity): AppThunk<Promise<void>> {
  const mutedApp = { packageName, appLabel, mutedAt: new Date().toISOString() };
  return updateMutedApps((apps) => [mutedApp, ...omitApp(apps, packageName)]);
}

export function unmuteApp(packageName: string): AppThunk<Promise<void>> {
  return updateMutedApps((apps) => omitApp(apps, packageName));
}

/** Writes the stored list to the listener service. */
export function syncMutedApps(): AppThunk<Promise<void>> {
  return updateMutedApps((apps) => apps);
}
