import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import version1Rows from '../../../test/fixtures/storedFormatV1.json';
import version2Rows from '../../../test/fixtures/storedNotificationsV2.json';
import { launchStore } from '../../../test/support/launchStore';

const PAGE_KEY = 'notificationHistory:0';

async function loadRows(rows) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-05T09:30:00Z'));
  const { services, getState } = await launchStore({
    keyValueStorage: createFakeKeyValueStorage(rows),
  });
  return {
    muteRules: services.notifications.muteRules,
    records: getState().notificationHistory.records,
  };
}

describe('stored notifications', () => {
  it.each([
    [1, version1Rows, { packageName: 'com.example.game', mode: 'always', keywords: [] }],
    [2, version2Rows, { mode: 'except', keywords: ['envío', 'out for delivery'] }],
  ])('give the listener service a mute of version %d', async (_version, rows, expectedRule) => {
    expect((await loadRows(rows)).muteRules).toMatchObject([expectedRule]);
  });

  it.each([
    [1, version1Rows, { title: 'Daily reward', channelId: '', dismissedMs: null }],
    [2, version2Rows, { title: 'Flash sale', channelId: 'offers', dismissedMs: 1799055000020 }],
  ])('load a history page of version %d', async (_version, rows, expectedRecord) => {
    expect((await loadRows(rows)).records).toMatchObject([expectedRecord]);
  });

  it('lose only the invalid record of a version 1 page', async () => {
    const pageText = version1Rows[PAGE_KEY].replace('"records":[', '"records":[null,');

    expect((await loadRows({ [PAGE_KEY]: pageText })).records).toMatchObject([
      { title: 'Daily reward' },
    ]);
  });
});
