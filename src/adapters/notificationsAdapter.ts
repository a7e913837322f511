import type { NotificationPort } from '../ports/notifications';

export function createNotificationsAdapter(): NotificationPort {
  return {};
}
