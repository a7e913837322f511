import { format } from 'date-fns/format';

/** `time` is in epoch milliseconds or ISO 8601. */
export function formatDate(time: number | string): string {
  return format(time, 'd MMM yyyy');
}

/** `time` is in epoch milliseconds or ISO 8601. */
export function formatDateTime(time: number | string): string {
  return format(time, 'd MMM yyyy, HH:mm');
}
