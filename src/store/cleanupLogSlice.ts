import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { type JournalEntry, MAX_CLEANUP_COUNT } from '../domain/journal/journal';
import { sumSizes } from '../domain/storage/storageIndex';

/** Keeps a full log far below the storage limit of one row. */
const MAX_FAILED_PATH_COUNT = 20;

export const CLEANUP_TOOLS = ['junkScan', 'files', 'freeSpace', 'compressor', 'trash'] as const;

export type CleanupTool = (typeof CLEANUP_TOOLS)[number];

export interface Cleanup {
  /** Also the key of its entries in the journal. */
  id: string;
  at: string;
  /** Absent from the logs of release 1.0.0. */
  tool?: CleanupTool;
}

/** The totals of a cleanup's journal entries, which stay available if the database fails. */
export interface CleanupLog extends Cleanup {
  itemCount: number;
  freedBytes: number;
  /** The size of the items that went to the trash. Absent if none did. */
  trashedBytes?: number;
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

interface CleanupOutcomes {
  cleanup: Cleanup;
  journalEntries?: JournalEntry[];
  failures?: { path: string }[];
}

const initialState: CleanupLogState = { entries: [], totalFreedBytes: 0 };

export const cleanupLogSlice = createSlice({
  name: 'cleanupLog',
  initialState,
  reducers: {
    /** Adds outcomes to the log of `cleanup`, which its first outcomes create. */
    extendCleanupLog(state, action: PayloadAction<CleanupOutcomes>) {
      const { cleanup, journalEntries = [], failures = [] } = action.payload;
      let log = state.entries.find(({ id }) => id === cleanup.id);
      if (!log) {
        log = { ...cleanup, itemCount: 0, freedBytes: 0, failedCount: 0, failedPaths: [] };
        state.entries = [log, ...state.entries].slice(0, MAX_CLEANUP_COUNT);
      }
      const freedBytes = journalEntries.reduce((total, entry) => total + entry.freedBytes, 0);
      const failedPaths = log.failedPaths.concat(failures.map((failure) => failure.path));
      log.itemCount += journalEntries.length;
      log.freedBytes += freedBytes;
      const trashedEntries = journalEntries.filter((entry) => entry.action === 'trashed');
      if (trashedEntries.length > 0) {
        log.trashedBytes = (log.trashedBytes ?? 0) + sumSizes(trashedEntries);
      }
      log.failedCount += failures.length;
      log.failedPaths = failedPaths.slice(0, MAX_FAILED_PATH_COUNT);
      state.totalFreedBytes += freedBytes;
    },
    clearCleanupLog: () => initialState,
  },
});

export const { extendCleanupLog, clearCleanupLog } = cleanupLogSlice.actions;
