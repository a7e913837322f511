import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

/** "Today", "Yesterday" or "Monday, 4 Jan". */
export function formatDay(time: number | string): string {
  if (isToday(time)) {
    return 'Today';
  }
  return isYesterday(time) ? 'Yesterday' : format(time, 'EEEE, d MMM');
}

export function formatTimeOfDay(time: number | string): string {
  return format(time, 'HH:mm');
}
