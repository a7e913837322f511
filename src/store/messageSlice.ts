import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createAppStore';
import type { PersistenceFault } from './persistence/persistenceFaultsSlice';
import type { CollectionName } from './persistence/storedFormats';
import type { DeletionResult } from '../domain/operations/deleteEntries';
import { reportError } from '../utils/errors';

/** A message of a thunk in store/. `describeNotice` has its text. */
export type Notice =
  | { code: 'accessPageUnavailable' | 'mutedAppsUnsaved' | 'pathExcluded' }
  | { code: 'deletionFinished'; result: DeletionResult }
  | { code: 'persistenceFault'; collectionName: CollectionName; fault: PersistenceFault };

/** A string is text that a screen has already translated. */
type MessageContent = Notice | string;

interface MessageState {
  /** Differs for each message, so that a repeated text is shown for its full duration. */
  sequenceNumber: number;
  content: MessageContent | null;
}

const initialState: MessageState = { sequenceNumber: 0, content: null };

/** The snackbar message. */
export const messageSlice = createSlice({
  name: 'message',
  initialState,
  reducers: {
    showMessage(state, action: PayloadAction<MessageContent>) {
      state.sequenceNumber += 1;
      state.content = action.payload;
    },
    dismissMessage(state) {
      state.content = null;
    },
  },
});

export const { showMessage, dismissMessage } = messageSlice.actions;

/** Shows what a deletion did, with Undo if it trashed anything. */
export function showDeletionResult(result: DeletionResult) {
  // Immer does not traverse a frozen object, and this one can hold 100,000 items.
  return showMessage({ code: 'deletionFinished', result: Object.freeze(result) });
}

/** Reports `error` under the name `operation`, and shows `content` to the user. */
export function showError(
  operation: string,
  error: unknown,
  content: MessageContent,
): AppThunk<void> {
  return (dispatch) => {
    reportError(operation, error);
    dispatch(showMessage(content));
  };
}
