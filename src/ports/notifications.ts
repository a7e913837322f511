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
  /** The app's notification channel, which Android's Settings calls a category. Can be empty. */
  channelId: string;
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
  /** True for a call, an alarm or an ongoing notification. */
  isMuteExempt: boolean;
}

export type NotificationText = Pick<PostedNotification, 'title' | 'text'>;

export const MUTE_MODES = ['always', 'except', 'only'] as const;
export type MuteMode = (typeof MUTE_MODES)[number];

export interface MuteRule {
  packageName: string;
  /** Mutes `always`, `except` when the title or text contains a keyword, or `only` then. */
  mode: MuteMode;
  keywords: string[];
}

export interface NotificationEvent {
  id: string;
  /** `dismissed` is a removal by a listener. A `removed` event has no title and no text. */
  type: 'posted' | 'dismissed' | 'removed';
  occurredMs: number;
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
  /** Opens Android's page for `channelId`, or the list of the app's channels if it is empty. */
  openChannelSettings(packageName: string, channelId: string): Promise<void>;
  /** Android ignores the key of an ongoing notification. Rejects while disconnected. */
  dismissNotifications(keys: string[]): Promise<void>;
  /** Replaces the service's rules, and applies them to the active notifications. */
  setMuteRules(rules: MuteRule[]): Promise<void>;
  /** Resolves to whether `rule` mutes each of `contents`, by the service's own matching. */
  evaluateMuteRule(rule: MuteRule, contents: NotificationText[]): Promise<boolean[]>;
  /** Returns the oldest events, which stay in the queue until `removeEvents` names them. */
  readEvents(maxCount: number): Promise<NotificationEvent[]>;
  removeEvents(ids: string[]): Promise<void>;
  /** Also keeps a reconnection from queueing the notifications that are active now. */
  clearEvents(): Promise<void>;
}
