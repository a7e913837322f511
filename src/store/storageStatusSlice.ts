import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createAppStore';
import { showError } from './messageSlice';
import type { DatabaseFault } from '../domain/database/database';
import { findVolume } from '../domain/storage/volumes';
import type { DiskSpace, Volume } from '../ports/fileSystem';
import type { StorageAccess } from '../ports/permissions';
import { createErrorHandler } from '../utils/errors';

interface StorageStatus {
  /** Null until it has been read. */
  access: StorageAccess | null;
  /** The mounted volumes, with the internal one first. */
  volumes: Volume[];
  /** Lacks a volume whose figures are unread or unreadable. */
  diskSpaceByRootPath: Record<string, DiskSpace | undefined>;
  databaseFault: DatabaseFault | null;
}

const initialState: StorageStatus = {
  access: null,
  volumes: [],
  diskSpaceByRootPath: {},
  databaseFault: null,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    setAccess(state, action: PayloadAction<StorageAccess>) {
      state.access = action.payload;
    },
    setVolumes(state, action: PayloadAction<Volume[]>) {
      state.volumes = action.payload;
    },
    setDiskSpace(state, action: PayloadAction<{ volume: Volume; diskSpace?: DiskSpace }>) {
      state.diskSpaceByRootPath[action.payload.volume.rootPath] = action.payload.diskSpace;
    },
    setDatabaseFault(state, action: PayloadAction<DatabaseFault | null>) {
      state.databaseFault = action.payload;
    },
  },
});

export const { setDatabaseFault, setVolumes } = storageStatusSlice.actions;
const { setAccess, setDiskSpace } = storageStatusSlice.actions;

export function refreshDiskSpace(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileSystem } }) => {
    for (const volume of getState().storageStatus.volumes) {
      const diskSpace = await fileSystem
        .getDiskSpace(volume)
        .catch(createErrorHandler('getDiskSpace'));
      dispatch(setDiskSpace({ volume, diskSpace }));
    }
  };
}

/** Reads the mounted volumes and their free space, and discards the index of a removed one. */
export function refreshVolumes(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { fileSystem }, indexStores }) => {
    const removableVolumes = await fileSystem
      .listRemovableVolumes()
      .catch(createErrorHandler('listVolumes', []));
    const volumes = [fileSystem.internalVolume, ...removableVolumes];
    const previousVolumes = getState().storageStatus.volumes;
    if (JSON.stringify(volumes) !== JSON.stringify(previousVolumes)) {
      dispatch(setVolumes(volumes));
      for (const volume of previousVolumes.filter(
        ({ rootPath }) => !findVolume(volumes, rootPath),
      )) {
        indexStores.getStore(volume).discardIndex();
        dispatch(setDiskSpace({ volume }));
      }
    }
    await dispatch(refreshDiskSpace());
  };
}

/** Reads the access level. A change discards the indexes, which were built under the old level. */
export function refreshStorageAccess(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services, indexStores }) => {
    const access = await services.permissions
      .getStorageAccess()
      .catch(createErrorHandler('getStorageAccess', 'none'));
    if (access !== getState().storageStatus.access) {
      indexStores.listStores().forEach((store) => store.discardIndex());
      dispatch(setAccess(access));
    }
  };
}

export function requestStorageAccess(access: 'all' | 'media'): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { permissions } }) => {
    const request =
      access === 'all' ? permissions.requestAllFilesAccess() : permissions.requestMediaAccess();
    await request.catch((error) => {
      dispatch(showError('requestStorageAccess', error, { code: 'accessPageUnavailable' }));
    });
    await dispatch(refreshStorageAccess());
  };
}
