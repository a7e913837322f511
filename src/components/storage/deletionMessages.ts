import { plural, t } from '@lingui/core/macro';

import { sumSizes } from '../../domain/storage/storageIndex';
import { describeKinds } from '../../i18n/describeDeletion';
import type { StorageEntry } from '../../ports/fileSystem';
import { formatBytes } from '../../utils/formatNumber';

export function describeDeletionQuestion(entries: readonly StorageEntry[]): string {
  const directoryCount = entries.filter((entry) => entry.type === 'directory').length;
  const fileCount = entries.length - directoryCount;
  if (directoryCount === 0) {
    return plural(fileCount, { one: 'Delete # file?', other: 'Delete # files?' });
  }
  if (fileCount === 0) {
    return plural(directoryCount, { one: 'Delete # folder?', other: 'Delete # folders?' });
  }
  return t`Delete ${plural(fileCount, { one: '# file', other: '# files' })} and ${plural(directoryCount, { one: '# folder', other: '# folders' })}?`;
}

/** "12 photos, 3 documents · 48 MB". */
export function describeKindsAndSize(entries: readonly StorageEntry[]): string {
  return `${describeKinds(entries)} · ${formatBytes(sumSizes(entries))}`;
}

export function describePermanentDeletion(entries: readonly StorageEntry[]): string {
  const size = formatBytes(sumSizes(entries));
  return t`${size} will be deleted. This can't be undone.`;
}
