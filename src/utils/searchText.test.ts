import { createWordMatcher, normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['IMG_1.JPG', 'img_1.jpg'],
    ['Météo', 'meteo'],
    ['İstanbul', 'istanbul'],
    ['Don’t', "don't"],
    ['ПОЧТА', 'почта'],
  ])('maps %s to %s', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});

describe('createWordMatcher', () => {
  it.each([
    ['holiday 3', true],
    ['3 HOLIDAY', true],
    [' zip\u3000 phótos ', true],
    ['holiday 4', false],
  ])('matches "Holiday photos 3.zip" with "%s": %s', (query, isMatch) => {
    expect(createWordMatcher(query)('Holiday photos 3.zip')).toBe(isMatch);
  });
});
