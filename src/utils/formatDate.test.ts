import {
  formatCalendarDate,
  formatDate,
  formatDateTime,
  formatMonth,
  formatTime,
  formatWeekday,
} from './formatDate';
import { setFormatLocale } from './formatLocale';

describe('date formatters', () => {
  it.each([
    ['en-GB', '14 Mar 2026', formatDate],
    ['en-US', 'Mar 14, 2026', formatDate],
    ['en-GB', '14 Mar 2026, 09:30', formatDateTime],
    ['pt-BR', 'março de 2026', formatMonth],
    ['es-ES', 'sábado, 14 mar', formatWeekday],
  ])('formats a date in %s as %s', (languageTag, expectedText, formatValue) => {
    setFormatLocale({ languageTag, uses24HourClock: true });

    expect(formatValue('2026-03-14T09:30:00')).toBe(expectedText);
  });

  it.each([
    ['00:30', 'en-US', true, /^00:30$/],
    ['21:30', 'en-US', true, /^21:30$/],
    ['12:30', 'en-GB', false, /^12:30\spm$/],
    ['21:30', 'en-GB', false, /^9:30\spm$/],
  ])('formats %s in %s with uses24HourClock %s', (time, languageTag, uses24HourClock, pattern) => {
    setFormatLocale({ languageTag, uses24HourClock });

    expect(formatTime(`2026-03-14T${time}:00`)).toMatch(pattern);
  });

  it.each([
    ['2026-11-05', '5 Nov 2026'],
    ['unknown', 'unknown'],
  ])('formats the calendar date %s as %s', (isoDate, expectedText) => {
    setFormatLocale({ languageTag: 'en-GB', uses24HourClock: true });

    expect(formatCalendarDate(isoDate)).toBe(expectedText);
  });
});
