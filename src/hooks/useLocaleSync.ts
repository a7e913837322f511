import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../context/ServicesContext';
import { resolveLocale } from '../domain/locale/resolveLocale';
import { activateLocale, getLocaleKey, subscribeToLocale } from '../i18n/activeLocale';
import { useAppSelector } from '../store/hooks';

/**
 * Keeps the active locale equal to the Language setting and the phone's preferences.
 *
 * Returns null until a locale is active, and then a `key` for each subtree that shows text. Only a
 * remount updates that text, because React Compiler caches messages and formatted values.
 */
export function useLocaleSync(): string | null {
  const { lifecycle, localization } = useServices();
  const languageSetting = useAppSelector((state) => state.settings.language);
  const localeKey = useSyncExternalStore(subscribeToLocale, getLocaleKey);

  useEffect(() => {
    function updateLocale(): void {
      activateLocale(resolveLocale(languageSetting, localization.getPreferences()));
    }
    updateLocale();
    return lifecycle.addForegroundListener(updateLocale);
  }, [languageSetting, lifecycle, localization]);

  return localeKey;
}
