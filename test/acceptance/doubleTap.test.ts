import { fireEventAsync, screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import version1Rows from '../fixtures/storedFormatV1.json';
import { selectEntries } from '../support/fileBrowser';
import { createMediaDevice } from '../support/mediaDevice';
import { createVideo } from '../support/mediaSamples';
import { advanceTime, readStoredSessions, skipTests, startTest } from '../support/phoneTests';
import {
  openTool,
  pressButton,
  pressTab,
  readStoredField,
  renderApp,
  user,
} from '../support/renderApp';

const TAP_INTERVAL_MS = 250;

jest.useFakeTimers();

/** Taps twice at one position. The second tap hits the button named `secondName`. */
async function doubleTap(firstName, secondName) {
  for (const [index, name] of [firstName, secondName].entries()) {
    const [button] = await screen.findAllByRole('button', { name, disabled: false });
    const nativeEvent = { pageX: 200, pageY: 600, timestamp: index * TAP_INTERVAL_MS };
    await fireEventAsync.press(button, { nativeEvent });
  }
}

async function openSettings(storedRows = version1Rows) {
  const services = await renderApp({ keyValueStorage: createFakeKeyValueStorage(storedRows) });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  return services;
}

describe('Double tap confirms nothing', () => {
  it('does not confirm Clear history', async () => {
    const { keyValueStorage } = await openSettings();

    await doubleTap(/^Clear history/, 'Clear');

    await advanceTime(100);
    expect(screen.getByRole('heading', { name: 'Clear history?' })).toBeOnTheScreen();
    expect(readStoredField(keyValueStorage, 'cleanupLog', 'entries')).toHaveLength(1);
  });

  it('does not confirm Reset tests', async () => {
    const services = await openSettings();

    await doubleTap(/^Reset tests/, 'Reset');

    expect(await readStoredSessions(services)).toHaveLength(1);
  });

  it('removes one exclusion', async () => {
    const settings = JSON.parse(version1Rows['persist:settings']);
    settings.excludedPaths = JSON.stringify(['/storage/emulated/0/a', '/storage/emulated/0/b']);
    await openSettings({ 'persist:settings': JSON.stringify(settings) });
    await pressButton(/^Excluded items/);

    await doubleTap('Stop excluding a', 'Stop excluding b');

    expect(screen.getAllByRole('button', { name: /^Stop excluding/ })).toHaveLength(1);
  });

  it('unmutes one app', async () => {
    const { notifications } = await renderApp({
      keyValueStorage: createFakeKeyValueStorage(version1Rows),
    });
    notifications.postNotification({ packageName: 'com.example.shop', appLabel: 'Shop' });
    await openTool('Notifications');
    await pressButton('Mute Shop');
    await pressButton('Mute app');
    await pressTab(/^Muted/);

    await doubleTap('Unmute', 'Unmute');

    expect(screen.getAllByRole('button', { name: 'Unmute' })).toHaveLength(1);
  });

  it('dismisses one notification', async () => {
    const { notifications } = await renderApp();
    notifications.postNotification({ title: 'First' });
    const { key } = notifications.postNotification({ title: 'Second' });
    await openTool('Notifications');

    await doubleTap('Dismiss First', 'Dismiss Second');

    expect([...notifications.activeNotifications.keys()]).toEqual([key]);
  });

  it('skips one test', async () => {
    const services = await renderApp();
    await openTool('Phone tests');
    await pressButton('Run all');
    await skipTests(2);

    await doubleTap('Skip', 'Skip');

    expect(await readStoredSessions(services)).toMatchObject([
      { results: [{ testId: 'display' }, { testId: 'multiTouch' }, { testId: 'speaker' }] },
    ]);
  });

  it('does not record Display as failed', async () => {
    await startTest('Display colors');
    for (const colorName of ['red', 'green', 'blue', 'white']) {
      await pressButton(`The screen is ${colorName}. Continue`);
    }

    await doubleTap('The screen is black. Continue', 'Fail');

    expect(screen.getByText('Did it work?')).toBeOnTheScreen();
  });

  it('does not start a compression', async () => {
    await renderApp(createMediaDevice({ 'a.mp4': createVideo() }).services);
    await openTool('Files');
    await selectEntries(/^a\.mp4/);

    await doubleTap('Compress selected', /^Start/);

    expect(screen.getByRole('button', { name: /^Start/ })).toBeOnTheScreen();
  });

  it('does not restart the speaker after Stop', async () => {
    const { speaker } = await renderApp();
    await openTool('Speaker');
    await pressButton('Start');

    await doubleTap('Stop', 'Start');

    await advanceTime(1000);
    expect(speaker.isPlaying).toBe(false);
  });
});
