import { isOldChatBackup } from './chatBackups';
import { CHAT_DOCUMENTS_PATTERN, CHAT_MEDIA_PATTERN, createWhatsAppPattern } from './chatMedia';
import { DOWNLOADS_PATTERN, SCREENSHOTS_PATTERN } from './locations';
import type { SuggestedFile, SuggestionKind } from './suggestion';
import { isVisualCategory } from '../../utils/fileCategories';
import { getBaseName, getParentPath, joinPath } from '../../utils/paths';
import { MB } from '../../utils/units';
import { isAbandonedDownload } from '../junk/fileRules';
import { isProtectedFileName } from '../junk/protection';
import { isSuggestableName } from '../junk/suggestableFiles';
import type { IndexedFile } from '../storage/indexQueries';
import type { IndexedDirectory } from '../storage/storageIndex';

export const OLD_FILE_AGE_DAYS = 90;

export interface SuggestionRule {
  kind: SuggestionKind;
  /** Matches the keys of the directories that the rule applies to. Without it, it applies to all. */
  directoryPattern?: RegExp;
  /** These directories are not protected for being hidden or a trash. Every other protection holds. */
  includesHiddenDirectories?: true;
  minAgeDays?: number;
  matches: (file: IndexedFile, ageMs: number, directory: IndexedDirectory) => boolean;
}

/** Android's trash renames a file to ".trashed-<expiry time>-<name>". */
const TRASHED_NAME_PATTERN = /^\.trashed-(\d+-)?/i;
/** Android's own recorder saves "screen-20260314-093000.mp4" directly in Movies. */
const RECORDING_NAME_PATTERN = /^screen-\d{8}-\d{6}[\d-]*\.mp4$/i;

/** The first rule that matches decides. */
export const SUGGESTION_RULES: SuggestionRule[] = [
  {
    kind: 'trash',
    matches: ({ name }) => TRASHED_NAME_PATTERN.test(name),
  },
  {
    kind: 'trash',
    directoryPattern:
      /^(android\/\.trash|miui\/gallery\/cloud\/\.trashbin|dcim\/\.globaltrash|\.filesbygoogletrash)\//,
    includesHiddenDirectories: true,
    matches: ({ name }) => !isProtectedFileName(name),
  },
  {
    kind: 'oldChatBackups',
    directoryPattern: new RegExp(`${createWhatsAppPattern(/databases/).source}$`),
    matches: ({ name }, _ageMs, directory) => isOldChatBackup(name, directory),
  },
  {
    kind: 'chatLeftovers',
    directoryPattern: createWhatsAppPattern(/\.shared|\.trash|\.thumbs|media\/\.statuses/),
    includesHiddenDirectories: true,
    minAgeDays: 7,
    matches: ({ name }) => !isProtectedFileName(name),
  },
  {
    kind: 'phoneLogs',
    directoryPattern: /^(miui\/debug_log|debuglogger|mtklog)\//,
    minAgeDays: 1,
    matches: ({ name }) => !isProtectedFileName(name),
  },
  {
    kind: 'unfinishedDownloads',
    matches: ({ name, category }, ageMs) =>
      category === 'other' && isAbandonedDownload(name, ageMs) && isSuggestableName(name),
  },
  {
    kind: 'oldScreenshots',
    directoryPattern: SCREENSHOTS_PATTERN,
    minAgeDays: OLD_FILE_AGE_DAYS,
    matches: ({ name, category }) => isVisualCategory(category) && isSuggestableName(name),
  },
  {
    kind: 'oldScreenshots',
    directoryPattern: /^((pictures|dcim|movies)\/)?screen[ _-]?(record(er|ings?|s)?|captures?)\//,
    minAgeDays: OLD_FILE_AGE_DAYS,
    matches: ({ name, category }) => isVisualCategory(category) && isSuggestableName(name),
  },
  {
    kind: 'oldScreenshots',
    directoryPattern: /^movies\/$/,
    minAgeDays: OLD_FILE_AGE_DAYS,
    matches: ({ name }) => RECORDING_NAME_PATTERN.test(name),
  },
  {
    kind: 'oldDownloads',
    directoryPattern: DOWNLOADS_PATTERN,
    minAgeDays: OLD_FILE_AGE_DAYS,
    matches: ({ name }) => isSuggestableName(name),
  },
  {
    // The category `other` is where a chat app's own data falls.
    kind: 'chatMedia',
    directoryPattern: CHAT_MEDIA_PATTERN,
    matches: ({ name, category }) => category !== 'other' && isSuggestableName(name),
  },
  {
    kind: 'chatMedia',
    directoryPattern: CHAT_DOCUMENTS_PATTERN,
    matches: ({ name }) => isSuggestableName(name),
  },
  {
    kind: 'largeDownloads',
    directoryPattern: DOWNLOADS_PATTERN,
    minAgeDays: 7,
    matches: ({ name, sizeBytes }) => sizeBytes >= 100 * MB && isSuggestableName(name),
  },
];

export function addOriginalPath(file: SuggestedFile): SuggestedFile {
  const originalName = getBaseName(file.path).replace(TRASHED_NAME_PATTERN, '');
  return { ...file, displayPath: joinPath(getParentPath(file.path), originalName) };
}
