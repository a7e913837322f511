import { plural, t } from '@lingui/core/macro';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

export function describeLastUse(lastUsedAtMs: number): string {
  const dayCount = differenceInCalendarDays(Date.now(), lastUsedAtMs);
  if (dayCount <= 0) {
    return t`Used today`;
  }
  return dayCount === 1
    ? t`Used yesterday`
    : plural(dayCount, { one: 'Used # day ago', other: 'Used # days ago' });
}
