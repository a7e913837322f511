import LANGUAGE_NAMES from './languageNames.json';
import type { LocalePreferences, PhoneLocale } from '../../ports/localization';
import type { FormatLocale } from '../../utils/formatLocale';

/** The name of a message catalog. */
export type Language = keyof typeof LANGUAGE_NAMES;

export type LanguageSetting = Language | 'system';

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export interface AppLocale extends FormatLocale {
  language: Language;
}

function getLanguageCode(language: Language): string {
  return language.split('-')[0];
}

function findLanguage({ languageCode }: PhoneLocale): Language | undefined {
  const currentCode = languageCode === 'in' ? 'id' : languageCode;
  return LANGUAGES.find((language) => getLanguageCode(language) === currentCode);
}

/**
 * Chooses the catalog, and a `languageTag` of its language with the phone's region. The tag never
 * has another language than the catalog, because it also selects the plural rules and month names.
 */
export function resolveLocale(
  setting: LanguageSetting,
  { locales, uses24HourClock }: LocalePreferences,
): AppLocale {
  const phoneLanguage = locales.map(findLanguage).find(Boolean) ?? 'en';
  const language = setting === 'system' ? phoneLanguage : setting;
  const phoneLocale = locales.find((locale) => findLanguage(locale) === language) ?? locales.at(0);
  const subtags = [getLanguageCode(language), phoneLocale?.regionCode];
  return { language, languageTag: subtags.filter(Boolean).join('-'), uses24HourClock };
}
