import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PhoneFacts } from '../domain/phoneTests/phoneFacts';
import type { TestId } from '../domain/phoneTests/testCatalog';
import {
  findResult,
  listRemainingTestIds,
  MAX_NOTE_LENGTH,
  type TestResult,
  type TestSession,
} from '../domain/phoneTests/testSession';

/** Keeps the slice below the storage limit of one row, also if every note has its full length. */
export const MAX_SESSION_COUNT = 100;

/** What all results of one run have in common. */
interface TestRun {
  sessionId: string;
  phoneFacts: PhoneFacts;
  unsupportedTestIds: TestId[];
}

/** Newest first. Only the first session can be unfinished. */
const initialState: { sessions: TestSession[] } = { sessions: [] };

/** Also closes an unfinished session, at the time of its last result. */
function startSession(state: typeof initialState, id: string, startedAt: string): TestSession {
  const previousSession = state.sessions.at(0);
  if (previousSession) {
    previousSession.finishedAt ??= previousSession.results.at(-1)?.at ?? previousSession.startedAt;
  }
  const session = { id, startedAt, finishedAt: null, phoneFacts: null, results: [] };
  state.sessions = [session, ...state.sessions].slice(0, MAX_SESSION_COUNT);
  return session;
}

function addUnsupportedResults(session: TestSession, testIds: TestId[], at: string): void {
  for (const testId of testIds.filter((id) => !findResult(session, id))) {
    session.results.push({
      testId,
      status: 'unsupported',
      measured: null,
      note: '',
      isPermissionDenied: false,
      at,
    });
  }
}

/** A skip never replaces a pass or a fail, and replaces a skip only if it has a finding. */
function canReplaceResult(previous: TestResult, result: TestResult): boolean {
  const hasFinding = result.measured !== null || result.isPermissionDenied;
  return result.status !== 'skipped' || (previous.status === 'skipped' && hasFinding);
}

function mergeResult(session: TestSession, result: TestResult): void {
  const previous = findResult(session, result.testId);
  if (previous && !canReplaceResult(previous, result)) {
    previous.note = result.note;
    return;
  }
  const otherResults = session.results.filter(({ testId }) => testId !== result.testId);
  session.results = [...otherResults, result];
}

export const testSessionsSlice = createSlice({
  name: 'testSessions',
  initialState,
  reducers: {
    /** A session is created by its first result, and finished by the result of its last test. */
    recordTestResult: {
      prepare: (run: TestRun, result: Omit<TestResult, 'at'>) => ({
        payload: {
          run,
          result: {
            ...result,
            note: result.note.trim().slice(0, MAX_NOTE_LENGTH),
            at: new Date().toISOString(),
          },
        },
      }),
      reducer(state, action: PayloadAction<{ run: TestRun; result: TestResult }>) {
        const { run, result } = action.payload;
        const session =
          state.sessions.find(({ id }) => id === run.sessionId) ??
          startSession(state, run.sessionId, result.at);
        session.phoneFacts ??= run.phoneFacts;
        addUnsupportedResults(session, run.unsupportedTestIds, result.at);
        mergeResult(session, result);
        if (listRemainingTestIds(session).length === 0) {
          session.finishedAt ??= result.at;
        }
      },
    },
    deleteTestSession(state, action: PayloadAction<string>) {
      state.sessions = state.sessions.filter(({ id }) => id !== action.payload);
    },
    clearTestSessions(state) {
      state.sessions = [];
    },
  },
  selectors: {
    selectTestSession: (state, sessionId: string) =>
      state.sessions.find(({ id }) => id === sessionId),
  },
});

export const { recordTestResult, deleteTestSession, clearTestSessions } = testSessionsSlice.actions;
export const { selectTestSession } = testSessionsSlice.selectors;
