import { msg, plural, t } from '@lingui/core/macro';

import { activatePhoneLocale } from '../../test/support/activatePhoneLocale';

// Test files are not extracted, so no catalog has this message.
function describeCopies(count, name) {
  return plural(count, { one: `# copy of ${name}`, other: `# copies of ${name}` });
}

describe('messages', () => {
  it.each([
    ['en-US', 'Language'],
    ['es-MX', 'Idioma'],
    ['pt-PT', 'Idioma'],
    ['hi-IN', 'भाषा'],
    ['in-ID', 'Bahasa'],
  ])('translates a table entry on a phone set to %s', (languageTag, expectedText) => {
    const labels = { language: msg`Language` };
    activatePhoneLocale({ languageTags: [languageTag] });

    expect(t(labels.language)).toBe(expectedText);
  });

  it('shows the English of a message that the catalog lacks', () => {
    activatePhoneLocale({ languageTags: ['es-ES'] });

    expect(describeCopies(12_000, 'a.jpg')).toBe('12.000 copies of a.jpg');
  });

  it('uses English plural rules on a phone with an unsupported language', () => {
    activatePhoneLocale({ languageTags: ['ja-JP'] });

    expect(describeCopies(1, 'a.jpg')).toBe('1 copy of a.jpg');
  });
});

describe.each([
  '{name}.jpg',
  '{count, plural, other {#}}',
  '}{',
  '<0>a</0> <b>.txt',
  '#',
  '#1 hit.mp3',
  "Ana's ''draft'' '{1}'.pdf",
  '$& $1.txt',
])('the file name %s', (name) => {
  it('stays text in a message', () => {
    expect(t`Couldn't find ${name} here`).toBe(`Couldn't find ${name} here`);
  });

  it('stays text in a plural', () => {
    expect(describeCopies(2, name)).toBe(`2 copies of ${name}`);
  });
});

describe('launch', () => {
  const NativePluralRules = Intl.PluralRules;

  function launchWithLanguage(languageTag) {
    jest.resetModules();
    const support = jest.requireActual('../../test/support/activatePhoneLocale');
    support.activatePhoneLocale({ languageTags: [languageTag] });
    return jest.requireActual('@lingui/core').i18n;
  }

  afterEach(() => {
    Intl.PluralRules = NativePluralRules;
  });

  it('selects plural forms on an engine without Intl.PluralRules', () => {
    delete Intl.PluralRules;

    const i18n = launchWithLanguage('hi-IN');

    expect(i18n._('{count, plural, one {one} other {other}}', { count: 0 })).toBe('one');
  });

  it('evaluates only the active catalog', () => {
    const evaluatedLanguages = [];
    for (const language of ['en', 'es', 'hi']) {
      jest.doMock(`./locales/${language}.po`, () => {
        evaluatedLanguages.push(language);
        return { messages: {} };
      });
    }

    launchWithLanguage('es-ES');

    expect(evaluatedLanguages).toEqual(['es']);
  });
});
