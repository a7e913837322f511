import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export function describeLastUse(lastUsedAtMs: number): string {
  const dayCount = differenceInCalendarDays(Date.now(), lastUsedAtMs);
  if (dayCount <= 0) {
    return 'Used today';
  }
  return dayCount === 1 ? 'Used yesterday' : `Used ${dayCount} days ago`;
}
