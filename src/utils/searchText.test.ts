import { normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['IMG_1.JPG', 'img_1.jpg'],
    ['Météo', 'meteo'],
    ['İstanbul', 'istanbul'],
    ['ПОЧТА', 'почта'],
  ])('maps %s to %s', (text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });
});
