// Sizes are decimal, as in Android's Settings.
export const KB = 1000;
export const MB = 1000 * KB;
export const GB = 1000 * MB;

export const DAY_MS = 24 * 60 * 60 * 1000;
