import { createRecord, type NotificationRecord, truncateField } from './notificationRecord';
import type { NotificationEvent, PostedNotification } from '../../ports/notifications';
import { appendToGroup } from '../../utils/grouping';
import { DAY_MS } from '../../utils/units';

export const RETENTION_DAYS = 7;
/** An app posts a group summary within this interval of the child that it summarizes. */
const SUMMARY_INTERVAL_MS = 10_000;
const CHAT_MESSAGE_CATEGORY = 'msg';

function isGroupChild({ kind, groupKey }: NotificationRecord): boolean {
  return kind !== 'summary' && groupKey !== '';
}

/**
 * Omits the events of each key up to the post that its record already has. They repeat if the app
 * stops between storing events and removing them, and when the listener reconnects.
 */
function omitAppliedEvents(
  events: readonly NotificationEvent[],
  getLatestRecord: (key: string) => NotificationRecord | undefined,
): NotificationEvent[] {
  const appliedIndexByKey = new Map<string, number>();
  events.forEach(({ type, notification: { key, postedMs } }, index) => {
    if (type === 'posted' && getLatestRecord(key)?.updatedMs === postedMs) {
      appliedIndexByKey.set(key, index);
    }
  });
  return events.filter(
    ({ notification }, index) => index > (appliedIndexByKey.get(notification.key) ?? -1),
  );
}

/** Returns `previous` updated with `next`, or null if `next` is a new message under the same key. */
function mergeUpdate(previous: NotificationRecord, next: NotificationRecord, category: string) {
  // A dismissed status continues, because muting dismisses each progress update of a download.
  if (previous.kind === 'status' && previous.state !== 'removed') {
    return { ...next, id: previous.id };
  }
  const hasSameContent = previous.title === next.title && previous.text === next.text;
  const isRepost =
    (next.whenMs > 0 && next.whenMs === previous.whenMs) ||
    (previous.state === 'active' && category !== CHAT_MESSAGE_CATEGORY);
  return hasSameContent && isRepost
    ? { ...next, id: previous.id, postedAt: previous.postedAt }
    : null;
}

function applyEvents(history: readonly NotificationRecord[], events: readonly NotificationEvent[]) {
  const records: NotificationRecord[] = [];
  const latestIndexByKey = new Map<string, number>();
  const groupKeyByActiveChildKey = new Map<string, string>();

  function getLatestIndex(key: string): number {
    return latestIndexByKey.get(truncateField(key)) ?? -1;
  }

  function setRecord(record: NotificationRecord, index: number): void {
    records[index] = record;
    latestIndexByKey.set(record.key, index);
    if (record.state === 'active' && isGroupChild(record)) {
      groupKeyByActiveChildKey.set(record.key, record.groupKey);
    } else {
      groupKeyByActiveChildKey.delete(record.key);
    }
  }

  function applyPost(notification: PostedNotification): void {
    const record = createRecord((records.at(-1)?.id ?? -1) + 1, notification);
    const { kind, groupKey } = record;
    if (kind === 'summary' && [...groupKeyByActiveChildKey.values()].includes(groupKey)) {
      return;
    }
    const index = getLatestIndex(notification.key);
    const update = index < 0 ? null : mergeUpdate(records[index], record, notification.category);
    setRecord(update ?? record, update ? index : records.length);
  }

  function applyRemoval(key: string, state: 'dismissed' | 'removed'): void {
    const index = getLatestIndex(key);
    if (index >= 0 && records[index].state === 'active') {
      setRecord({ ...records[index], state }, index);
    }
  }

  history.forEach(setRecord);
  const newEvents = omitAppliedEvents(events, (key) => records[getLatestIndex(key)]);
  for (const { type, notification } of newEvents) {
    if (type === 'posted') {
      applyPost(notification);
    } else {
      applyRemoval(notification.key, type);
    }
  }
  return records;
}

/**
 * Omits each summary that arrived just before its child, or just after muting dismissed the child.
 * A summary without any child is an ordinary notification.
 */
function omitRedundantSummaries(records: NotificationRecord[]): NotificationRecord[] {
  const childrenByGroupKey = new Map<string, NotificationRecord[]>();
  for (const child of records.filter(isGroupChild)) {
    appendToGroup(childrenByGroupKey, child.groupKey, child);
  }

  function hasChild({ groupKey, updatedMs }: NotificationRecord): boolean {
    const children = childrenByGroupKey.get(groupKey) ?? [];
    return children.some((child) => Math.abs(child.updatedMs - updatedMs) <= SUMMARY_INTERVAL_MS);
  }

  return records.filter((record) => record.kind !== 'summary' || !hasChild(record));
}

/** Applies `events` and prunes expired records. Unchanged records keep their identity. */
export function updateHistory(
  history: readonly NotificationRecord[],
  events: readonly NotificationEvent[],
  nowMs: number,
): NotificationRecord[] {
  const oldestPostedAt = new Date(nowMs - RETENTION_DAYS * DAY_MS).toISOString();
  return omitRedundantSummaries(applyEvents(history, events)).filter(
    ({ postedAt }) => postedAt >= oldestPostedAt,
  );
}
