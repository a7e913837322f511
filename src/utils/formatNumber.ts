import { getNumberFormat } from './formatLocale';

/** Stands for a value that the system does not supply. */
export const UNAVAILABLE_TEXT = '—';

export const NO_BREAK_SPACE = '\u00A0';

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];

/** Formats in decimal units, with one fraction digit below 100: "5.2 MB", "119 GB". */
export function formatBytes(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < SIZE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  const numberFormat = getNumberFormat({ maximumFractionDigits: value < 100 ? 1 : 0 });
  return `${numberFormat.format(value)}${NO_BREAK_SPACE}${SIZE_UNITS[unitIndex]}`;
}

export function formatInteger(value: number): string {
  return getNumberFormat({}).format(value);
}

/** Formats with exactly `fractionDigitCount` fraction digits: "31.0". */
export function formatDecimal(value: number, fractionDigitCount: number): string {
  return getNumberFormat({
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  }).format(value);
}

export function formatPercent(fraction: number): string {
  return getNumberFormat({ style: 'percent' }).format(fraction);
}
