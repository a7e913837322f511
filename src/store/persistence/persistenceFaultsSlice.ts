import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { CollectionName } from './storedFormats';
import type { AppThunk, RootState } from '../createAppStore';
import { showMessage } from '../messageSlice';

export type PersistenceFault = 'unreadable' | 'newerVersion' | 'corrupt' | 'unsaved';

const initialState: Record<CollectionName, PersistenceFault | null> = {
  settings: null,
  cleanupLog: null,
  testSessions: null,
  mutedApps: null,
  notificationHistory: null,
};

/** The current fault of each stored collection. `corrupt` outlasts the write that repairs a slice. */
export const persistenceFaultsSlice = createSlice({
  name: 'persistenceFaults',
  initialState,
  reducers: {
    setFaults(state, action: PayloadAction<Partial<typeof initialState>>) {
      Object.assign(state, action.payload);
    },
  },
});

/** Records `fault` for the banners in Settings and shows it as a message. Null clears the fault. */
export function reportFault(name: CollectionName, fault: PersistenceFault | null): AppThunk<void> {
  return (dispatch) => {
    dispatch(persistenceFaultsSlice.actions.setFaults({ [name]: fault }));
    if (fault) {
      dispatch(showMessage({ code: 'persistenceFault', collectionName: name, fault }));
    }
  };
}

/** Returns why the state has defaults in place of the stored collection, or null if it has loaded. */
export function selectLoadFault(state: RootState, name: CollectionName): PersistenceFault | null {
  const fault = state.persistenceFaults[name];
  return fault === 'unreadable' || fault === 'newerVersion' ? fault : null;
}

/** Returns whether the collection has loaded. If it has not, tells the user why. */
export function checkCollectionLoaded(name: CollectionName): AppThunk<boolean> {
  return (dispatch, getState) => {
    const fault = selectLoadFault(getState(), name);
    if (fault) {
      dispatch(reportFault(name, fault));
    }
    return fault === null;
  };
}
