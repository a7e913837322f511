export interface PhoneLocale {
  /** ISO 639. Android can report Indonesian by its legacy code, `in`. */
  languageCode: string | null;
  /** ISO 3166-1, or a UN M.49 area such as `419`. */
  regionCode: string | null;
}

export interface LocalePreferences {
  /** In order of preference. Android's per-app language comes first if it is set. */
  locales: PhoneLocale[];
  uses24HourClock: boolean;
}

export interface LocalizationPort {
  /** The result can change while the app is in the background. */
  getPreferences(): LocalePreferences;
}
