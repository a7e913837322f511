// Hermes has no `Intl.PluralRules`.
import 'intl-pluralrules';

import { i18n, type Messages } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import type { AppLocale, Language } from '../domain/locale/resolveLocale';
import { setFormatLocale } from '../utils/formatLocale';

/** Every catalog is bundled, and is evaluated by the first call of its loader. */
const CATALOG_LOADERS: Record<Language, () => { messages: Messages }> = {
  en: () => require('./locales/en.po'),
  es: () => require('./locales/es.po'),
  'pt-BR': () => require('./locales/pt-BR.po'),
  hi: () => require('./locales/hi.po'),
  id: () => require('./locales/id.po'),
};

// Compiles the inline English of a message that the catalog lacks.
i18n.setMessagesCompiler(compileMessage);

let localeKey: string | null = null;

/** Sets the locale of all messages and formatters. */
export function activateLocale(locale: AppLocale): void {
  const { messages } = CATALOG_LOADERS[locale.language]();
  localeKey = JSON.stringify(locale);
  setFormatLocale(locale);
  i18n.loadAndActivate({ locale: locale.language, locales: [locale.languageTag], messages });
}

/** Identifies the active locale. Returns null before the first `activateLocale`. */
export function getLocaleKey(): string | null {
  return localeKey;
}

/** Returns a function that removes `listener`. */
export function subscribeToLocale(listener: () => void): () => void {
  return i18n.on('change', listener);
}
