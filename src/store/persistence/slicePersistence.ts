import type { Reducer } from '@reduxjs/toolkit';
import { KEY_PREFIX, type PersistedState, persistReducer } from 'redux-persist';

import type { PersistenceFault } from './persistenceFaultsSlice';
import { type CollectionName, STORED_FORMATS } from './storedFormats';
import { getFormatVersion, readRow, type RowResult, writeRow } from './storedRow';
import type { KeyValueStoragePort } from '../../ports/keyValueStorage';
import { reportError } from '../../utils/errors';

/** `fault` is null when a write succeeds after a failed one. */
type FaultListener = (name: CollectionName, fault: PersistenceFault | null) => void;

export function getSliceKey(name: CollectionName): string {
  return `${KEY_PREFIX}${name}`;
}

/**
 * After a failed read, redux-persist writes the initial state over the stored value. This row is
 * therefore writable only once it has loaded, and it reports each outcome instead of rejecting.
 */
function createSliceRow(
  storage: KeyValueStoragePort,
  name: CollectionName,
  onFault: FaultListener,
) {
  const key = getSliceKey(name);
  let row: RowResult = { status: 'unreadable' };
  let latestText: string | null = null;
  let hasFailedWrite = false;

  async function saveText(text: string): Promise<void> {
    latestText = text;
    try {
      await writeRow(storage, key, text);
    } catch (error) {
      reportError('writeStoredRow', error);
      hasFailedWrite = true;
      onFault(name, 'unsaved');
      return;
    }
    if (hasFailedWrite) {
      hasFailedWrite = false;
      onFault(name, null);
    }
  }

  return {
    async readState(): Promise<PersistedState> {
      row = await readRow(storage, key, STORED_FORMATS[name]);
      if (row.status !== 'loaded') {
        onFault(name, row.status);
      }
      if (!('fields' in row)) {
        return undefined;
      }
      latestText = row.text;
      return row.fields as PersistedState;
    },
    async writeText(text: string): Promise<void> {
      // redux-persist flushes from inside a reducer, where onFault must not dispatch.
      await Promise.resolve();
      if (!('fields' in row)) {
        onFault(name, row.status);
      } else if (text !== latestText) {
        await saveText(text);
      }
    },
    async retryFailedWrite(): Promise<void> {
      if (hasFailedWrite && latestText !== null) {
        await saveText(latestText);
      }
    },
  };
}

export function createSlicePersistence(storage: KeyValueStoragePort, onFault: FaultListener) {
  const rows: ReturnType<typeof createSliceRow>[] = [];

  return {
    /** Stores `slice` under its own key. With a timeout of 0, a slow read is awaited. */
    persistSlice<State extends object>(slice: { name: CollectionName; reducer: Reducer<State> }) {
      const row = createSliceRow(storage, slice.name, onFault);
      rows.push(row);
      return persistReducer<State>(
        {
          key: slice.name,
          version: getFormatVersion(STORED_FORMATS[slice.name]),
          timeout: 0,
          getStoredState: row.readState,
          storage: { ...storage, setItem: (_key: string, text: string) => row.writeText(text) },
        },
        slice.reducer,
      );
    },
    retryFailedWrites(): void {
      rows.forEach((row) => row.retryFailedWrite());
    },
  };
}

export type SlicePersistence = ReturnType<typeof createSlicePersistence>;
