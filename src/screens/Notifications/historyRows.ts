import { startOfDay } from 'date-fns/startOfDay';

import type { NotificationRecord } from '../../domain/notifications/notificationRecord';
import { normalizeSearchText } from '../../utils/searchText';
import { createTimeSlicer } from '../../utils/timeSlicer';

interface HistoryDay {
  startedAt: string;
  recordCount: number;
}

export type HistoryRow = HistoryDay | NotificationRecord;

export interface HistoryFilter {
  query: string;
  appLabel?: string;
  dayStartedAt?: string;
}

/** `appLabels` and `dayStarts` are the values to filter by, and do not depend on the filter. */
interface HistoryListing {
  rows: HistoryRow[];
  /** Most records first. */
  appLabels: string[];
  /** Newest first. */
  dayStarts: string[];
}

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

/** Lists the records that pass `filter` with every word of its query, newest first, by day. */
export async function queryHistory(
  records: readonly NotificationRecord[],
  { query, appLabel, dayStartedAt }: HistoryFilter,
  signal?: AbortSignal,
): Promise<HistoryListing> {
  const words = normalizeSearchText(query).match(/\S+/g) ?? [];
  const rows: HistoryRow[] = [];
  const dayStarts: string[] = [];
  const countByAppLabel = new Map<string, number>();
  let day: HistoryDay | undefined;

  await createTimeSlicer(signal).forEach([...records].sort(compareByTime).reverse(), (record) => {
    countByAppLabel.set(record.appLabel, (countByAppLabel.get(record.appLabel) ?? 0) + 1);
    if (!day || record.postedAt < day.startedAt) {
      day = { startedAt: startOfDay(record.postedAt).toISOString(), recordCount: 0 };
      dayStarts.push(day.startedAt);
    }
    const isMatch =
      (appLabel === undefined || appLabel === record.appLabel) &&
      (dayStartedAt === undefined || dayStartedAt === day.startedAt) &&
      words.every((word) => getSearchText(record).includes(word));
    if (!isMatch) {
      return;
    }
    if (day.recordCount === 0) {
      rows.push(day);
    }
    day.recordCount += 1;
    rows.push(record);
  });

  const appLabels = [...countByAppLabel]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .map(([label]) => label);
  return { rows, appLabels, dayStarts };
}
