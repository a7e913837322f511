import type { JunkReason } from '../../domain/junk/junkItem';

export const REASON_TEXTS: Record<JunkReason, string> = {
  thumbnail: 'Preview that the gallery can make again',
  thumbnailIndex: 'Preview index that the gallery can make again',
  cacheEntry: 'Cached copy that its app can make again',
  temporaryFile: 'Temporary file in a cache or temp folder',
  abandonedDownload: 'Download that stopped over a week ago',
  unknownCacheFile: 'In a cache or temp folder, but its app may need it',
  diagnosticLog: 'App log, more than a day old',
  recentLog: 'Recent log that an app may still be writing',
  unknownLog: 'Log that could hold your chats or activity',
  obsoleteApk: 'This version of the app, or a newer one, is installed',
  emptyJunkDirectory: 'Empty cache, log or preview folder',
  emptyDirectory: 'Empty, but you or an app may want it',
};
