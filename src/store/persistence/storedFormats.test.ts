import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import version1Rows from '../../../test/fixtures/storedFormatV1.json';
import { launchStore } from '../../../test/support/launchStore';

const STORED_AT = '2027-01-04T09:30:00.000Z';

const EXPECTED_STATE = {
  settings: {
    theme: 'dark',
    language: 'system',
    largeFileMb: 120,
    keepOriginalDefault: false,
    speakerMaxVolumeConsent: true,
    excludedPaths: ['/storage/emulated/0/Téléchargé/日本語.log'],
  },
  cleanupLog: {
    entries: [{ at: STORED_AT, itemCount: 3, freedBytes: 5_000_000, failedCount: 1 }],
    totalFreedBytes: 9_000_000,
  },
  testSessions: {
    sessions: [{ finishedAt: STORED_AT, results: [{ status: 'pass', note: 'After the repair' }] }],
  },
  mutedApps: { apps: [{ packageName: 'com.example.game', mutedAt: STORED_AT }] },
  notificationHistory: {
    records: [{ text: 'Claim it now 🎁', postedAt: STORED_AT, state: 'dismissed' }],
  },
};

describe('stored format version 1', () => {
  it.each(Object.keys(EXPECTED_STATE))('loads %s', async (collectionName) => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(STORED_AT));

    const { getState } = await launchStore({
      keyValueStorage: createFakeKeyValueStorage(version1Rows),
    });

    expect(getState()[collectionName]).toMatchObject(EXPECTED_STATE[collectionName]);
  });
});
