import { plural, t } from '@lingui/core/macro';

import { formatFileCount, formatList, joinSentences } from './formatText';
import type { DeletionResult } from '../domain/operations/deleteEntries';
import { countPermanentDeletions } from '../domain/operations/deletionResults';
import type { RestoreResult } from '../domain/operations/restoreItems';
import { sumSizes, type Totals } from '../domain/storage/storageIndex';
import type { StorageEntry } from '../ports/fileSystem';
import { FILE_CATEGORIES, type FileCategory, getFileCategory } from '../utils/fileCategories';
import { formatBytes } from '../utils/formatNumber';

type EntryKind = FileCategory | 'directory';

function formatKindCount(kind: EntryKind, count: number, isFirst: boolean): string {
  switch (kind) {
    case 'images':
      return plural(count, { one: '# photo', other: '# photos' });
    case 'videos':
      return plural(count, { one: '# video', other: '# videos' });
    case 'audio':
      return plural(count, { one: '# audio file', other: '# audio files' });
    case 'documents':
      return plural(count, { one: '# document', other: '# documents' });
    case 'apks':
      return plural(count, { one: '# APK', other: '# APKs' });
    case 'archives':
      return plural(count, { one: '# archive', other: '# archives' });
    case 'other':
      return isFirst
        ? formatFileCount(count)
        : plural(count, { one: '# other file', other: '# other files' });
    case 'directory':
      return plural(count, { one: '# folder', other: '# folders' });
  }
}

/** "12 photos, 3 documents". */
export function describeKinds(entries: readonly StorageEntry[]): string {
  const countsByKind = new Map<EntryKind, number>(
    [...FILE_CATEGORIES, 'directory' as const].map((kind) => [kind, 0]),
  );
  for (const { type, path } of entries) {
    const kind = type === 'directory' ? type : getFileCategory(path);
    countsByKind.set(kind, (countsByKind.get(kind) ?? 0) + 1);
  }
  return formatList(
    [...countsByKind]
      .filter(([, count]) => count > 0)
      .map(([kind, count], index) => formatKindCount(kind, count, index === 0)),
  );
}

export function describeTrashed({ count, sizeBytes }: Totals): string {
  const size = formatBytes(sizeBytes);
  return plural(count, {
    one: `Moved # item (${size}) to Trash.`,
    other: `Moved # items (${size}) to Trash.`,
  });
}

export function describeDeletion(result: DeletionResult): string {
  const { deletedPaths, trashedItems, cancelledCount } = result;
  const deletedCount = countPermanentDeletions(result);
  const failedCount = result.failures.length;
  const size = formatBytes(result.freedBytes);
  return joinSentences(
    deletedPaths.length === 0 && t`Nothing was deleted.`,
    deletedCount > 0 &&
      plural(deletedCount, {
        one: `Deleted # item and freed ${size}.`,
        other: `Deleted # items and freed ${size}.`,
      }),
    trashedItems.length > 0 &&
      describeTrashed({ count: trashedItems.length, sizeBytes: sumSizes(trashedItems) }),
    failedCount > 0 &&
      plural(failedCount, {
        one: '# item could not be deleted.',
        other: '# items could not be deleted.',
      }),
    deletedPaths.length > 0 &&
      cancelledCount > 0 &&
      plural(cancelledCount, {
        one: '# item stayed untouched.',
        other: '# items stayed untouched.',
      }),
  );
}

export function describeRestore({
  restoredCount,
  renamedCount,
  cancelledCount,
}: RestoreResult): string {
  return joinSentences(
    restoredCount > 0
      ? plural(restoredCount, { one: 'Restored # item.', other: 'Restored # items.' })
      : t`Nothing was restored.`,
    renamedCount > 0 &&
      plural(renamedCount, {
        one: '# got a numbered name, because its own was in use.',
        other: '# got numbered names, because their own were in use.',
      }),
    cancelledCount > 0 &&
      plural(cancelledCount, { one: '# item stayed in Trash.', other: '# items stayed in Trash.' }),
  );
}
