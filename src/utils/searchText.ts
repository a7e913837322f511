const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /[‘’ʼ]/g;

/** Removes letter case, accents and apostrophe style. Apply it to the query and the searched text. */
export function normalizeSearchText(text: string): string {
  const lowercaseText = text.toLowerCase();
  // Hermes normalizes through a call into Java, which is too slow to make for every file name.
  return NON_ASCII_PATTERN.test(lowercaseText)
    ? lowercaseText
        .normalize('NFD')
        .replace(COMBINING_ACCENT_PATTERN, '')
        .replace(APOSTROPHE_PATTERN, "'")
    : lowercaseText;
}

/** Returns a test for a text that contains every word of `query`, in any order. */
export function createWordMatcher(query: string): (text: string) => boolean {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (text) => {
    if (words.length === 0) {
      return true;
    }
    const normalizedText = normalizeSearchText(text);
    return words.every((word) => normalizedText.includes(word));
  };
}
