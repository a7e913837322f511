import { migrateTestSessionsToV2 } from './testSessionMigrations';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import version1Rows from '../../../test/fixtures/storedFormatV1.json';
import version2Rows from '../../../test/fixtures/storedTestSessionsV2.json';
import { launchStore } from '../../../test/support/launchStore';

const STORED_AT = '2027-01-04T09:30:00.000Z';

async function loadSessions(keyValueStorage) {
  const { getState } = await launchStore({ keyValueStorage });
  return getState().testSessions.sessions;
}

describe('test sessions of version 1', () => {
  it('load with every field', async () => {
    expect(await loadSessions(createFakeKeyValueStorage(version1Rows))).toEqual([
      {
        id: 'session-1',
        startedAt: STORED_AT,
        finishedAt: STORED_AT,
        phoneFacts: null,
        results: [
          {
            testId: 'multiTouch',
            status: 'pass',
            measured: { kind: 'text', text: 'touch points: 5' },
            note: 'After the repair',
            isPermissionDenied: false,
            at: STORED_AT,
          },
        ],
      },
    ]);
  });

  it('are the same after a second launch', async () => {
    const keyValueStorage = createFakeKeyValueStorage(version1Rows);
    const expectedSessions = await loadSessions(keyValueStorage);

    expect(await loadSessions(keyValueStorage)).toEqual(expectedSessions);
  });

  it.each([
    ['skipped', 'permission denied', { note: '', isPermissionDenied: true }],
    ['skipped', 'permission denied; Later', { note: 'Later', isPermissionDenied: true }],
    ['skipped', 'permission denied?', { note: 'permission denied?', isPermissionDenied: false }],
    ['fail', 'permission denied', { note: 'permission denied', isPermissionDenied: false }],
  ])('convert a %s result with the note "%s"', (status, note, expectedFields) => {
    const { sessions } = migrateTestSessionsToV2({
      sessions: [{ results: [{ status, note, measured: null }] }],
    });

    expect(sessions[0].results).toEqual([{ status, measured: null, ...expectedFields }]);
  });

  it.each([{}, { sessions: 7 }, { sessions: [null, { results: [null] }] }])(
    'leave %j to validation',
    (fields) => {
      expect(migrateTestSessionsToV2(fields)).toEqual(fields);
    },
  );
});

describe('test sessions of version 2', () => {
  it('load unchanged', async () => {
    const expectedSessions = JSON.parse(JSON.parse(version2Rows['persist:testSessions']).sessions);

    expect(await loadSessions(createFakeKeyValueStorage(version2Rows))).toEqual(expectedSessions);
  });
});
