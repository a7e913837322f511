import { z } from 'zod';

import type { AppThunk } from './createAppStore';
import type { Services } from '../ports/services';
import { addErrorListener, getErrorCode } from '../utils/errors';
import { createSerialQueue } from '../utils/serialQueue';

/** Another format needs another key, so that no release overwrites a log that it cannot read. */
export const DIAGNOSTICS_KEY = 'diagnosticsLog:v1';
export const MAX_ENTRY_COUNT = 100;
export const SAVE_DELAY_MS = 1000;

/** Matches no path, file name with an extension, package name or sentence. */
const IDENTIFIER_PATTERN = /^[A-Za-z]\w{0,63}$/;
const UNKNOWN_IDENTIFIER = 'unknown';
/** The latest time that a `Date` can hold. */
const MAX_TIME_MS = 8.64e15;

const entrySchema = z.object({
  operation: z.string().regex(IDENTIFIER_PATTERN),
  code: z.string().regex(IDENTIFIER_PATTERN),
  count: z.int().positive(),
  firstAtMs: z.int().min(0).max(MAX_TIME_MS),
  lastAtMs: z.int().min(0).max(MAX_TIME_MS),
});

/** All occurrences of one error code in one operation. */
export type DiagnosticsEntry = z.infer<typeof entrySchema>;

function toIdentifier(text: string | undefined): string {
  return text !== undefined && IDENTIFIER_PATTERN.test(text) ? text : UNKNOWN_IDENTIFIER;
}

/** Never reads the message of `error`, which can contain a path or a notification's text. */
function createEntry(operation: string, error: unknown): DiagnosticsEntry {
  const errorName = error instanceof Error ? error.name : undefined;
  const nowMs = Date.now();
  return {
    operation: toIdentifier(operation),
    code: toIdentifier(getErrorCode(error) ?? errorName),
    count: 1,
    firstAtMs: nowMs,
    lastAtMs: nowMs,
  };
}

/** Puts `entry` first, merged with the earlier entry of the same operation and code. */
function prependEntry(entries: DiagnosticsEntry[], entry: DiagnosticsEntry): DiagnosticsEntry[] {
  const earlierEntry = entries.find(
    ({ operation, code }) => operation === entry.operation && code === entry.code,
  );
  const mergedEntry = earlierEntry
    ? { ...entry, count: earlierEntry.count + entry.count, firstAtMs: earlierEntry.firstAtMs }
    : entry;
  const otherEntries = entries.filter((otherEntry) => otherEntry !== earlierEntry);
  return [mergedEntry, ...otherEntries].slice(0, MAX_ENTRY_COUNT);
}

/** Keeps what `reportError` receives. It is outside the database, whose failures it records. */
export function createDiagnosticsLog({
  keyValueStorage,
  lifecycle,
}: Pick<Services, 'keyValueStorage' | 'lifecycle'>) {
  const storageTasks = createSerialQueue();
  let entries: DiagnosticsEntry[] = [];
  let isLoaded = false;
  let savedEntries = entries;
  let saveTimeout: ReturnType<typeof setTimeout> | undefined;

  /** Schedules no write, so the log can record its own failures without a loop. */
  function addError(operation: string, error: unknown): void {
    entries = prependEntry(entries, createEntry(operation, error));
  }

  function parseEntries(text: string): DiagnosticsEntry[] {
    try {
      return z.array(entrySchema).parse(JSON.parse(text));
    } catch (error) {
      addError('parseDiagnostics', error);
      return [];
    }
  }

  /** Adds the stored entries to those of this launch, once. */
  async function loadEntries(): Promise<void> {
    if (!isLoaded) {
      savedEntries = parseEntries((await keyValueStorage.getItem(DIAGNOSTICS_KEY)) ?? '[]');
      entries = entries.reduceRight(prependEntry, savedEntries);
      isLoaded = true;
    }
  }

  async function writeChangedEntries(): Promise<void> {
    if (entries !== savedEntries) {
      await loadEntries();
      const writtenEntries = entries;
      await keyValueStorage.setItem(DIAGNOSTICS_KEY, JSON.stringify(writtenEntries));
      savedEntries = writtenEntries;
    }
  }

  function saveEntries(): void {
    clearTimeout(saveTimeout);
    saveTimeout = undefined;
    storageTasks.runTask(writeChangedEntries).catch((error) => addError('saveDiagnostics', error));
  }

  return {
    /** Returns the function that stops the recording. */
    startRecording(): () => void {
      const removeErrorListener = addErrorListener((operation, error) => {
        addError(operation, error);
        saveTimeout ??= setTimeout(saveEntries, SAVE_DELAY_MS);
      });
      // Android pauses timers in the background.
      const removeForegroundListener = lifecycle.addForegroundListener(saveEntries);
      return () => {
        removeErrorListener();
        removeForegroundListener();
        saveEntries();
      };
    },
    /** Most recent first. If the stored log is unreadable, lists the entries of this launch. */
    async listEntries(): Promise<DiagnosticsEntry[]> {
      await storageTasks.runTask(loadEntries).catch((error) => addError('loadDiagnostics', error));
      return entries;
    },
    /** Rejects if the stored log remains. */
    clearEntries(): Promise<void> {
      return storageTasks.runTask(async () => {
        await keyValueStorage.removeItem(DIAGNOSTICS_KEY);
        entries = [];
        savedEntries = entries;
      });
    },
  };
}

export type DiagnosticsLog = ReturnType<typeof createDiagnosticsLog>;

export function listDiagnostics(): AppThunk<Promise<DiagnosticsEntry[]>> {
  return (_dispatch, _getState, { diagnosticsLog }) => diagnosticsLog.listEntries();
}
