import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  findResult,
  listRemainingTestIds,
  MAX_NOTE_LENGTH,
  type TestResult,
  type TestSession,
} from '../domain/phoneTests/testSession';

/** Keeps the slice below the storage limit of one row, also if every note has its full length. */
export const MAX_SESSION_COUNT = 100;

/** Newest first. */
const initialState: { sessions: TestSession[] } = { sessions: [] };

export const testSessionsSlice = createSlice({
  name: 'testSessions',
  initialState,
  reducers: {
    /** A session is created by its first result, and finished by the result of its last test. */
    recordTestResult: {
      prepare: (sessionId: string, result: Omit<TestResult, 'at'>) => ({
        payload: {
          sessionId,
          result: {
            ...result,
            note: result.note.trim().slice(0, MAX_NOTE_LENGTH),
            at: new Date().toISOString(),
          },
        },
      }),
      reducer(state, action: PayloadAction<{ sessionId: string; result: TestResult }>) {
        const { sessionId, result } = action.payload;
        let session = state.sessions.find(({ id }) => id === sessionId);
        if (!session) {
          session = { id: sessionId, startedAt: result.at, finishedAt: null, results: [] };
          state.sessions = [session, ...state.sessions].slice(0, MAX_SESSION_COUNT);
        }

        // Skipping a repeated test must not erase what its earlier run found.
        const previousStatus = findResult(session, result.testId)?.status;
        const hasVerdict = previousStatus === 'pass' || previousStatus === 'fail';
        if (result.status === 'skipped' && hasVerdict) {
          return;
        }
        const otherResults = session.results.filter(({ testId }) => testId !== result.testId);
        session.results = [...otherResults, result];
        if (listRemainingTestIds(session).length === 0) {
          session.finishedAt = result.at;
        }
      },
    },
    closeUnfinishedSession(state) {
      const session = state.sessions.find(({ finishedAt }) => finishedAt === null);
      if (session) {
        session.finishedAt = session.results.at(-1)?.at ?? session.startedAt;
      }
    },
    deleteTestSession(state, action: PayloadAction<string>) {
      state.sessions = state.sessions.filter(({ id }) => id !== action.payload);
    },
    clearTestSessions(state) {
      state.sessions = [];
    },
  },
  selectors: {
    selectUnfinishedSession: (state) =>
      state.sessions.find(({ finishedAt }) => finishedAt === null),
  },
});

export const { recordTestResult, closeUnfinishedSession, deleteTestSession, clearTestSessions } =
  testSessionsSlice.actions;
export const { selectUnfinishedSession } = testSessionsSlice.selectors;
