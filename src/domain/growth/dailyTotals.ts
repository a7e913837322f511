import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Database } from '../database/database';

/** The most rows that one volume has, and the most days that the chart shows. */
const MAX_DAY_COUNT = 31;

export interface DailyTotal {
  /** The start of the day, in the phone's time zone. */
  dayMs: number;
  usedBytes: number;
}

/** Replaces the total of the day of `timeMs`. Pruning is by count, so a wrong clock erases nothing. */
export function saveDailyTotal(
  database: Database,
  rootPath: string,
  usedBytes: number,
  timeMs = Date.now(),
): Promise<void> {
  return database.runTransaction([
    {
      sql: 'REPLACE INTO daily_totals (root_path, day, used_bytes) VALUES (?, ?, ?)',
      parameters: [rootPath, formatISO(timeMs, { representation: 'date' }), usedBytes],
    },
    {
      sql: `DELETE FROM daily_totals WHERE root_path = ? AND day NOT IN (
              SELECT day FROM daily_totals WHERE root_path = ? ORDER BY day DESC LIMIT ?)`,
      parameters: [rootPath, rootPath, MAX_DAY_COUNT],
    },
  ]);
}

/** Reads the totals from `dayCount` days ago up to yesterday, oldest first. */
export async function readEarlierTotals(
  database: Database,
  rootPath: string,
  dayCount: number,
): Promise<DailyTotal[]> {
  const rows = await database.queryRows<{ day: string; usedBytes: number }>(
    'SELECT day, used_bytes AS usedBytes FROM daily_totals WHERE root_path = ? ORDER BY day',
    [rootPath],
  );
  return rows
    .map(({ day, usedBytes }) => ({ dayMs: parseISO(day).getTime(), usedBytes }))
    .filter(({ dayMs }) => {
      const ageDays = differenceInCalendarDays(Date.now(), dayMs);
      return ageDays >= 1 && ageDays <= dayCount;
    });
}

export function clearDailyTotals(database: Database): Promise<void> {
  return database.runTransaction([{ sql: 'DELETE FROM daily_totals' }]);
}
