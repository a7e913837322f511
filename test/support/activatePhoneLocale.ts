import { resolveLocale } from '../../src/domain/locale/resolveLocale';
import { activateLocale } from '../../src/i18n/activeLocale';
import { createFakeLocalization } from '../fakes/fakeLocalization';

/** Activates the locale of a fake phone without rendering the app. */
export function activatePhoneLocale(phoneSettings = {}) {
  activateLocale(resolveLocale('system', createFakeLocalization(phoneSettings).getPreferences()));
}
