import { t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useEffect, useState } from 'react';

import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { formatWeekday } from '../../utils/formatDate';

/** Returns a time in the current day, in epoch milliseconds, and renders again at midnight. */
export function useToday(): number {
  const [todayMs, setTodayMs] = useState(Date.now);
  // Timers stop in the background.
  useForegroundEffect(() => setTodayMs(Date.now()));
  useEffect(() => {
    const timeout = setTimeout(
      () => setTodayMs(Date.now()),
      startOfTomorrow().getTime() - Date.now(),
    );
    return () => clearTimeout(timeout);
  }, [todayMs]);
  return todayMs;
}

/** "Today", "Yesterday" or "Monday 4 Jan". */
export function formatDay(time: number | string, todayMs: number): string {
  const ageDays = differenceInCalendarDays(todayMs, time);
  if (ageDays === 0) {
    return t`Today`;
  }
  return ageDays === 1 ? t`Yesterday` : formatWeekday(time);
}
