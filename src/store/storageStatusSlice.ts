import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createAppStore';
import { showMessage } from './messageSlice';
import type { DatabaseFault } from '../domain/database/database';
import type { DiskSpace } from '../ports/fileSystem';
import type { StorageAccess } from '../ports/permissions';

interface StorageStatus {
  /** Null until it has been read. */
  access: StorageAccess | null;
  /** Null until it has been read. */
  diskSpace: DiskSpace | null;
  databaseFault: DatabaseFault | null;
}

const initialState: StorageStatus = { access: null, diskSpace: null, databaseFault: null };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    setAccess(state, action: PayloadAction<StorageAccess>) {
      state.access = action.payload;
    },
    setDiskSpace(state, action: PayloadAction<DiskSpace | null>) {
      state.diskSpace = action.payload;
    },
    setDatabaseFault(state, action: PayloadAction<DatabaseFault | null>) {
      state.databaseFault = action.payload;
    },
  },
});

export const { setDatabaseFault } = storageStatusSlice.actions;
const { setAccess, setDiskSpace } = storageStatusSlice.actions;

export function refreshDiskSpace(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(setDiskSpace(await services.fileSystem.getDiskSpace().catch(() => null)));
  };
}

/** Reads the access level. A change discards the index, which was built under the old level. */
export function refreshStorageAccess(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, indexStore }) => {
    const access = await services.permissions.getStorageAccess().catch(() => 'none' as const);
    if (access !== getState().storageStatus.access) {
      indexStore.discardIndex();
      dispatch(setAccess(access));
    }
  };
}

export function requestStorageAccess(access: 'all' | 'media'): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { permissions } }) => {
    const request =
      access === 'all' ? permissions.requestAllFilesAccess() : permissions.requestMediaAccess();
    await request.catch(() => {
      dispatch(showMessage('Open Android Settings, then Apps, Sparebyte, Permissions.'));
    });
    await dispatch(refreshStorageAccess());
  };
}
