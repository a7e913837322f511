import { clearNotificationHistory, syncNotificationHistory } from './notificationHistorySlice';
import { excludePath } from './settingsSlice';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { launchStore } from '../../test/support/launchStore';
import { DAY_MS, MB } from '../utils/units';

const FIRST_PAGE_KEY = 'notificationHistory:0';

let services;
let notifications;
let keyValueStorage;

beforeEach(() => {
  services = createFakeServices();
  ({ notifications, keyValueStorage } = services);
});

afterEach(() => jest.restoreAllMocks());

/** Posts notifications titled "0", "1" and so on, evenly over the last 6.9 days. */
function postNotifications(count, text = '') {
  const startMs = Date.now() - 6.9 * DAY_MS;
  for (let index = 0; index < count; index += 1) {
    const postedMs = Math.round(startMs + (index / count) * 6.9 * DAY_MS);
    notifications.postNotification({ title: String(index), text, postedMs });
  }
}

async function readTitlesAfterLaunch() {
  const { getState } = await launchStore(services);
  return getState().notificationHistory.records.map((record) => record.title);
}

function getStoredHistoryText() {
  const rows = [...keyValueStorage.rows].filter(([key]) => key.includes('notificationHistory'));
  return rows.map(([, text]) => text).join('');
}

describe('notification history volume', () => {
  it('keeps 7 days at 1,000 notifications a day across a restart', async () => {
    postNotifications(7000, 'x'.repeat(250));
    await launchStore(services);

    expect(notifications.queuedEvents).toEqual([]);
    expect(getStoredHistoryText().length).toBeGreaterThan(2 * MB);
    expect(await readTitlesAfterLaunch()).toHaveLength(7000);
  });

  it('evicts the oldest records above 10,000', async () => {
    postNotifications(10_300);
    await launchStore(services);

    const expectedTitles = Array.from({ length: 10_000 }, (_, index) => String(index + 300));
    expect(await readTitlesAfterLaunch()).toEqual(expectedTitles);
  });

  it('evicts the oldest records above 4 MB', async () => {
    postNotifications(3000, '語'.repeat(1000));

    const titles = await readTitlesAfterLaunch();

    expect(Buffer.byteLength(getStoredHistoryText())).toBeLessThanOrEqual(4 * MB);
    expect([titles[0], titles.at(-1)]).toEqual(['1800', '2999']);
  });

  it('leaves room for the other slices', async () => {
    postNotifications(3000, '\u0001'.repeat(5000));
    const { dispatchAndFlush } = await launchStore(services);

    await dispatchAndFlush(excludePath('/'.padEnd(1.9 * MB, 'x')));

    const { getState } = await launchStore(services);
    expect(getState().settings.excludedPaths).toHaveLength(1);
  });

  it('writes one page for one new notification', async () => {
    postNotifications(250);
    await launchStore(services);
    const setItem = jest.spyOn(keyValueStorage, 'setItem');
    notifications.postNotification();

    await launchStore(services);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['notificationHistory:2']);
  });

  it('removes expired records from storage at launch', async () => {
    notifications.postNotification();
    await launchStore(services);
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 8 * DAY_MS);

    await launchStore(services);

    expect(getStoredHistoryText()).toBe('');
  });
});

describe('notification history faults', () => {
  it('keeps events in the queue until they are stored', async () => {
    postNotifications(2);
    keyValueStorage.isDiskFull = true;
    await launchStore(services);
    keyValueStorage.isDiskFull = false;

    expect(await readTitlesAfterLaunch()).toEqual(['0', '1']);
  });

  it('adds no duplicates if stored events stayed in the queue', async () => {
    notifications.postNotification({ key: 'chat', title: 'First' });
    notifications.postNotification({ key: 'chat', title: 'Second' });
    jest.spyOn(notifications, 'removeEvents').mockRejectedValueOnce(new Error('EIO'));
    await launchStore(services);

    expect(await readTitlesAfterLaunch()).toEqual(['First', 'Second']);
  });

  it('loses nothing if a page is unreadable until the next sync', async () => {
    postNotifications(1);
    await launchStore(services);
    notifications.postNotification({ title: 'New' });
    keyValueStorage.unreadableKeys.add(FIRST_PAGE_KEY);
    const { getState, dispatchAndFlush } = await launchStore(services);
    keyValueStorage.unreadableKeys.clear();

    await dispatchAndFlush(syncNotificationHistory());

    expect(getState().notificationHistory.records).toMatchObject([
      { title: '0' },
      { title: 'New' },
    ]);
  });

  it('loads the other pages if one is corrupt', async () => {
    postNotifications(101);
    await launchStore(services);
    keyValueStorage.rows.set(FIRST_PAGE_KEY, '{"version":1,"rec');

    expect(await readTitlesAfterLaunch()).toEqual(['100']);
  });

  it('never overwrites a page of a newer format version', async () => {
    keyValueStorage.rows.set(FIRST_PAGE_KEY, '{"version":3}');
    notifications.postNotification();

    await launchStore(services);

    expect(getStoredHistoryText()).toBe('{"version":3}');
  });
});

describe('clearNotificationHistory', () => {
  it('leaves the history empty after the listener reconnects', async () => {
    notifications.postNotification();
    const { dispatchAndFlush } = await launchStore(services);
    await dispatchAndFlush(clearNotificationHistory());

    notifications.setStatus('connected');

    expect(await readTitlesAfterLaunch()).toEqual([]);
  });

  it('does not keep a later dismissal out of the history', async () => {
    const { key } = notifications.postNotification({ title: 'Parcel' });
    const { dispatchAndFlush } = await launchStore(services);
    await dispatchAndFlush(clearNotificationHistory());

    await notifications.dismissNotifications([key]);

    expect(await readTitlesAfterLaunch()).toEqual(['Parcel']);
  });

  it('removes the backup of a corrupt page', async () => {
    keyValueStorage.rows.set(FIRST_PAGE_KEY, '{"text":"private');
    const { dispatchAndFlush } = await launchStore(services);

    await dispatchAndFlush(clearNotificationHistory());

    expect(getStoredHistoryText()).toBe('');
  });

  it('removes the records of a sync that is in progress', async () => {
    const { dispatchAndFlush } = await launchStore(services);
    postNotifications(1200);

    await Promise.all([
      dispatchAndFlush(syncNotificationHistory()),
      dispatchAndFlush(clearNotificationHistory()),
    ]);

    expect(await readTitlesAfterLaunch()).toEqual([]);
  });
});
