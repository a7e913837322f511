import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createAppStore';
import { showError } from './messageSlice';
import { checkCollectionLoaded } from './persistence/persistenceFaultsSlice';
import type { MuteRule } from '../ports/notifications';

export interface AppIdentity {
  packageName: string;
  appLabel: string;
}

export interface MutedApp extends AppIdentity, MuteRule {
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
 * Resolves to false, after showing the error, if nothing was updated.
 */
function updateMutedApps(update: (apps: MutedApp[]) => MutedApp[]): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { services, muteTasks }) =>
    muteTasks.runTask(async () => {
      if (!dispatch(checkCollectionLoaded('mutedApps'))) {
        return false;
      }
      const apps = update(getState().mutedApps.apps);
      try {
        await services.notifications.setMuteRules(apps);
        dispatch(mutedAppsSlice.actions.setMutedApps(apps));
        return true;
      } catch (error) {
        dispatch(showError('setMuteRules', error, { code: 'mutedAppsUnsaved' }));
        return false;
      }
    });
}

/** An app that is already muted takes the new rule, and keeps its position and `mutedAt`. */
export function muteApp(app: AppIdentity & MuteRule): AppThunk<Promise<boolean>> {
  return updateMutedApps((apps) => {
    const previous = apps.find(({ packageName }) => packageName === app.packageName);
    return previous
      ? apps.map((other) => (other === previous ? { ...previous, ...app } : other))
      : [{ ...app, mutedAt: new Date().toISOString() }, ...apps];
  });
}

export function unmuteApp(packageName: string): AppThunk<Promise<boolean>> {
  return updateMutedApps((apps) => apps.filter((app) => app.packageName !== packageName));
}

/** Writes the stored list to the listener service. */
export function syncMutedApps(): AppThunk<Promise<boolean>> {
  return updateMutedApps((apps) => apps);
}
