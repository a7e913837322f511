import { getDateFormat, getFormatLocale } from './formatLocale';

/** Epoch milliseconds or ISO 8601. */
type Time = number | string;

const DATE_OPTIONS = { day: 'numeric', month: 'short', year: 'numeric' } as const;

function getClockOptions(): Intl.DateTimeFormatOptions {
  // `hour12` would give "24:30" after midnight, or "0:30 pm" after noon, in some locales.
  return getFormatLocale().uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** "14 Mar 2026". */
export function formatDate(time: Time): string {
  return getDateFormat(DATE_OPTIONS).format(new Date(time));
}

/** "14 Mar 2026" for "2026-03-14" in every time zone. Returns an invalid `isoDate` unchanged. */
export function formatCalendarDate(isoDate: string): string {
  const timeMs = new Date(`${isoDate}T00:00:00`).getTime();
  return Number.isNaN(timeMs) ? isoDate : formatDate(timeMs);
}

/** "14 Mar 2026, 09:30". */
export function formatDateTime(time: Time): string {
  return getDateFormat({ ...DATE_OPTIONS, ...getClockOptions() }).format(new Date(time));
}

/** "21:30" or "9:30 pm". */
export function formatTime(time: Time): string {
  return getDateFormat(getClockOptions()).format(new Date(time));
}

/** "March 2026". */
export function formatMonth(time: Time): string {
  return getDateFormat({ month: 'long', year: 'numeric' }).format(new Date(time));
}

/** "Saturday 14 Mar". */
export function formatWeekday(time: Time): string {
  return getDateFormat({ weekday: 'long', day: 'numeric', month: 'short' }).format(new Date(time));
}
