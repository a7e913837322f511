import { deleteTestSession, recordTestResult, testSessionsSlice } from './testSessionsSlice';
import { TEST_IDS } from '../domain/phoneTests/testCatalog';

function createRecordAction({ sessionId = 'a', phoneFacts = {}, ...resultFields } = {}) {
  return recordTestResult(
    { sessionId, phoneFacts, unsupportedTestIds: [] },
    {
      testId: 'wifi',
      status: 'pass',
      note: '',
      measured: null,
      isPermissionDenied: false,
      ...resultFields,
    },
  );
}

function reduceSessions(actions) {
  return actions.reduce(testSessionsSlice.reducer, undefined).sessions;
}

describe('testSessionsSlice', () => {
  it('finishes a session with the result of its last test', () => {
    const actions = TEST_IDS.map((testId) => createRecordAction({ testId }));

    expect(reduceSessions(actions.slice(0, -1))[0].finishedAt).toBeNull();
    expect(reduceSessions(actions)[0].finishedAt).toBe(actions.at(-1).payload.result.at);
  });

  it('replaces the result of a repeated test', () => {
    const [session] = reduceSessions([
      createRecordAction({ status: 'fail' }),
      createRecordAction({ status: 'pass' }),
    ]);

    expect(session.results).toMatchObject([{ status: 'pass' }]);
  });

  it('keeps a failure when the repeated test is skipped', () => {
    const [session] = reduceSessions([
      createRecordAction({ status: 'fail' }),
      createRecordAction({ status: 'skipped' }),
    ]);

    expect(session.results).toMatchObject([{ status: 'fail' }]);
  });

  it('keeps a denied permission when the repeated test is skipped without running', () => {
    const [session] = reduceSessions([
      createRecordAction({ status: 'skipped', isPermissionDenied: true }),
      createRecordAction({ status: 'skipped' }),
    ]);

    expect(session.results).toMatchObject([{ isPermissionDenied: true }]);
  });

  it("keeps the phone's facts of the first result", () => {
    const [session] = reduceSessions([
      createRecordAction({ phoneFacts: { androidVersion: '15' } }),
      createRecordAction({ phoneFacts: { androidVersion: '16' } }),
    ]);

    expect(session.phoneFacts).toEqual({ androidVersion: '15' });
  });

  it('limits a note to 200 characters', () => {
    const [session] = reduceSessions([createRecordAction({ note: 'я'.repeat(201) })]);

    expect(session.results[0].note).toBe('я'.repeat(200));
  });

  it('closes an unfinished session at its last result when another starts', () => {
    const [, session] = reduceSessions([
      createRecordAction(),
      createRecordAction({ sessionId: 'b' }),
    ]);

    expect(session.finishedAt).toBe(session.results[0].at);
  });

  it('deletes only the given session', () => {
    const sessions = reduceSessions([
      createRecordAction({ sessionId: 'a' }),
      createRecordAction({ sessionId: 'b' }),
      deleteTestSession('b'),
    ]);

    expect(sessions).toMatchObject([{ id: 'a' }]);
  });

  it('keeps the latest 100 sessions, newest first', () => {
    const sessionIds = Array.from({ length: 101 }, (_, index) => String(index));

    const sessions = reduceSessions(
      sessionIds.map((sessionId) => createRecordAction({ sessionId })),
    );

    expect(sessions.map(({ id }) => id)).toEqual(sessionIds.slice(1).reverse());
  });
});
