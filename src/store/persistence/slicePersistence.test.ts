import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { delay } from '../../../test/fakes/delay';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import version1Rows from '../../../test/fixtures/storedFormatV1.json';
import { launchStore } from '../../../test/support/launchStore';
import { createAppStore } from '../createAppStore';
import { acknowledgeLostExcludedPaths, excludePath, updateSettings } from '../settingsSlice';

const SETTINGS_KEY = 'persist:settings';
const STORED_SETTINGS = version1Rows[SETTINGS_KEY];
const selectLightTheme = updateSettings({ theme: 'light' });

let keyValueStorage;

beforeEach(() => {
  keyValueStorage = createFakeKeyValueStorage(version1Rows);
});

function updateStoredField(key, fieldName, update) {
  const row = JSON.parse(keyValueStorage.rows.get(key));
  row[fieldName] = JSON.stringify(update(JSON.parse(row[fieldName])));
  keyValueStorage.rows.set(key, JSON.stringify(row));
}

describe('a slow read', () => {
  function createStoreWithSlowSettings() {
    const getItem = async (key) => {
      await delay(key === SETTINGS_KEY ? 60_000 : 0);
      return keyValueStorage.getItem(key);
    };
    const services = { ...createFakeServices(), keyValueStorage: { ...keyValueStorage, getItem } };
    return createAppStore(services).store;
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('loads the stored value in the end', async () => {
    const store = createStoreWithSlowSettings();

    await jest.advanceTimersByTimeAsync(61_000);

    expect(store.getState().settings.theme).toBe('dark');
    expect(JSON.parse(keyValueStorage.rows.get(SETTINGS_KEY))).toMatchObject(
      JSON.parse(STORED_SETTINGS),
    );
  });

  it('does not delay the other slices', async () => {
    const store = createStoreWithSlowSettings();

    await jest.advanceTimersByTimeAsync(1000);

    expect(store.getState().testSessions.sessions).toHaveLength(1);
  });
});

describe('a failed read', () => {
  beforeEach(() => keyValueStorage.unreadableKeys.add(SETTINGS_KEY));

  it('leaves the row unchanged after an update', async () => {
    const { dispatchAndFlush } = await launchStore({ keyValueStorage });

    await dispatchAndFlush(selectLightTheme);

    expect(keyValueStorage.rows.get(SETTINGS_KEY)).toBe(STORED_SETTINGS);
  });

  it('does not affect the other slices', async () => {
    const { getState } = await launchStore({ keyValueStorage });

    expect(getState().testSessions.sessions).toHaveLength(1);
  });

  it('is shown to the user', async () => {
    const { getState } = await launchStore({ keyValueStorage });

    expect(getState().message.content).toEqual({
      code: 'persistenceFault',
      collectionName: 'settings',
      fault: 'unreadable',
    });
  });

  it("of the muted apps leaves the listener service's list unchanged", async () => {
    keyValueStorage.unreadableKeys.add('persist:mutedApps');
    const notifications = createFakeNotifications();
    notifications.muteRules = [{ packageName: 'com.example.game', mode: 'always', keywords: [] }];

    await launchStore({ keyValueStorage, notifications });

    expect(notifications.muteRules).toMatchObject([{ packageName: 'com.example.game' }]);
  });
});

describe('a corrupt row', () => {
  it.each(['', 'null', '[]', '{"theme":"dark"}', STORED_SETTINGS.slice(0, 40)])(
    'with the text %j is copied to its backup key',
    async (text) => {
      keyValueStorage.rows.set(SETTINGS_KEY, text);

      await launchStore({ keyValueStorage });

      expect(keyValueStorage.rows.get(`corrupt:${SETTINGS_KEY}`)).toBe(text);
    },
  );

  it('is writable after the backup', async () => {
    keyValueStorage.rows.set(SETTINGS_KEY, '{');
    const { dispatchAndFlush } = await launchStore({ keyValueStorage });

    await dispatchAndFlush(selectLightTheme);

    const { getState } = await launchStore({ keyValueStorage });
    expect(getState().settings.theme).toBe('light');
  });

  it('is not overwritten if the backup failed', async () => {
    keyValueStorage.rows.set(SETTINGS_KEY, '{');
    keyValueStorage.isDiskFull = true;
    const { dispatchAndFlush } = await launchStore({ keyValueStorage });
    keyValueStorage.isDiskFull = false;

    await dispatchAndFlush(selectLightTheme);

    expect(keyValueStorage.rows.get(SETTINGS_KEY)).toBe('{');
  });

  it('resets only its invalid field', async () => {
    updateStoredField(SETTINGS_KEY, 'largeFileMb', () => 501);

    const { getState } = await launchStore({ keyValueStorage });

    expect(getState().settings).toMatchObject({ largeFileMb: 10, theme: 'dark' });
  });

  it('is still reported after the write that repairs it', async () => {
    keyValueStorage.rows.set('persist:testSessions', '{');

    const { getState } = await launchStore({ keyValueStorage });

    expect(getState().persistenceFaults.testSessions).toBe('corrupt');
  });

  it('loses only its invalid array element', async () => {
    updateStoredField('persist:testSessions', 'sessions', (sessions) => [{ id: 7 }, ...sessions]);

    const { getState } = await launchStore({ keyValueStorage });

    expect(getState().testSessions.sessions).toMatchObject([{ id: 'session-1' }]);
  });
});

describe('the loss of excluded paths', () => {
  const TRUNCATED_SETTINGS = STORED_SETTINGS.slice(0, -1);

  async function launchAndReadLossFlag() {
    const { getState } = await launchStore({ keyValueStorage });
    return getState().settings.hasLostExcludedPaths ?? false;
  }

  it.each([
    ['is truncated', TRUNCATED_SETTINGS],
    ['is empty', ''],
    ['has a damaged field name', STORED_SETTINGS.replace('excludedPaths', 'excludedPathz')],
  ])('is flagged if the row %s', async (_description, text) => {
    keyValueStorage.rows.set(SETTINGS_KEY, text);

    expect(await launchAndReadLossFlag()).toBe(true);
  });

  it.each([[null], ['/a'], [['/a', 7]], [['a']]])('is flagged for the value %j', async (value) => {
    updateStoredField(SETTINGS_KEY, 'excludedPaths', () => value);

    expect(await launchAndReadLossFlag()).toBe(true);
  });

  it('is not flagged if only another field is damaged', async () => {
    updateStoredField(SETTINGS_KEY, 'theme', () => 'sepia');

    expect(await launchAndReadLossFlag()).toBe(false);
  });

  it('is not flagged on the second launch after an install', async () => {
    keyValueStorage.rows.clear();
    await launchStore({ keyValueStorage });

    expect(await launchAndReadLossFlag()).toBe(false);
  });

  it('stays flagged after a change of settings and a restart', async () => {
    keyValueStorage.rows.set(SETTINGS_KEY, TRUNCATED_SETTINGS);
    const { dispatchAndFlush } = await launchStore({ keyValueStorage });

    await dispatchAndFlush(selectLightTheme);

    expect(await launchAndReadLossFlag()).toBe(true);
  });

  it('stays acknowledged after a restart', async () => {
    keyValueStorage.rows.set(SETTINGS_KEY, TRUNCATED_SETTINGS);
    const { dispatchAndFlush } = await launchStore({ keyValueStorage });

    await dispatchAndFlush(acknowledgeLostExcludedPaths());

    expect(await launchAndReadLossFlag()).toBe(false);
  });
});

describe('a row of a newer format version', () => {
  it('is never overwritten', async () => {
    updateStoredField(SETTINGS_KEY, '_persist', () => ({ version: 2 }));
    const expectedText = keyValueStorage.rows.get(SETTINGS_KEY);
    const { dispatchAndFlush } = await launchStore({ keyValueStorage });

    await dispatchAndFlush(selectLightTheme);

    expect(keyValueStorage.rows.get(SETTINGS_KEY)).toBe(expectedText);
  });
});

describe('a write', () => {
  // The first launch adds the fields that the version 1 rows lack.
  beforeEach(() => launchStore({ keyValueStorage }));

  it('is skipped at launch if nothing has changed', async () => {
    const setItem = jest.spyOn(keyValueStorage, 'setItem');

    await launchStore({ keyValueStorage });

    expect(setItem).not.toHaveBeenCalled();
  });

  it('that failed is retried when the app leaves the foreground', async () => {
    const { services, dispatchAndFlush } = await launchStore({ keyValueStorage });
    keyValueStorage.isDiskFull = true;
    await dispatchAndFlush(selectLightTheme);
    keyValueStorage.isDiskFull = false;

    services.lifecycle.setForeground(false);

    const { getState } = await launchStore({ keyValueStorage });
    expect(getState().settings.theme).toBe('light');
  });

  it('above the row limit is refused, so that the row stays readable', async () => {
    const expectedText = keyValueStorage.rows.get(SETTINGS_KEY);
    const { dispatchAndFlush } = await launchStore({ keyValueStorage });

    await dispatchAndFlush(excludePath('x'.repeat(2_368_916)));

    expect(keyValueStorage.rows.get(SETTINGS_KEY)).toBe(expectedText);
  });
});
