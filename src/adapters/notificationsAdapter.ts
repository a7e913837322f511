import { Linking } from 'react-native';

import { ACTION_APP_INFO, openOwnSettingsPage, runActivity } from './activities';
import { notificationsModule } from '../../modules/sparebyte/src/NotificationsModule';
import type { NotificationPort } from '../ports/notifications';

const ACTION_NOTIFICATION_ACCESS = 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS';
const ACTION_APP_NOTIFICATION_SETTINGS = 'android.settings.APP_NOTIFICATION_SETTINGS';
const ACTION_CHANNEL_SETTINGS = 'android.settings.CHANNEL_NOTIFICATION_SETTINGS';
const EXTRA_APP_PACKAGE = 'android.provider.extra.APP_PACKAGE';
const EXTRA_CHANNEL_ID = 'android.provider.extra.CHANNEL_ID';

function openChannelSettings(packageName: string, channelId: string): Promise<void> {
  const packageExtra = { key: EXTRA_APP_PACKAGE, value: packageName };
  const channelExtra = { key: EXTRA_CHANNEL_ID, value: channelId };
  return channelId === ''
    ? Linking.sendIntent(ACTION_APP_NOTIFICATION_SETTINGS, [packageExtra])
    : Linking.sendIntent(ACTION_CHANNEL_SETTINGS, [packageExtra, channelExtra]);
}

export function createNotificationsAdapter(): NotificationPort {
  return {
    async getListenerState() {
      if (!notificationsModule.hasAccess()) {
        return { status: 'noAccess' };
      }
      const notifications = await notificationsModule.listNotifications();
      return notifications ? { status: 'connected', notifications } : { status: 'disconnected' };
    },
    addChangeListener(listener) {
      const subscription = notificationsModule.addListener('onChange', listener);
      return () => subscription.remove();
    },
    requestRebind: async () => notificationsModule.requestRebind(),
    async openAccessSettings() {
      await runActivity(ACTION_NOTIFICATION_ACCESS);
    },
    openAppInfo: () => openOwnSettingsPage(ACTION_APP_INFO),
    openChannelSettings,
    dismissNotifications: (keys) => notificationsModule.dismissNotifications(keys),
    setMuteRules: (rules) => notificationsModule.setMuteRules(rules),
    evaluateMuteRule: (rule, contents) =>
      notificationsModule.evaluateMuteRule(
        rule,
        contents.map(({ title, text }) => [title, text]),
      ),
    readEvents: (maxCount) => notificationsModule.readEvents(maxCount),
    removeEvents: (ids) => notificationsModule.removeEvents(ids),
    clearEvents: () => notificationsModule.clearEvents(),
  };
}
