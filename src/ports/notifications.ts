import type { Unsubscribe } from './lifecycle';

export interface PostedNotification {
  /** Android's identity of the notification. A later post under the same key replaces it. */
  key: string;
  packageName: string;
  appLabel: string;
  title: string;
  text: string;
  /** The value of a `Notification.CATEGORY_*` constant, or empty. */
  category: string;
  /** Shared by a group summary and its children. Empty outside a group. */
  groupKey: string;
  /** Set by Android on each post. */
  postedMs: number;
  /** `Notification.when`: the time that the app gives for the content, such as a message. */
  whenMs: number;
  isGroupSummary: boolean;
  /** False for an ongoing notification, which a listener cannot dismiss. */
  isClearable: boolean;
  hasProgress: boolean;
  /** Exempt from muting. */
  isCallOrAlarm: boolean;
}

export interface NotificationEvent {
  id: string;
  /** `dismissed` is a removal by a listener. Only a `posted` event has a title and a text. */
  type: 'posted' | 'dismissed' | 'removed';
  notification: PostedNotification;
}

export type ListenerState =
  | { status: 'noAccess' }
  | { status: 'disconnected' }
  | { status: 'connected'; notifications: PostedNotification[] };

/** The listener service, which mutes and queues events also while the app is closed. */
export interface NotificationPort {
  getListenerState(): Promise<ListenerState>;
  /** `listener` is called after each queued event, connection and disconnection. */
  addChangeListener(listener: () => void): Unsubscribe;
  requestRebind(): Promise<void>;
  /** Opens Android's notification access page, and resolves when the user returns from it. */
  openAccessSettings(): Promise<void>;
  /** Opens this app's App info page, which has "Allow restricted settings". */
  openAppInfo(): Promise<void>;
  /** Android ignores the key of an ongoing notification. Rejects while disconnected. */
  dismissNotifications(keys: string[]): Promise<void>;
  /** Replaces the service's list, and applies it to the active notifications. */
  setMutedPackages(packageNames: string[]): Promise<void>;
  /** Returns the oldest events, which stay in the queue until `removeEvents` names them. */
  readEvents(maxCount: number): Promise<NotificationEvent[]>;
  removeEvents(ids: string[]): Promise<void>;
  clearEvents(): Promise<void>;
}
