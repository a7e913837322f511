import type { LocalizationPort } from '../../src/ports/localization';

interface PhoneSettings {
  /** BCP 47 tags of a language and an optional region, in order of preference. */
  languageTags: string[];
  uses24HourClock: boolean;
}

interface FakeLocalization extends LocalizationPort {
  updateSettings(changes: Partial<PhoneSettings>): void;
}

export function createFakeLocalization(overrides: Partial<PhoneSettings> = {}): FakeLocalization {
  const settings = { languageTags: ['en-GB'], uses24HourClock: true, ...overrides };
  return {
    getPreferences: () => ({
      locales: settings.languageTags.map((languageTag) => {
        const [languageCode, regionCode = null] = languageTag.split('-');
        return { languageCode, regionCode };
      }),
      uses24HourClock: settings.uses24HourClock,
    }),
    updateSettings(changes) {
      Object.assign(settings, changes);
    },
  };
}
