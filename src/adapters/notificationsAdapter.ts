import { ACTION_APP_INFO, openOwnSettingsPage, runActivity } from './activities';
import { notificationsModule } from '../../modules/sparebyte/src/NotificationsModule';
import type { NotificationPort } from '../ports/notifications';

const ACTION_NOTIFICATION_ACCESS = 'android.settings.ACTION_NOTIFICATION_LISTENER_SETTINGS';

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
    dismissNotifications: (keys) => notificationsModule.dismissNotifications(keys),
    setMutedPackages: (packageNames) => notificationsModule.setMutedPackages(packageNames),
    readEvents: (maxCount) => notificationsModule.readEvents(maxCount),
    removeEvents: (ids) => notificationsModule.removeEvents(ids),
    clearEvents: () => notificationsModule.clearEvents(),
  };
}
