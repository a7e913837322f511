import { resolveLocale } from './resolveLocale';
import { createFakeLocalization } from '../../../test/fakes/fakeLocalization';

describe('resolveLocale', () => {
  it.each([
    ['a supported language', 'system', ['hi-IN'], 'hi', 'hi-IN'],
    ['a language without a region', 'system', ['es'], 'es', 'es'],
    ['a regional variant', 'system', ['es-MX'], 'es', 'es-MX'],
    ['another variant of a regional catalog', 'system', ['pt-PT'], 'pt-BR', 'pt-PT'],
    ['the legacy code of Indonesian', 'system', ['in-ID'], 'id', 'id-ID'],
    ['an unsupported language', 'system', ['de-DE'], 'en', 'en-DE'],
    ['a supported second preference', 'system', ['ca-AD', 'es-ES', 'en-US'], 'es', 'es-ES'],
    ['English before another language', 'system', ['en-IN', 'hi-IN'], 'en', 'en-IN'],
    ['an empty preference list', 'system', [], 'en', 'en'],
    ['an override', 'es', ['en-US'], 'es', 'es-US'],
    ['an override that the phone also lists', 'es', ['en-US', 'es-AR'], 'es', 'es-AR'],
  ])('resolves %s', (_, setting, languageTags, language, languageTag) => {
    const preferences = createFakeLocalization({ languageTags }).getPreferences();

    expect(resolveLocale(setting, preferences)).toMatchObject({ language, languageTag });
  });
});
