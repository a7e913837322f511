import { plural, t } from '@lingui/core/macro';

/** "45 s", "3 min 5 s", "3 min", "1 h 5 min". Seconds are omitted from one hour on. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  if (hours > 0) {
    return minutes > 0 ? t`${hours} h ${minutes} min` : t`${hours} h`;
  }
  if (minutes > 0) {
    return seconds > 0 ? t`${minutes} min ${seconds} s` : t`${minutes} min`;
  }
  return t`${seconds} s`;
}

export function formatItemCount(count: number): string {
  return plural(count, { one: '# item', other: '# items' });
}

export function formatFileCount(count: number): string {
  return plural(count, { one: '# file', other: '# files' });
}

/** "12 photos, 3 documents". */
export function formatList([firstItem = '', ...otherItems]: readonly string[]): string {
  return otherItems.reduce(
    (list, item) => t({ message: `${list}, ${item}`, comment: 'Appends an item to a list' }),
    firstItem,
  );
}

/** Skips a sentence that is `false`, so that a caller can put a condition before each. */
export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
