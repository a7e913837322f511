import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createAppStore';
import { showMessage } from './messageSlice';
import type { EntryMove } from '../domain/storage/indexUpdates';
import { DEFAULT_LARGE_FILE_MB } from '../domain/storage/storageSnapshot';
import { getParentPath } from '../utils/paths';

export const MIN_LARGE_FILE_MB = 10;
export const MAX_LARGE_FILE_MB = 500;

export interface Settings {
  theme: 'system' | 'light' | 'dark';
  /** An integer from `MIN_LARGE_FILE_MB` to `MAX_LARGE_FILE_MB`. */
  largeFileMb: number;
  keepOriginalDefault: boolean;
  speakerMaxVolumeConsent: boolean;
  /** Absolute paths that are never offered for deletion, with everything below them. */
  excludedPaths: string[];
  /** True from a load that found `excludedPaths` damaged until the user acknowledges the loss. */
  hasLostExcludedPaths?: boolean;
}

const initialState: Settings = {
  theme: 'system',
  largeFileMb: DEFAULT_LARGE_FILE_MB,
  keepOriginalDefault: true,
  speakerMaxVolumeConsent: false,
  excludedPaths: [],
};

/** Returns where `path` is after a move of it or of an ancestor. The source paths are lowercase. */
function resolveMovedPath(path: string, targetPathBySourcePath: Map<string, string>): string {
  for (let prefix = path; prefix !== '/'; prefix = getParentPath(prefix)) {
    const targetPath = targetPathBySourcePath.get(prefix.toLowerCase());
    if (targetPath) {
      return targetPath + path.slice(prefix.length);
    }
  }
  return path;
}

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
    moveExcludedPaths(state, action: PayloadAction<EntryMove[]>) {
      const targetPathBySourcePath = new Map(
        action.payload.map(({ sourcePath, target }) => [sourcePath.toLowerCase(), target.path]),
      );
      const paths = state.excludedPaths.map((path) =>
        resolveMovedPath(path, targetPathBySourcePath),
      );
      state.excludedPaths = [...new Set(paths)];
    },
  },
});

export const {
  updateSettings,
  removeExcludedPath,
  moveExcludedPaths,
  acknowledgeLostExcludedPaths,
} = settingsSlice.actions;

export function excludePath(path: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(settingsSlice.actions.addExcludedPath(path));
    dispatch(showMessage("It won't be shown again. You can change this in Settings."));
  };
}
