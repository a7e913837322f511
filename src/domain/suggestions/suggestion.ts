import type { StorageEntry } from '../../ports/fileSystem';

/** From the safest to the most personal. */
const SUGGESTION_KINDS = [
  'junk',
  'duplicates',
  'trash',
  'unfinishedDownloads',
  'unusedApps',
  'oldScreenshots',
  'oldDownloads',
  'sentChatMedia',
  'chatMedia',
  'compressibleVideos',
  'largeFiles',
] as const;

export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

export type ChatApp = 'whatsApp' | 'whatsAppBusiness' | 'telegram';
export type ChatMediaType = 'photos' | 'videos' | 'audio' | 'files';

export interface ChatTopic {
  kind: 'sentChatMedia' | 'chatMedia';
  chatApp: ChatApp;
  mediaType: ChatMediaType;
  /** Absent if the app stores sent and received media together. */
  direction?: 'sent' | 'received';
}

export interface GeneralTopic {
  kind: Exclude<SuggestionKind, ChatTopic['kind']>;
}

/** Identifies one suggestion. */
export type SuggestionTopic = GeneralTopic | ChatTopic;

export interface SuggestedFile extends StorageEntry {
  /** For a duplicate: the copy of its group that stays, which may be this file itself. */
  keptCopy?: StorageEntry;
  /** For a duplicate: it is a download, a screenshot or chat media. */
  isInInbox?: boolean;
}

export type Suggestion = SuggestionTopic & {
  /** What acting on the whole suggestion frees. It is an estimate for `compressibleVideos`. */
  sizeBytes: number;
  itemCount: number;
  /** Empty for `unusedApps`. */
  files: SuggestedFile[];
  apps?: { packageName: string; label: string }[];
};

export function rankSuggestions(suggestions: Suggestion[]): Suggestion[] {
  const getRank = ({ kind }: Suggestion) => SUGGESTION_KINDS.indexOf(kind);
  return suggestions
    .filter((suggestion) => suggestion.itemCount > 0)
    .sort((left, right) => getRank(left) - getRank(right) || right.sizeBytes - left.sizeBytes);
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
