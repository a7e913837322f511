const STANDARD_DIRECTORY_NAMES = new Set([
  'alarms',
  'android',
  'audiobooks',
  'dcim',
  'documents',
  'download',
  'movies',
  'music',
  'notifications',
  'pictures',
  'podcasts',
  'recordings',
  'ringtones',
]);

/** True for the top-level directories that Android creates and other apps rely on. */
export function isStandardDirectory(relativePath: string): boolean {
  return STANDARD_DIRECTORY_NAMES.has(relativePath.toLowerCase());
}
