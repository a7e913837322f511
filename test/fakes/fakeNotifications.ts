import { createFakeEvent } from './fakeEvent';
import type {
  ListenerState,
  NotificationEvent,
  NotificationPort,
  PostedNotification,
} from '../../src/ports/notifications';

type ListenerStatus = ListenerState['status'];

export interface FakeNotifications extends NotificationPort {
  /** The content of the notification shade, by key. */
  activeNotifications: Map<string, PostedNotification>;
  queuedEvents: NotificationEvent[];
  mutedPackageNames: string[];
  openedPages: ('notificationAccess' | 'appInfo')[];
  rebindRequestCount: number;
  setStatus(status: ListenerStatus): void;
  postNotification(fields?: Partial<PostedNotification>): PostedNotification;
  /** Removes a notification as its app or a swipe in the shade does. */
  removeNotification(key: string): void;
}

let lastPostedMs = 0;

/** Each result has its own `key` and a later `postedMs`, unless `fields` sets them. */
export function createNotification(fields: Partial<PostedNotification> = {}): PostedNotification {
  lastPostedMs = Math.max(lastPostedMs + 1, Date.now());
  return {
    key: `key-${lastPostedMs}`,
    packageName: 'com.example.chat',
    appLabel: 'Chat',
    title: 'Book club',
    text: 'Thursday works',
    category: '',
    groupKey: '',
    postedMs: lastPostedMs,
    whenMs: lastPostedMs,
    isGroupSummary: false,
    isClearable: true,
    hasProgress: false,
    isCallOrAlarm: false,
    ...fields,
  };
}

/** The user grants access whenever the access page opens. */
export function createFakeNotifications(
  initialStatus: ListenerStatus = 'connected',
): FakeNotifications {
  const changeEvent = createFakeEvent<void>();
  let status = initialStatus;
  let eventCount = 0;

  function queueEvent(type: NotificationEvent['type'], notification: PostedNotification): void {
    if (status === 'connected') {
      eventCount += 1;
      fake.queuedEvents.push({ id: String(eventCount), type, notification });
      changeEvent.emit();
    }
  }

  function removeActive(key: string, type: 'dismissed' | 'removed'): void {
    const notification = fake.activeNotifications.get(key);
    if (notification && (notification.isClearable || type === 'removed')) {
      fake.activeNotifications.delete(key);
      queueEvent(type, { ...notification, title: '', text: '' });
    }
  }

  function dismissIfMuted({ key, packageName, isCallOrAlarm }: PostedNotification): void {
    if (status === 'connected' && fake.mutedPackageNames.includes(packageName) && !isCallOrAlarm) {
      removeActive(key, 'dismissed');
    }
  }

  function processNotification(notification: PostedNotification): void {
    queueEvent('posted', notification);
    dismissIfMuted(notification);
  }

  const fake: FakeNotifications = {
    activeNotifications: new Map(),
    queuedEvents: [],
    mutedPackageNames: [],
    openedPages: [],
    rebindRequestCount: 0,
    setStatus(nextStatus) {
      status = nextStatus;
      fake.activeNotifications.forEach(processNotification);
      changeEvent.emit();
    },
    postNotification(fields) {
      const notification = createNotification(fields);
      fake.activeNotifications.set(notification.key, notification);
      processNotification(notification);
      return notification;
    },
    removeNotification: (key) => removeActive(key, 'removed'),
    getListenerState: async () =>
      status === 'connected'
        ? { status, notifications: [...fake.activeNotifications.values()] }
        : { status },
    addChangeListener: changeEvent.addListener,
    async requestRebind() {
      fake.rebindRequestCount += 1;
    },
    async openAccessSettings() {
      fake.openedPages.push('notificationAccess');
      fake.setStatus('connected');
    },
    async openAppInfo() {
      fake.openedPages.push('appInfo');
    },
    async dismissNotifications(keys) {
      if (status !== 'connected') {
        throw new Error('The listener is disconnected');
      }
      keys.forEach((key) => removeActive(key, 'dismissed'));
    },
    async setMutedPackages(packageNames) {
      fake.mutedPackageNames = packageNames;
      fake.activeNotifications.forEach(dismissIfMuted);
    },
    readEvents: async (maxCount) => fake.queuedEvents.slice(0, maxCount),
    async removeEvents(ids) {
      const removedIds = new Set(ids);
      fake.queuedEvents = fake.queuedEvents.filter(({ id }) => !removedIds.has(id));
    },
    async clearEvents() {
      fake.queuedEvents = [];
    },
  };
  return fake;
}
