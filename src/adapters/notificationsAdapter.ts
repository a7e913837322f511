import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';

import { openOwnSettingsPage } from './packageIntents';
import { notificationsModule } from '../../modules/sparebyte/src/NotificationsModule';
import type { NotificationPort } from '../ports/notifications';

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
      await startActivityAsync(ActivityAction.NOTIFICATION_LISTENER_SETTINGS);
    },
    openAppInfo: () => openOwnSettingsPage(ActivityAction.APPLICATION_DETAILS_SETTINGS),
    dismissNotifications: (keys) => notificationsModule.dismissNotifications(keys),
    setMutedPackages: (packageNames) => notificationsModule.setMutedPackages(packageNames),
    readEvents: (maxCount) => notificationsModule.readEvents(maxCount),
    removeEvents: (ids) => notificationsModule.removeEvents(ids),
    clearEvents: () => notificationsModule.clearEvents(),
  };
}
