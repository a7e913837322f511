import type { ChatSource } from './chatMedia';
import type { StorageEntry } from '../../ports/fileSystem';

/** From the safest to the most personal. `trash` is that of other apps. */
const SUGGESTION_KINDS = [
  'junk',
  'phoneLogs',
  'chatLeftovers',
  'duplicates',
  'trash',
  'unfinishedDownloads',
  'oldChatBackups',
  'unusedApps',
  'similarPhotos',
  'oldScreenshots',
  'oldDownloads',
  'largeDownloads',
  'chatMedia',
  'compressibleVideos',
  'largeFiles',
] as const;

export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

/** True for the kinds whose files are deleted directly. All others are personal. */
export function isDisposableKind(kind: SuggestionKind): boolean {
  return kind === 'junk' || kind === 'duplicates' || kind === 'trash';
}

export interface SuggestedFile extends StorageEntry {
  /** For a duplicate: the copy of its group that stays, which may be this file itself. */
  keptCopy?: StorageEntry;
  /** For a duplicate: it is a download, a screenshot or chat media. */
  isInInbox?: boolean;
  /** For a file in the media directories of a chat app. */
  chat?: ChatSource;
  /** For a video to compress: the estimated saving. */
  savedBytes?: number;
}

export interface Suggestion {
  kind: SuggestionKind;
  /** What acting on the items that "All" selects frees. An estimate for `compressibleVideos`. */
  sizeBytes: number;
  /** Counts the items that "All" selects. */
  itemCount: number;
  /** Empty for `unusedApps`. */
  files: SuggestedFile[];
  apps?: { packageName: string; label: string }[];
}

export function rankSuggestions(suggestions: Suggestion[]): Suggestion[] {
  const getRank = ({ kind }: Suggestion) => SUGGESTION_KINDS.indexOf(kind);
  return suggestions
    .filter(({ itemCount, files }) => itemCount > 0 || files.length > 0)
    .sort((left, right) => getRank(left) - getRank(right));
}

/** Returns how many of the ranked `suggestions` it takes to free `targetBytes`, or else all. */
export function countSuggestionsToReach(suggestions: Suggestion[], targetBytes: number): number {
  let count = 0;
  let totalBytes = 0;
  while (count < suggestions.length && totalBytes < targetBytes) {
    totalBytes += suggestions[count].sizeBytes;
    count += 1;
  }
  return count;
}
