import { assert, constantFrom, integer, property, string } from 'fast-check';

import { createNumberedName, validateName } from './entryNames';

describe('validateName', () => {
  it.each(['', '.', '..', 'a\nb'])('rejects %j', (name) => {
    expect(validateName(name)).not.toBeNull();
  });

  it.each([...'"*/:<>?\\|'])('names the forbidden character %s', (character) => {
    expect(validateName(`why${character}.md`)).toEqual({ code: 'forbiddenCharacter', character });
  });

  it.each(['旅行 ✈️ [final].docx', "it's 100% #1.txt", '.nomedia', '字'.repeat(85)])(
    'accepts %s',
    (name) => {
      expect(validateName(name)).toBeNull();
    },
  );
});

describe('createNumberedName', () => {
  it.each([
    ['a.jpg', 'file', 'a (2).jpg'],
    ['.nomedia', 'file', '.nomedia (2)'],
    ['com.example', 'directory', 'com.example (2)'],
  ])('numbers %s, a %s', (name, type, expectedName) => {
    expect(createNumberedName(name, type, 2)).toBe(expectedName);
  });

  it('shortens the stem by whole code points', () => {
    expect(createNumberedName(`${'😀'.repeat(62)}.jpg`, 'file', 1)).toBe(
      `${'😀'.repeat(61)} (1).jpg`,
    );
  });

  it('shortens an extension that fills the name', () => {
    expect(createNumberedName(`a.${'b'.repeat(253)}`, 'file', 1)).toBe(`a.${'b'.repeat(249)} (1)`);
  });

  it('always returns a valid name', () => {
    const names = string({
      unit: constantFrom(...'aaaé字😀.'),
      minLength: 1,
      maxLength: 130,
      size: 'max',
    });

    assert(
      property(names, integer({ min: 1 }), (name, sequenceNumber) => {
        expect(validateName(createNumberedName(name, 'file', sequenceNumber))).toBeNull();
      }),
    );
  });
});
