import type { MonthGroup } from '../../../domain/storage/months';
import type { StorageEntry } from '../../../ports/fileSystem';

/** `key` is the path of the row's first entry, or the key of its month for a header. */
export type ListRow<Entry extends StorageEntry> = { key: string } & (
  | { type: 'entry'; entry: Entry }
  | { type: 'monthHeader'; month: MonthGroup<Entry> }
  | { type: 'tiles'; files: Entry[] }
);

export function createListRows<Entry extends StorageEntry>(
  entries: readonly Entry[],
  months: readonly MonthGroup<Entry>[],
  columnCount: number,
): ListRow<Entry>[] {
  const rows = entries.map((entry): ListRow<Entry> => ({ type: 'entry', key: entry.path, entry }));
  for (const month of months) {
    rows.push({ type: 'monthHeader', key: month.key, month });
    for (let index = 0; index < month.files.length; index += columnCount) {
      const files = month.files.slice(index, index + columnCount);
      rows.push({ type: 'tiles', key: files[0].path, files });
    }
  }
  return rows;
}

/** Returns the index of the row that has `key` or holds the file of that path, or -1. */
export function findRowIndex(rows: readonly ListRow<StorageEntry>[], key: string): number {
  return rows.findIndex(
    (row) =>
      row.key === key || (row.type === 'tiles' && row.files.some(({ path }) => path === key)),
  );
}
