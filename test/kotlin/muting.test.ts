import { callKotlin, killJvm, startJvm } from './jvmProcess';
import { notificationsModule } from '../../modules/sparebyte/src/NotificationsModule';
import { createNotificationsAdapter } from '../../src/adapters/notificationsAdapter';
import { muteApp, unmuteApp } from '../../src/store/mutedAppsSlice';
import { clearNotificationHistory } from '../../src/store/notificationHistorySlice';
import { createFakeKeyValueStorage } from '../fakes/fakeKeyValueStorage';
import { createNotification } from '../fakes/fakeNotifications';
import { launchStore } from '../support/launchStore';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

jest.mock('expo', () => ({
  requireNativeModule: jest.requireActual('./jvmProcess').createJvmModule,
}));

const CHAT_APP = { packageName: 'com.example.chat', appLabel: 'Chat' };
const notifications = createNotificationsAdapter();

let dataDirectory;
let keyValueStorage;
/** Android's shade, which outlasts the app's process. */
let activeNotifications;

async function cancelNotifications(keys) {
  const cancelledNotifications = activeNotifications.filter(({ key }) => keys.includes(key));
  activeNotifications = activeNotifications.filter(({ key }) => !keys.includes(key));
  for (const notification of cancelledNotifications) {
    await callKotlin('recordRemoval', notification, true);
  }
}

async function postNotification(fields) {
  const notification = createNotification({ ...CHAT_APP, ...fields });
  activeNotifications.push(notification);
  await cancelNotifications(await callKotlin('recordPost', notification, activeNotifications));
}

async function recordActiveNotifications() {
  await cancelNotifications(await callKotlin('recordActiveNotifications', activeNotifications));
}

/** Android binds the service again in a new process, in which JavaScript does not run. */
async function restartListenerService() {
  await killJvm();
  startJvm(dataDirectory);
  await recordActiveNotifications();
}

async function launchAndDispatch(action) {
  const { dispatchAndFlush } = await launchStore({ notifications, keyValueStorage });
  await dispatchAndFlush(action);
}

async function launchAndReadHistory() {
  const { getState } = await launchStore({ notifications, keyValueStorage });
  return getState().notificationHistory.records;
}

function muteChat(rule = { mode: 'always', keywords: [] }) {
  return launchAndDispatch(muteApp({ ...CHAT_APP, ...rule }));
}

function listActiveTexts() {
  return activeNotifications.map(({ text }) => text);
}

notificationsModule.setMuteRules = async (rules) => {
  await callKotlin('writeRules', rules);
  await recordActiveNotifications();
};

beforeEach(() => {
  dataDirectory = createTemporaryDirectory();
  keyValueStorage = createFakeKeyValueStorage();
  activeNotifications = [];
  startJvm(dataDirectory);
});

afterEach(killJvm);

describe('muting through the Android adapter and Kotlin', () => {
  it('dismisses what the app had already posted', async () => {
    await postNotification({ text: 'Earlier' });

    await muteChat();

    expect(listActiveTexts()).toEqual([]);
  });

  it('dismisses only the muted app after a restart, and never its calls', async () => {
    await muteChat();
    await restartListenerService();

    await postNotification({ text: 'Message' });
    await postNotification({ text: 'Call', category: 'call' });
    await postNotification({ text: 'Mail', packageName: 'com.example.mail' });

    expect(listActiveTexts()).toEqual(['Call', 'Mail']);
  });

  it.each([
    ['except', 'Tu CÓDIGO es 4821'],
    ['only', 'Weekend sale'],
  ])('applies the keywords of mode %s after a restart', async (mode, expectedText) => {
    await muteChat({ mode, keywords: ['100%\tछूट', 'codigo'] });
    await restartListenerService();

    await postNotification({ text: 'Tu CÓDIGO es 4821' });
    await postNotification({ text: 'Weekend sale' });

    expect(listActiveTexts()).toEqual([expectedText]);
  });

  it('previews a keyword rule on titles and texts', async () => {
    const rule = { ...CHAT_APP, mode: 'only', keywords: ['छूट'] };
    const contents = [
      { title: 'आज छूट', text: '' },
      { title: 'Shop', text: '50% छूट' },
      { title: 'Shop', text: 'Delivered' },
    ];

    expect(await notifications.evaluateMuteRule(rule, contents)).toEqual([true, true, false]);
  });

  it('leaves an unmuted app alone after a restart', async () => {
    await muteChat();
    await launchAndDispatch(unmuteApp(CHAT_APP.packageName));
    await restartListenerService();

    await postNotification({ text: 'Message' });

    expect(listActiveTexts()).toEqual(['Message']);
  });
});

describe('notification queue through the Android adapter and Kotlin', () => {
  it('keeps the exact text of a muted notification across a restart', async () => {
    const text = 'Line 1\nLine 2\t100%0a 旅行😀';
    await muteChat();
    await postNotification({ text });

    await restartListenerService();

    expect(await launchAndReadHistory()).toMatchObject([{ text, state: 'dismissed' }]);
  });

  it('is empty once a launch has stored its events', async () => {
    await postNotification({ text: 'Message' });

    await launchAndReadHistory();

    expect(await notifications.readEvents(10)).toEqual([]);
  });

  it('records a notification once although a restart reports it again', async () => {
    await postNotification({ text: 'Message' });
    await launchAndReadHistory();

    await restartListenerService();

    expect(await launchAndReadHistory()).toMatchObject([{ text: 'Message', state: 'active' }]);
  });

  it('does not undo Clear history at a restart', async () => {
    await postNotification({ text: 'Private' });
    await launchAndDispatch(clearNotificationHistory());

    await restartListenerService();

    expect(await launchAndReadHistory()).toEqual([]);
  });
});
