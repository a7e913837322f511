import type { StorageEntry } from '../../ports/fileSystem';

export const JUNK_GROUPS = ['temp', 'emptyDir', 'thumb', 'apk', 'log'] as const;

export type JunkGroup = (typeof JUNK_GROUPS)[number];

export type JunkReason =
  | 'thumbnail'
  | 'thumbnailIndex'
  | 'cacheEntry'
  | 'temporaryFile'
  | 'abandonedDownload'
  | 'unknownCacheFile'
  | 'diagnosticLog'
  | 'recentLog'
  | 'unknownLog'
  | 'obsoleteApk'
  | 'emptyJunkDirectory'
  | 'emptyDirectory';

export interface JunkClassification {
  group: JunkGroup;
  /** Whether the item starts out selected. */
  selected: boolean;
  reason: JunkReason;
}

export interface JunkItem extends StorageEntry, JunkClassification {}
