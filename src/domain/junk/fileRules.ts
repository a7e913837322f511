import type { DirectoryScope } from './directoryScope';
import type { JunkClassification } from './junkItem';
import type { FileCategory } from '../../utils/fileCategories';
import { DAY_MS, MB } from '../../utils/units';

export interface FileRule extends JunkClassification {
  appliesTo: (scope: DirectoryScope) => boolean;
  /** No rule takes videos, audio, documents or archives, and only thumbnails may be images. */
  category: Extract<FileCategory, 'images' | 'apks' | 'other'>;
  matches: (name: string, sizeBytes: number, ageMs: number) => boolean;
}

/** Markers, the system trash, and files that MediaStore is still writing. */
const SYSTEM_NAME_PATTERN = /^\.(nomedia$|database_uuid$|trashed-|pending-)/i;

const PROTECTED_SUFFIXES = [
  // Databases and their journals.
  /\.(db3?|sqlite3?|sqlitedb|realm|mdb|ldb|sst|crypt\d{0,2})|[.-](wal|shm|journal)/,
  // Key stores.
  /\.(jks|jceks|keystore|bks|p12|pfx|pem|key|ppk|gpg|kdbx?|wallet)/,
  // Encrypted photos and videos of Xiaomi's private album.
  /\.lsav?/,
  // Volumes of a split archive.
  /\.((7z|zip|rar|tar)\.\d{1,4}|[rz]\d\d)/,
];
const PROTECTED_SUFFIX_PATTERN = new RegExp(
  `(${PROTECTED_SUFFIXES.map(({ source }) => source).join('|')})$`,
  'i',
);

const THUMBNAIL_INDEX_PATTERN = /^\.thumbdata/i;
const LOG_PATTERN = /\.(log(\.\d+)?|xlog)$/i;
const DIAGNOSTIC_NAME_PATTERN = /debug|crash|error|logcat|\.xlog$/i;
const APK_PATTERN = /\.apk$/i;
export const BACKUP_APK_PATTERN = /^(base|split_.*)\.apk$/i;
const TEMP_PATTERN = /\.(tmp|temp|cache)$/i;
const DIGEST_PATTERN = /^[0-9a-f]{32,}([._-]\d+)?$/i;
const PARTIAL_DOWNLOAD_PATTERN = /\.(part|crdownload)$/i;

export function isProtectedFileName(name: string): boolean {
  return (name[0] === '.' && SYSTEM_NAME_PATTERN.test(name)) || PROTECTED_SUFFIX_PATTERN.test(name);
}

export function isAbandonedDownload(name: string, ageMs: number): boolean {
  return ageMs >= 7 * DAY_MS && PARTIAL_DOWNLOAD_PATTERN.test(name);
}

/** The first rule that matches decides. A file that matches none is not junk. */
export const FILE_RULES: FileRule[] = [
  {
    group: 'thumb',
    selected: true,
    reason: 'Preview that the gallery can make again',
    appliesTo: (scope) => scope.isInThumbnails,
    category: 'images',
    matches: (_name, sizeBytes) => sizeBytes <= MB,
  },
  {
    group: 'thumb',
    selected: true,
    reason: 'Preview index that the gallery can make again',
    appliesTo: (scope) => scope.isInThumbnails,
    category: 'other',
    matches: (name) => THUMBNAIL_INDEX_PATTERN.test(name),
  },
  {
    group: 'temp',
    selected: true,
    reason: 'Cached copy that its app can make again',
    appliesTo: (scope) => scope.isInTemp,
    category: 'other',
    matches: (name) => name.length >= 32 && DIGEST_PATTERN.test(name),
  },
  {
    group: 'temp',
    selected: true,
    reason: 'Temporary file in a cache or temp folder',
    appliesTo: (scope) => scope.isInTemp,
    category: 'other',
    matches: (name) => TEMP_PATTERN.test(name),
  },
  {
    group: 'log',
    selected: false,
    reason: 'Recent log that an app may still be writing',
    appliesTo: (scope) => scope.isInLogs || scope.isInTemp,
    category: 'other',
    matches: (name, _sizeBytes, ageMs) => ageMs < DAY_MS && LOG_PATTERN.test(name),
  },
  {
    group: 'log',
    selected: true,
    reason: 'App log, more than a day old',
    appliesTo: (scope) => scope.isInDiagnosticLogs || scope.isInTemp,
    category: 'other',
    matches: (name) => LOG_PATTERN.test(name),
  },
  {
    group: 'log',
    selected: true,
    reason: 'App log, more than a day old',
    appliesTo: (scope) => scope.isInLogs,
    category: 'other',
    matches: (name) => LOG_PATTERN.test(name) && DIAGNOSTIC_NAME_PATTERN.test(name),
  },
  {
    group: 'log',
    selected: false,
    reason: 'Log that could hold your chats or activity',
    appliesTo: (scope) => scope.isInLogs,
    category: 'other',
    matches: (name) => LOG_PATTERN.test(name),
  },
  {
    // A match is only a candidate until `isObsoleteApk` has compared the version codes.
    group: 'apk',
    selected: true,
    reason: 'This version of the app, or a newer one, is installed',
    appliesTo: (scope) => scope.isInApks,
    category: 'apks',
    matches: (name) => APK_PATTERN.test(name) && !BACKUP_APK_PATTERN.test(name),
  },
  {
    group: 'temp',
    selected: false,
    reason: 'Download that stopped over a week ago',
    appliesTo: (scope) => scope.isInTemp,
    category: 'other',
    matches: (name, _sizeBytes, ageMs) => isAbandonedDownload(name, ageMs),
  },
  {
    group: 'temp',
    selected: false,
    reason: 'In a cache or temp folder, but its app may need it',
    appliesTo: (scope) => scope.isInTemp,
    category: 'other',
    matches: (name) => !PARTIAL_DOWNLOAD_PATTERN.test(name),
  },
];
