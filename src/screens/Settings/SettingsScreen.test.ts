import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { version } from '../../../package.json';
import { createCodedError } from '../../../test/fakes/codedError';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import { createFakeNotifications } from '../../../test/fakes/fakeNotifications';
import version1Rows from '../../../test/fixtures/storedFormatV1.json';
import {
  pressButton,
  pressRadio,
  readStoredField,
  renderApp,
  user,
} from '../../../test/support/renderApp';
import { lightTheme } from '../../theme/themes';
import { reportError } from '../../utils/errors';

/** Opens Settings with the slices of the version 1 fixture and one notification in the history. */
async function openSettings() {
  const keyValueStorage = createFakeKeyValueStorage(version1Rows);
  keyValueStorage.rows.delete('notificationHistory:0');
  const notifications = createFakeNotifications();
  notifications.postNotification();
  const services = await renderApp({ keyValueStorage, notifications });
  await user.press(screen.getByRole('tab', { name: 'Settings' }));
  return services;
}

function waitForStoredField(keyValueStorage, sliceName, fieldName, expectedValue) {
  return waitFor(() =>
    expect(readStoredField(keyValueStorage, sliceName, fieldName)).toEqual(expectedValue),
  );
}

describe('Settings', () => {
  it('applies the chosen theme', async () => {
    await openSettings();

    await pressRadio('Light');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
      color: lightTheme.colors.text,
    });
  });

  it('stores the large-file threshold', async () => {
    const { keyValueStorage } = await openSettings();

    fireEvent(screen.getByLabelText('Large files, 120 MB'), 'valueChange', 500);

    await waitForStoredField(keyValueStorage, 'settings', 'largeFileMb', 500);
  });

  it('stores Keep originals', async () => {
    const { keyValueStorage } = await openSettings();

    await user.press(screen.getByRole('switch', { name: /^Keep originals/ }));

    await waitForStoredField(keyValueStorage, 'settings', 'keepOriginalDefault', true);
  });

  it('shows a failed write as a message and as a banner', async () => {
    const { keyValueStorage } = await openSettings();
    keyValueStorage.isDiskFull = true;

    await pressRadio('Light');

    expect(await screen.findAllByText(/^Couldn't save your settings/)).toHaveLength(2);
  });

  it('removes an excluded path', async () => {
    const { keyValueStorage } = await openSettings();
    await pressButton(/^Excluded items/);

    await pressButton('Stop excluding 日本語.log');

    await waitForStoredField(keyValueStorage, 'settings', 'excludedPaths', []);
  });

  it('shows the version of package.json in About', async () => {
    await openSettings();

    await pressButton(/^About/);

    expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
  });

  it('names the source of the MPL-2.0 library in About', async () => {
    await openSettings();

    await pressButton(/^About/);

    expect(screen.getByText(/Mozilla Public License.*mattiasw\/ExifReader/)).toBeOnTheScreen();
  });
});

describe('Cleanup history', () => {
  it('shows the total space freed', async () => {
    await openSettings();

    await pressButton(/^Cleanup history/);

    expect(screen.getByLabelText('Total space freed: 9 MB')).toBeOnTheScreen();
  });

  it('lists the paths that were not deleted', async () => {
    await openSettings();
    await pressButton(/^Cleanup history/);

    await pressButton(/1 not deleted/);

    expect(await screen.findByText('locked.tmp')).toBeOnTheScreen();
  });
});

describe('Error log', () => {
  async function openErrorLog() {
    await pressButton(/^About/);
    await pressButton(/^Error log/);
  }

  it('shares the operation and code of an error, without its path', async () => {
    const { sharing } = await openSettings();
    jest.spyOn(sharing, 'shareText');
    reportError('deleteEntry', createCodedError('EACCES', '/Download/passport.pdf'));
    await openErrorLog();

    await pressButton('Share log');

    expect(sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Sparebyte [\d.]+\n\S+Z deleteEntry EACCES count=1 first=\S+Z$/),
    );
  });

  it('lists a read that failed during the launch', async () => {
    const keyValueStorage = createFakeKeyValueStorage();
    keyValueStorage.unreadableKeys.add('persist:testSessions');
    await renderApp({ keyValueStorage });
    await user.press(screen.getByRole('tab', { name: 'Settings' }));

    await openErrorLog();

    expect(await screen.findByText('readStoredRow')).toBeOnTheScreen();
  });

  it('is empty after Clear history', async () => {
    await openSettings();
    reportError('deleteEntry', new Error());
    await pressButton(/^Clear history/);
    await pressButton('Clear');

    await openErrorLog();

    expect(await screen.findByText('No errors')).toBeOnTheScreen();
  });
});

describe('Clear history', () => {
  it('names what it removes', async () => {
    await openSettings();

    await pressButton(/^Clear history/);

    expect(screen.getByText(/\(1 notification\).*\(1 cleanup\)/)).toBeOnTheScreen();
  });

  it('removes nothing on Cancel', async () => {
    await openSettings();
    await pressButton(/^Clear history/);

    await pressButton('Cancel');

    expect(screen.getByText('9 MB freed in total')).toBeOnTheScreen();
  });

  it('removes the notification history, its queue and the cleanup log', async () => {
    const { keyValueStorage, notifications } = await openSettings();
    notifications.postNotification();
    await pressButton(/^Clear history/);

    await pressButton('Clear');

    await waitForStoredField(keyValueStorage, 'cleanupLog', 'entries', []);
    expect(keyValueStorage.rows.has('notificationHistory:0')).toBe(false);
    expect(notifications.queuedEvents).toEqual([]);
  });

  it('reports a queue that it could not remove', async () => {
    const { notifications } = await openSettings();
    jest.spyOn(notifications, 'clearEvents').mockRejectedValue(new Error('EIO'));
    await pressButton(/^Clear history/);

    await pressButton('Clear');

    expect(await screen.findByText(/^Couldn't clear all of your history/)).toBeOnTheScreen();
  });
});

describe('Reset tests', () => {
  it('removes the test reports that its dialog names', async () => {
    const { keyValueStorage } = await openSettings();
    await pressButton(/^Reset tests/);
    await screen.findByText(/^This removes 1 test report,/);

    await pressButton('Reset');

    await waitForStoredField(keyValueStorage, 'testSessions', 'sessions', []);
  });
});
