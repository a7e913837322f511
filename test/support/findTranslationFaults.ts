import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';

const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);

/** Lists the placeholders of compiled `tokens`. `getPluralCase` chooses one case of each plural. */
function listPlaceholders(tokens, getPluralCase) {
  return tokens.flatMap((token) => {
    if (typeof token === 'string') {
      return token === '#' ? ['#'] : [];
    }
    const [name, type, options] = token;
    if (type !== 'plural' && type !== 'select') {
      return [`{${name}}`];
    }
    const { offset, ...cases } = options;
    const exactCases = Object.entries(cases).filter(
      ([key]) => type === 'select' || /^\d/.test(key),
    );
    const pluralCase = type === 'plural' && getPluralCase(cases);
    return [
      ...(pluralCase ? [`{${name}, plural}`, ...listPlaceholders(pluralCase, getPluralCase)] : []),
      ...exactCases.flatMap(([key, caseTokens]) =>
        ['', ...listPlaceholders(caseTokens, getPluralCase)].map(
          (placeholder) => `{${name}=${key}}${placeholder}`,
        ),
      ),
    ];
  });
}

function getSignature(message, getPluralCase) {
  const placeholders = listPlaceholders(compileMessageOrThrow(message), getPluralCase);
  return [...new Set(placeholders)].sort().join(' ');
}

/** Compares the placeholders in each plural category of `language`. Throws on invalid syntax. */
export function findTranslationFaults(language, message, translation) {
  if (!translation) {
    return [`"${message}" has no translation`];
  }
  const pluralRules = new Intl.PluralRules(language);
  const categories = new Set(SAMPLE_COUNTS.map((count) => pluralRules.select(count)));
  return [...categories].flatMap((category) => {
    const expected = getSignature(message, (cases) => cases[category] ?? cases.other);
    const actual = getSignature(translation, (cases) => cases[category]);
    return actual === expected
      ? []
      : [`"${translation}" must have [${expected}] for "${category}", got [${actual}]`];
  });
}
