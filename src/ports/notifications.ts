export type NotificationPort = object;
