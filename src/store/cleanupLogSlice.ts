import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  type JournalEntry,
  MAX_CLEANUP_COUNT,
  type RestoredTotal,
} from '../domain/journal/journal';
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
  /** The part of `freedBytes` that was freed on a card or drive. Absent if none was. */
  cardFreedBytes?: number;
  /** The size of the items that went to the trash. Absent if none did. */
  trashedBytes?: number;
  /** The part of `trashedBytes` that has been restored since. Absent if no item was. */
  restoredBytes?: number;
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
  /** Those of `journalEntries` whose path is on a card or drive. */
  cardEntries?: JournalEntry[];
  failures?: { path: string }[];
}

function sumFreedBytes(entries: JournalEntry[]): number {
  return entries.reduce((total, entry) => total + entry.freedBytes, 0);
}

const initialState: CleanupLogState = { entries: [], totalFreedBytes: 0 };

export const cleanupLogSlice = createSlice({
  name: 'cleanupLog',
  initialState,
  reducers: {
    /** Adds outcomes to the log of `cleanup`, which its first outcomes create. */
    extendCleanupLog(state, action: PayloadAction<CleanupOutcomes>) {
      const { cleanup, journalEntries = [], cardEntries = [], failures = [] } = action.payload;
      let log = state.entries.find(({ id }) => id === cleanup.id);
      if (!log) {
        log = { ...cleanup, itemCount: 0, freedBytes: 0, failedCount: 0, failedPaths: [] };
        state.entries = [log, ...state.entries].slice(0, MAX_CLEANUP_COUNT);
      }
      const freedBytes = sumFreedBytes(journalEntries);
      const failedPaths = log.failedPaths.concat(failures.map((failure) => failure.path));
      log.itemCount += journalEntries.length;
      log.freedBytes += freedBytes;
      if (cardEntries.length > 0) {
        log.cardFreedBytes = (log.cardFreedBytes ?? 0) + sumFreedBytes(cardEntries);
      }
      const trashedEntries = journalEntries.filter((entry) => entry.action === 'trashed');
      if (trashedEntries.length > 0) {
        log.trashedBytes = (log.trashedBytes ?? 0) + sumSizes(trashedEntries);
      }
      log.failedCount += failures.length;
      log.failedPaths = failedPaths.slice(0, MAX_FAILED_PATH_COUNT);
      state.totalFreedBytes += freedBytes;
    },
    addRestoredTotals(state, action: PayloadAction<RestoredTotal[]>) {
      for (const { cleanupId, sizeBytes } of action.payload) {
        const log = state.entries.find(({ id }) => id === cleanupId);
        if (log) {
          log.restoredBytes = (log.restoredBytes ?? 0) + sizeBytes;
        }
      }
    },
    clearCleanupLog: () => initialState,
  },
});

export const { extendCleanupLog, addRestoredTotals, clearCleanupLog } = cleanupLogSlice.actions;
