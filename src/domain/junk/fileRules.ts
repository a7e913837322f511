import type { DirectoryScope } from './directoryScope';
import type { JunkClassification } from './junkItem';
import type { FileCategory } from '../../utils/fileCategories';
import { DAY_MS, MB } from '../../utils/units';
import type { IndexedFile } from '../storage/indexQueries';

export interface FileRule extends JunkClassification {
  appliesTo: (scope: DirectoryScope) => boolean | undefined;
  /** No rule takes videos, audio, documents or archives, and only thumbnails may be images. */
  category: Extract<FileCategory, 'images' | 'apks' | 'other'>;
  matches: (file: IndexedFile, ageMs: number) => boolean;
}

const THUMBNAIL_INDEX_PATTERN = /^\.thumbdata/i;
const LOG_PATTERN = /\.(log(\.\d+)?|xlog)$/i;
const DIAGNOSTIC_NAME_PATTERN = /debug|crash|error|logcat|\.xlog$/i;
const APK_PATTERN = /\.apk$/i;
export const BACKUP_APK_PATTERN = /^(base|split_.*)\.apk$/i;
const TEMP_PATTERN = /\.(tmp|temp|cache)$/i;
const DIGEST_PATTERN = /^[0-9a-f]{32,}([._-]\d+)?$/i;
const PARTIAL_DOWNLOAD_PATTERN = /\.(part|crdownload)$/i;

export function isAbandonedDownload(name: string, ageMs: number): boolean {
  return ageMs >= 7 * DAY_MS && PARTIAL_DOWNLOAD_PATTERN.test(name);
}

/** The first rule that matches decides. A file that matches none is not junk. */
export const FILE_RULES: FileRule[] = [
  {
    group: 'thumb',
    selected: true,
    reason: 'thumbnail',
    appliesTo: (scope) => scope.isInThumbnails,
    category: 'images',
    matches: ({ sizeBytes }) => sizeBytes <= MB,
  },
  {
    group: 'thumb',
    selected: true,
    reason: 'thumbnailIndex',
    appliesTo: (scope) => scope.isInThumbnails,
    category: 'other',
    matches: ({ name }) => THUMBNAIL_INDEX_PATTERN.test(name),
  },
  {
    group: 'temp',
    selected: true,
    reason: 'cacheEntry',
    appliesTo: (scope) => scope.isInTemp,
    category: 'other',
    matches: ({ name }) => DIGEST_PATTERN.test(name),
  },
  {
    group: 'temp',
    selected: true,
    reason: 'temporaryFile',
    appliesTo: (scope) => scope.isInTemp,
    category: 'other',
    matches: ({ name }) => TEMP_PATTERN.test(name),
  },
  {
    group: 'log',
    selected: false,
    reason: 'recentLog',
    appliesTo: (scope) => scope.isInLogs || scope.isInTemp,
    category: 'other',
    matches: ({ name }, ageMs) => ageMs < DAY_MS && LOG_PATTERN.test(name),
  },
  {
    group: 'log',
    selected: true,
    reason: 'diagnosticLog',
    appliesTo: (scope) => scope.isInDiagnosticLogs || scope.isInTemp,
    category: 'other',
    matches: ({ name }) => LOG_PATTERN.test(name),
  },
  {
    group: 'log',
    selected: true,
    reason: 'diagnosticLog',
    appliesTo: (scope) => scope.isInLogs,
    category: 'other',
    matches: ({ name }) => LOG_PATTERN.test(name) && DIAGNOSTIC_NAME_PATTERN.test(name),
  },
  {
    group: 'log',
    selected: false,
    reason: 'unknownLog',
    appliesTo: (scope) => scope.isInLogs,
    category: 'other',
    matches: ({ name }) => LOG_PATTERN.test(name),
  },
  {
    // A match is only a candidate until `isObsoleteApk` has compared the version codes.
    group: 'apk',
    selected: true,
    reason: 'obsoleteApk',
    appliesTo: (scope) => scope.isInApks,
    category: 'apks',
    matches: ({ name }) => APK_PATTERN.test(name) && !BACKUP_APK_PATTERN.test(name),
  },
  {
    group: 'temp',
    selected: false,
    reason: 'abandonedDownload',
    appliesTo: (scope) => scope.isInTemp,
    category: 'other',
    matches: ({ name }, ageMs) => isAbandonedDownload(name, ageMs),
  },
  {
    group: 'temp',
    selected: false,
    reason: 'unknownCacheFile',
    appliesTo: (scope) => scope.isInTemp,
    category: 'other',
    matches: ({ name }) => !PARTIAL_DOWNLOAD_PATTERN.test(name),
  },
];
