import type { PostedNotification } from '../../ports/notifications';

// These keep a page of 100 records below the row limit, also if JSON escapes every character.
const MAX_TEXT_LENGTH = 1000;
const MAX_FIELD_LENGTH = 400;

const MEDIA_PLAYER_CATEGORY = 'transport';
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;

/** One row of the history. */
export interface NotificationRecord {
  /** Ascends in order of arrival. */
  id: number;
  key: string;
  packageName: string;
  appLabel: string;
  title: string;
  text: string;
  /** When this title and text were first posted. */
  postedAt: string;
  /** `dismissed` by a listener, or `removed` by the user in the shade or by its app. */
  state: 'active' | 'dismissed' | 'removed';
  /** A `status` changes its text while it stays the same thing: a download, a timer, a player. */
  kind: 'message' | 'status' | 'summary';
  isMuteExempt: boolean;
  channelId: string;
  groupKey: string;
  whenMs: number;
  /** The `postedMs` of the latest post that was applied to this record. */
  updatedMs: number;
  dismissedMs: number | null;
}

export function truncateField(text: string, maxLength = MAX_FIELD_LENGTH): string {
  return text.length <= maxLength
    ? text
    : `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}…`;
}

function getKind(notification: PostedNotification): NotificationRecord['kind'] {
  const { isGroupSummary, isClearable, hasProgress, category } = notification;
  if (isGroupSummary) {
    return 'summary';
  }
  return !isClearable || hasProgress || category === MEDIA_PLAYER_CATEGORY ? 'status' : 'message';
}

export function createRecord(id: number, notification: PostedNotification): NotificationRecord {
  return {
    id,
    key: truncateField(notification.key),
    packageName: notification.packageName,
    appLabel: truncateField(notification.appLabel),
    title: truncateField(notification.title),
    text: truncateField(notification.text, MAX_TEXT_LENGTH),
    postedAt: new Date(notification.postedMs).toISOString(),
    state: 'active',
    kind: getKind(notification),
    isMuteExempt: notification.isMuteExempt,
    channelId: truncateField(notification.channelId),
    groupKey: truncateField(notification.groupKey),
    whenMs: notification.whenMs,
    updatedMs: notification.postedMs,
    dismissedMs: null,
  };
}
