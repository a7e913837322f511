import { startOfDay } from 'date-fns/startOfDay';

import type { NotificationRecord } from '../../domain/notifications/notificationRecord';
import { normalizeSearchText } from '../../utils/searchText';
import { createTimeSlicer } from '../../utils/timeSlicer';

export interface HistoryDay {
  startedAt: string;
  recordCount: number;
}

export type HistoryRow = HistoryDay | NotificationRecord;

const searchTextCache = new WeakMap<NotificationRecord, string>();

function getSearchText(record: NotificationRecord): string {
  const searchText =
    searchTextCache.get(record) ??
    normalizeSearchText(`${record.appLabel} ${record.title} ${record.text}`);
  searchTextCache.set(record, searchText);
  return searchText;
}

function compareByTime(first: NotificationRecord, second: NotificationRecord): number {
  return Number(first.postedAt > second.postedAt) - Number(first.postedAt < second.postedAt);
}

/** Lists the records that contain every word of `query`, newest first, each after its day. */
export async function listHistoryRows(
  records: readonly NotificationRecord[],
  query: string,
  signal?: AbortSignal,
): Promise<HistoryRow[]> {
  const words = normalizeSearchText(query).match(/\S+/g) ?? [];
  const rows: HistoryRow[] = [];
  let day: HistoryDay | undefined;

  await createTimeSlicer(signal).forEach([...records].sort(compareByTime).reverse(), (record) => {
    if (!words.every((word) => getSearchText(record).includes(word))) {
      return;
    }
    if (!day || record.postedAt < day.startedAt) {
      day = { startedAt: startOfDay(record.postedAt).toISOString(), recordCount: 0 };
      rows.push(day);
    }
    day.recordCount += 1;
    rows.push(record);
  });
  return rows;
}
