import { getCalendars, getLocales } from 'expo-localization';

import { createLocalizationAdapter } from './localizationAdapter';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  getLocales.mockReturnValue([
    { languageTag: 'es-MX', languageCode: 'es', languageRegionCode: 'MX', regionCode: 'IN' },
    { languageTag: 'en', languageCode: 'en', languageRegionCode: null, regionCode: 'IN' },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
});

describe('localization adapter', () => {
  it('returns the language and region of each locale in order', () => {
    expect(createLocalizationAdapter().getPreferences().locales).toEqual([
      { languageCode: 'es', regionCode: 'MX' },
      { languageCode: 'en', regionCode: null },
    ]);
  });

  it('reads the clock setting on each call', () => {
    const adapter = createLocalizationAdapter();
    expect(adapter.getPreferences().uses24HourClock).toBe(false);

    getCalendars.mockReturnValue([{ uses24hourClock: true }]);

    expect(adapter.getPreferences().uses24HourClock).toBe(true);
  });
});
