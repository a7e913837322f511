import { Linking } from 'react-native';

import { createNotificationsAdapter } from './notificationsAdapter';
import { notificationsModule } from '../../modules/sparebyte/src/NotificationsModule';
import { getStartedIntents } from '../../test/support/mockActivitiesModule';

jest.mock('../../modules/sparebyte/src/ActivitiesModule', () =>
  jest.requireActual('../../test/support/mockActivitiesModule'),
);
jest.mock('react-native-device-info', () => ({ getBundleId: () => 'com.sparebyte.app' }));
jest.mock('../../modules/sparebyte/src/NotificationsModule', () => ({
  notificationsModule: {
    hasAccess: jest.fn(),
    listNotifications: jest.fn(),
    addListener: jest.fn(),
    evaluateMuteRule: jest.fn(),
  },
}));

const adapter = createNotificationsAdapter();

beforeEach(() => jest.clearAllMocks());

describe('notificationsAdapter', () => {
  it.each([
    [false, null, { status: 'noAccess' }],
    [true, null, { status: 'disconnected' }],
    [true, [], { status: 'connected', notifications: [] }],
  ])('maps access %s and list %j to %j', async (hasAccess, notifications, expectedState) => {
    notificationsModule.hasAccess.mockReturnValue(hasAccess);
    notificationsModule.listNotifications.mockResolvedValue(notifications);

    expect(await adapter.getListenerState()).toEqual(expectedState);
  });

  it('removes the native subscription on unsubscribe', () => {
    const remove = jest.fn();
    notificationsModule.addListener.mockReturnValue({ remove });
    const unsubscribe = adapter.addChangeListener(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });

  it('passes each title and text to the native matching', async () => {
    const rule = { packageName: 'com.example.shop', mode: 'only', keywords: ['sale'] };

    await adapter.evaluateMuteRule(rule, [{ title: 'Sale', text: 'Today' }]);

    expect(notificationsModule.evaluateMuteRule).toHaveBeenCalledWith(rule, [['Sale', 'Today']]);
  });

  it('opens the settings of a channel', async () => {
    await adapter.openChannelSettings('com.example.shop', 'offers');

    expect(Linking.sendIntent).toHaveBeenCalledWith(
      'android.settings.CHANNEL_NOTIFICATION_SETTINGS',
      [
        { key: 'android.provider.extra.APP_PACKAGE', value: 'com.example.shop' },
        { key: 'android.provider.extra.CHANNEL_ID', value: 'offers' },
      ],
    );
  });

  it("opens the app's channel list for an empty channelId", async () => {
    await adapter.openChannelSettings('com.example.shop', '');

    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.APP_NOTIFICATION_SETTINGS', [
      { key: 'android.provider.extra.APP_PACKAGE', value: 'com.example.shop' },
    ]);
  });

  it('opens the notification access page', async () => {
    await adapter.openAccessSettings();

    expect(getStartedIntents()).toMatchObject([
      { action: 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS', uri: null },
    ]);
  });

  it('opens the App info page of this app', async () => {
    await adapter.openAppInfo();

    expect(getStartedIntents()).toMatchObject([
      { action: 'android.settings.APPLICATION_DETAILS_SETTINGS', uri: 'package:com.sparebyte.app' },
    ]);
  });
});
