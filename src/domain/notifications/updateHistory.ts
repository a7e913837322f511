import { createRecord, type NotificationRecord, truncateField } from './notificationRecord';
import type { NotificationEvent, PostedNotification } from '../../ports/notifications';
import { appendToGroup } from '../../utils/grouping';
import { DAY_MS } from '../../utils/units';

export const RETENTION_DAYS = 7;
/** An app posts a group summary within this interval of the child that it summarizes. */
const SUMMARY_INTERVAL_MS = 10_000;
/** A post within this interval of the previous one under its key can be an update of it. */
const UPDATE_INTERVAL_MS = 10 * 60_000;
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
  const isActive = previous.state === 'active';
  const isRecent = next.updatedMs - previous.updatedMs <= UPDATE_INTERVAL_MS;
  const update = { ...next, id: previous.id };
  // A dismissed status continues, because muting dismisses each progress update of a download.
  if (previous.kind === 'status' && (isActive || (previous.state === 'dismissed' && isRecent))) {
    return update;
  }
  if (previous.title !== next.title || previous.text !== next.text) {
    return null;
  }
  if (next.whenMs === previous.whenMs && (isActive || next.whenMs > 0)) {
    return { ...update, postedAt: previous.postedAt };
  }
  return isActive && isRecent && category !== CHAT_MESSAGE_CATEGORY ? update : null;
}

function applyEvents(history: readonly NotificationRecord[], events: readonly NotificationEvent[]) {
  const records: NotificationRecord[] = [];
  const latestIndexByKey = new Map<string, number>();
  const groupKeyByActiveChildKey = new Map<string, string>();
  const recordedGroupKeys = new Set<string>();

  function getLatestIndex(key: string): number {
    return latestIndexByKey.get(truncateField(key)) ?? -1;
  }

  function setRecord(record: NotificationRecord, index: number): void {
    records[index] = record;
    latestIndexByKey.set(record.key, index);
    recordedGroupKeys.add(record.groupKey);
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

  /** Records a notification whose post has expired or was cleared. */
  function applyMissingPost(notification: PostedNotification): void {
    const { key, groupKey, isGroupSummary, title, text } = notification;
    const isRecorded =
      getLatestIndex(key) >= 0 ||
      (isGroupSummary && recordedGroupKeys.has(truncateField(groupKey)));
    if (!isRecorded && (title !== '' || text !== '')) {
      applyPost(notification);
    }
  }

  function updateActiveRecord(key: string, fields: Partial<NotificationRecord>): void {
    const index = getLatestIndex(key);
    if (index >= 0 && records[index].state === 'active') {
      setRecord({ ...records[index], ...fields }, index);
    }
  }

  history.forEach(setRecord);
  const newEvents = omitAppliedEvents(events, (key) => records[getLatestIndex(key)]);
  for (const { type, occurredMs, notification } of newEvents) {
    if (type === 'posted') {
      applyPost(notification);
    } else if (type === 'dismissed') {
      applyMissingPost(notification);
      updateActiveRecord(notification.key, { state: type, dismissedMs: occurredMs });
    } else {
      updateActiveRecord(notification.key, { state: type });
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

/**
 * Applies `events`, and prunes the records whose dismissal, or else latest post, has expired.
 * Unchanged records keep their identity.
 */
export function updateHistory(
  history: readonly NotificationRecord[],
  events: readonly NotificationEvent[],
  nowMs: number,
): NotificationRecord[] {
  const oldestRetainedMs = nowMs - RETENTION_DAYS * DAY_MS;
  return omitRedundantSummaries(applyEvents(history, events)).filter(
    ({ dismissedMs, updatedMs }) => (dismissedMs ?? updatedMs) >= oldestRetainedMs,
  );
}
