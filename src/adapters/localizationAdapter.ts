import { getCalendars, getLocales } from 'expo-localization';

import type { LocalizationPort } from '../ports/localization';

export function createLocalizationAdapter(): LocalizationPort {
  return {
    getPreferences: () => ({
      // On MIUI, the library's `regionCode` is an unvalidated system property.
      locales: getLocales().map(({ languageCode, languageRegionCode }) => ({
        languageCode,
        regionCode: languageRegionCode,
      })),
      uses24HourClock: getCalendars()[0].uses24hourClock === true,
    }),
  };
}
