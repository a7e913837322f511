import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import type { DeletionResult } from '../domain/storage/deleteEntries';

const MAX_LOG_COUNT = 100;
/** Keeps a full log far below the storage limit of one row. */
const MAX_FAILED_PATH_COUNT = 20;

export interface CleanupLog {
  id: string;
  at: string;
  itemCount: number;
  freedBytes: number;
  failedCount: number;
  /** The first `MAX_FAILED_PATH_COUNT` of the `failedCount` paths. */
  failedPaths: string[];
}

interface CleanupLogState {
  /** Newest first. */
  entries: CleanupLog[];
  /** Includes the cleanups that no longer fit in `entries`. */
  totalFreedBytes: number;
}

const initialState: CleanupLogState = { entries: [], totalFreedBytes: 0 };

export const cleanupLogSlice = createSlice({
  name: 'cleanupLog',
  initialState,
  reducers: {
    addCleanupLog: {
      prepare: ({ deletedPaths, freedBytes, failures }: DeletionResult) => ({
        payload: {
          id: nanoid(),
          at: new Date().toISOString(),
          itemCount: deletedPaths.length,
          freedBytes,
          failedCount: failures.length,
          failedPaths: failures.slice(0, MAX_FAILED_PATH_COUNT).map((failure) => failure.path),
        },
      }),
      reducer(state, action: PayloadAction<CleanupLog>) {
        state.entries = [action.payload, ...state.entries].slice(0, MAX_LOG_COUNT);
        state.totalFreedBytes += action.payload.freedBytes;
      },
    },
    clearCleanupLog: () => initialState,
  },
});

export const { addCleanupLog, clearCleanupLog } = cleanupLogSlice.actions;
