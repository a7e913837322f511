import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createAppStore';
import { reportError } from '../utils/errors';

interface MessageState {
  /** Differs for each message, so that a repeated text is shown for its full duration. */
  sequenceNumber: number;
  text: string | null;
}

const initialState: MessageState = { sequenceNumber: 0, text: null };

/** The snackbar message. */
export const messageSlice = createSlice({
  name: 'message',
  initialState,
  reducers: {
    showMessage(state, action: PayloadAction<string>) {
      state.sequenceNumber += 1;
      state.text = action.payload;
    },
    dismissMessage(state) {
      state.text = null;
    },
  },
});

export const { showMessage, dismissMessage } = messageSlice.actions;

/** Reports `error` under the name `operation`, and shows `text` to the user. */
export function showError(operation: string, error: unknown, text: string): AppThunk<void> {
  return (dispatch) => {
    reportError(operation, error);
    dispatch(showMessage(text));
  };
}
