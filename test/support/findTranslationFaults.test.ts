import { findTranslationFaults } from './findTranslationFaults';

const PLURAL = '{count, plural, one {# file, {size}} other {# files, {size}}}';

describe('findTranslationFaults', () => {
  it.each([
    ['reordered placeholders', 'hi', '{used} of {total}', '{total} में से {used}'],
    ['a language with one plural form', 'id', PLURAL, '{count, plural, other {# file, {size}}}'],
    ['a placeholder outside the plural', 'es', PLURAL, '{count, plural, one {#} other {#}} {size}'],
  ])('accepts %s', (_, language, message, translation) => {
    expect(findTranslationFaults(language, message, translation)).toEqual([]);
  });

  it.each([
    ['an empty translation', 'Delete', ''],
    ['a renamed placeholder', 'Delete {name}', 'Eliminar {nombre}'],
    ['an added placeholder', 'Delete', 'Eliminar {name}'],
    ['a placeholder that apostrophes escape', 'Delete {name}', "Eliminar '{name}'"],
    ['a plain placeholder for a plural', PLURAL, '{count} archivos, {size}'],
    ['a missing plural form', PLURAL, '{count, plural, other {# {size}}}'],
    ['a form without its count', PLURAL, '{count, plural, one {un {size}} other {# {size}}}'],
    ['a form without a placeholder', PLURAL, '{count, plural, one {#} other {# {size}}}'],
    ['a missing exact case', '{n, plural, =0 {No} other {#}}', '{n, plural, one {#} other {#}}'],
    [
      'a renamed select case',
      '{k, select, photo {A} other {B}}',
      '{k, select, foto {A} other {B}}',
    ],
  ])('rejects %s', (_, message, translation) => {
    expect(findTranslationFaults('es', message, translation)).not.toEqual([]);
  });

  it('throws on an unclosed brace', () => {
    expect(() => findTranslationFaults('es', 'Delete {name}', 'Eliminar {name')).toThrow();
  });
});
