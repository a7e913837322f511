export interface FormatLocale {
  /** BCP 47. */
  languageTag: string;
  uses24HourClock: boolean;
}

// The scan command and the benchmarks never replace this value.
let formatLocale: FormatLocale = { languageTag: 'en-US', uses24HourClock: true };

// Each construction is a slow call into Java on Hermes. The keys are serialized options.
const numberFormats = new Map<string, Intl.NumberFormat>();
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function getFormatLocale(): FormatLocale {
  return formatLocale;
}

/** Also applies a new time zone, which a date format reads only at its construction. */
export function setFormatLocale(locale: FormatLocale): void {
  formatLocale = locale;
  numberFormats.clear();
  dateFormats.clear();
}

export function getNumberFormat(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const format = numberFormats.get(key) ?? new Intl.NumberFormat(formatLocale.languageTag, options);
  numberFormats.set(key, format);
  return format;
}

export function getDateFormat(options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify(options);
  const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(formatLocale.languageTag, options);
  dateFormats.set(key, format);
  return format;
}
