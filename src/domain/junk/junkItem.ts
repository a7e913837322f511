import type { StorageEntry } from '../../ports/fileSystem';

export const JUNK_GROUPS = ['temp', 'emptyDir', 'thumb', 'apk', 'log'] as const;

export type JunkGroup = (typeof JUNK_GROUPS)[number];

export interface JunkClassification {
  group: JunkGroup;
  /** Whether the item starts out checked. */
  selected: boolean;
  /** Shown to the user. */
  reason: string;
}

export interface JunkItem extends StorageEntry, JunkClassification {}
