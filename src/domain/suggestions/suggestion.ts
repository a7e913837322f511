import type { ChatSource } from './chatMedia';
import type { StorageEntry } from '../../ports/fileSystem';
import type { AppWithMedia } from '../apps/appMedia';
import type { Advantage } from '../similarPhotos/photoRanking';

/** From the safest to the most personal. `trash` is that of other apps. */
const SUGGESTION_KINDS = [
  'junk',
  'phoneLogs',
  'chatLeftovers',
  'duplicates',
  'ownTrash',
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
  'movableFiles',
] as const;

export type SuggestionKind = (typeof SUGGESTION_KINDS)[number];

/** True for the kinds whose files are deleted directly. All others are personal. */
export function isDisposableKind(kind: SuggestionKind): boolean {
  return kind === 'junk' || kind === 'duplicates' || kind === 'ownTrash' || kind === 'trash';
}

/** Why one file of a set stays: the user's choice, an advantage of a photo, or that of a copy. */
export type KeepReason =
  | 'choice'
  | Advantage
  | 'camera'
  | 'filed'
  | 'outsideApp'
  | 'keptBefore'
  | 'name'
  | 'age'
  | 'pathLength';

export interface SuggestedFile extends StorageEntry {
  /** For a duplicate or a similar photo: the file of its set that stays, which may be this one. */
  keptCopy?: StorageEntry;
  keepReason?: KeepReason;
  /** It only resembles `keptCopy`. */
  isSimilar?: boolean;
  /** For a duplicate: it is a download, a screenshot or chat media. */
  isInInbox?: boolean;
  /** For a file in the media directories of a chat app. */
  chat?: ChatSource;
  /** For a file in Android's trash: its path before it was deleted. */
  displayPath?: string;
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
  apps?: AppWithMedia[];
}

/** Stands for the similar photos until their search has found any. */
export const NO_SIMILAR_PHOTOS: Suggestion = {
  kind: 'similarPhotos',
  sizeBytes: 0,
  itemCount: 0,
  files: [],
};

export function rankSuggestions(suggestions: Suggestion[]): Suggestion[] {
  const getRank = ({ kind }: Suggestion) => SUGGESTION_KINDS.indexOf(kind);
  return suggestions
    .filter(({ itemCount, files }) => itemCount > 0 || files.length > 0)
    .sort((left, right) => getRank(left) - getRank(right));
}

export function countItems(suggestions: readonly Suggestion[]): number {
  return suggestions.reduce((count, { itemCount }) => count + itemCount, 0);
}
