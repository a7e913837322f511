import { createSlice } from '@reduxjs/toolkit';

import type { TestSession } from '../domain/phoneTests/testSession';

/** Newest first. */
const initialState: { sessions: TestSession[] } = { sessions: [] };

export const testSessionsSlice = createSlice({
  name: 'testSessions',
  initialState,
  reducers: {
    clearTestSessions(state) {
      state.sessions = [];
    },
  },
});

export const { clearTestSessions } = testSessionsSlice.actions;
