import { createSlice } from '@reduxjs/toolkit';

/** The trash itself is read from storage. `revision` tells its readers when to read again. */
export const trashSlice = createSlice({
  name: 'trash',
  initialState: { revision: 0 },
  reducers: {
    invalidateTrash(state) {
      state.revision += 1;
    },
  },
});

export const { invalidateTrash } = trashSlice.actions;
