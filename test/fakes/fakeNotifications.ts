import { createFakeEvent } from './fakeEvent';
import type {
  ListenerState,
  MuteRule,
  NotificationEvent,
  NotificationPort,
  NotificationText,
  PostedNotification,
} from '../../src/ports/notifications';
import { normalizeSearchText } from '../../src/utils/searchText';

type ListenerStatus = ListenerState['status'];

interface FakeNotifications extends NotificationPort {
  /** The content of the notification shade, by key. */
  activeNotifications: Map<string, PostedNotification>;
  queuedEvents: NotificationEvent[];
  muteRules: MuteRule[];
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
    channelId: 'general',
    groupKey: '',
    postedMs: lastPostedMs,
    whenMs: lastPostedMs,
    isGroupSummary: false,
    isClearable: true,
    hasProgress: false,
    isMuteExempt: fields.isClearable === false,
    ...fields,
  };
}

/** Imitates MuteRule.kt for common text. */
function shouldMuteContent({ mode, keywords }: MuteRule, { title, text }: NotificationText) {
  const content = normalizeSearchText(`${title}\n${text}`);
  const hasKeyword = keywords.some((keyword) => content.includes(normalizeSearchText(keyword)));
  return { always: true, except: text !== '' && !hasKeyword, only: hasKeyword }[mode];
}

/** The user grants access whenever the access page opens. */
export function createFakeNotifications(
  initialStatus: ListenerStatus = 'connected',
): FakeNotifications {
  const changeEvent = createFakeEvent<void>();
  let status = initialStatus;
  let eventCount = 0;
  let clearedNotifications = new Set<PostedNotification>();

  function queueEvent(type: NotificationEvent['type'], notification: PostedNotification): void {
    if (status === 'connected') {
      eventCount += 1;
      const occurredMs = type === 'posted' ? notification.postedMs : Date.now();
      fake.queuedEvents.push({ id: String(eventCount), type, occurredMs, notification });
      changeEvent.emit();
    }
  }

  function removeActive(key: string, type: 'dismissed' | 'removed'): void {
    const notification = fake.activeNotifications.get(key);
    if (notification && (notification.isClearable || type === 'removed')) {
      fake.activeNotifications.delete(key);
      queueEvent(
        type,
        type === 'removed' ? { ...notification, title: '', text: '' } : notification,
      );
    }
  }

  function dismissIfMuted(notification: PostedNotification): void {
    const rule = fake.muteRules.find(({ packageName }) => packageName === notification.packageName);
    const isMuted = rule && !notification.isMuteExempt && shouldMuteContent(rule, notification);
    if (status === 'connected' && isMuted) {
      removeActive(notification.key, 'dismissed');
    }
  }

  function processNotification(notification: PostedNotification): void {
    if (!clearedNotifications.has(notification)) {
      queueEvent('posted', notification);
    }
    dismissIfMuted(notification);
  }

  const fake: FakeNotifications = {
    activeNotifications: new Map(),
    queuedEvents: [],
    muteRules: [],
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
    openChannelSettings: async () => undefined,
    async dismissNotifications(keys) {
      if (status !== 'connected') {
        throw new Error('The listener is disconnected');
      }
      keys.forEach((key) => removeActive(key, 'dismissed'));
    },
    async setMuteRules(rules) {
      fake.muteRules = rules;
      fake.activeNotifications.forEach(dismissIfMuted);
    },
    evaluateMuteRule: async (rule, contents) =>
      contents.map((content) => shouldMuteContent(rule, content)),
    readEvents: async (maxCount) => fake.queuedEvents.slice(0, maxCount),
    async removeEvents(ids) {
      const removedIds = new Set(ids);
      fake.queuedEvents = fake.queuedEvents.filter(({ id }) => !removedIds.has(id));
    },
    async clearEvents() {
      fake.queuedEvents = [];
      clearedNotifications = new Set(fake.activeNotifications.values());
    },
  };
  return fake;
}
