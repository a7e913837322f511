import type { NotificationPort } from '../../src/ports/notifications';

export function createFakeNotifications(): NotificationPort {
  return {};
}
