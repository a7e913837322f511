import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import type { AppThunk } from './createAppStore';
import { showMessage } from './messageSlice';
import { updateExclusions } from '../domain/junk/updateExclusions';
import type { LanguageSetting } from '../domain/locale/resolveLocale';
import type { StorageChange } from '../domain/storage/storageChange';
import { DEFAULT_LARGE_FILE_MB } from '../domain/storage/storageSnapshot';

export const MIN_LARGE_FILE_MB = 10;
export const MAX_LARGE_FILE_MB = 500;

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  language: LanguageSetting;
  /** An integer from `MIN_LARGE_FILE_MB` to `MAX_LARGE_FILE_MB`. */
  largeFileMb: number;
  keepOriginalDefault: boolean;
  speakerMaxVolumeConsent: boolean;
  /** Absolute paths that are never offered for deletion, with everything below them. */
  excludedPaths: string[];
  /** True from a load that found `excludedPaths` damaged until the user acknowledges the loss. */
  hasLostExcludedPaths?: boolean;
  /** The free space that the user needs on the internal volume. `setAt` is ISO 8601. */
  spaceTarget?: { freeBytes: number; setAt: string };
}

const initialState: Settings = {
  theme: 'system',
  language: 'system',
  largeFileMb: DEFAULT_LARGE_FILE_MB,
  keepOriginalDefault: true,
  speakerMaxVolumeConsent: false,
  excludedPaths: [],
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    updateSettings(state, action: PayloadAction<Partial<Omit<Settings, 'excludedPaths'>>>) {
      Object.assign(state, action.payload);
    },
    addExcludedPath(state, action: PayloadAction<string>) {
      if (!state.excludedPaths.includes(action.payload)) {
        state.excludedPaths.push(action.payload);
      }
    },
    removeExcludedPath(state, action: PayloadAction<string>) {
      state.excludedPaths = state.excludedPaths.filter((path) => path !== action.payload);
    },
    acknowledgeLostExcludedPaths(state) {
      state.hasLostExcludedPaths = false;
    },
    updateExcludedPaths(state, action: PayloadAction<StorageChange[]>) {
      const paths = updateExclusions(state.excludedPaths, action.payload);
      // A new array restarts the searches of Free up space.
      if (!shallowEqual(paths, state.excludedPaths)) {
        state.excludedPaths = paths;
      }
    },
  },
});

export const {
  updateSettings,
  removeExcludedPath,
  updateExcludedPaths,
  acknowledgeLostExcludedPaths,
} = settingsSlice.actions;

export function excludePath(path: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(settingsSlice.actions.addExcludedPath(path));
    dispatch(showMessage({ code: 'pathExcluded' }));
  };
}
