import type { StorageEntry } from '../../ports/fileSystem';
import { type FileCategory, getFileCategory } from '../../utils/fileCategories';
import { getBaseName } from '../../utils/paths';

/** An entry that can be shown as what it was before, as a file in a trash is. */
export interface DisplayEntry extends StorageEntry {
  /** Supplies the name, type and directory on screen. The content is still read from `path`. */
  displayPath?: string;
  /** Replaces `modifiedMs` on screen. */
  displayTimeMs?: number;
}

type NamedEntry = Pick<DisplayEntry, 'path' | 'displayPath'>;

export function getDisplayName({ path, displayPath = path }: NamedEntry): string {
  return getBaseName(displayPath);
}

export function getDisplayCategory(entry: NamedEntry): FileCategory {
  return getFileCategory(getDisplayName(entry));
}
