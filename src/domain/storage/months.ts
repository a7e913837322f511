import { createGroupedSelection, type Selection, type SelectionRule } from './selection';
import type { StorageEntry } from '../../ports/fileSystem';
import { sortInSlices } from '../../utils/sortInSlices';
import type { TimeSlicer } from '../../utils/timeSlicer';

/** A calendar month in local time. `endMs` is exclusive. */
interface Month {
  startMs: number;
  endMs: number;
}

export interface MonthGroup<File extends StorageEntry = StorageEntry> extends Month {
  /** The month's group key in the selection of `createMonthSelection`. */
  key: string;
  files: File[];
  sizeBytes: number;
}

export function getMonth(timeMs: number): Month {
  const date = new Date(timeMs);
  return {
    startMs: new Date(date.getFullYear(), date.getMonth()).getTime(),
    endMs: new Date(date.getFullYear(), date.getMonth() + 1).getTime(),
  };
}

export function isInMonth({ startMs, endMs }: Month, { modifiedMs }: StorageEntry): boolean {
  return startMs <= modifiedMs && modifiedMs < endMs;
}

export function sortNewestFirst<File extends StorageEntry>(
  files: readonly File[],
  slicer: TimeSlicer,
): Promise<File[]> {
  return sortInSlices(files, (left, right) => right.modifiedMs - left.modifiedMs, slicer);
}

/** `sortedFiles` must be in order of modification time, in either direction. */
export async function groupByMonth<File extends StorageEntry>(
  sortedFiles: readonly File[],
  slicer: TimeSlicer,
): Promise<MonthGroup<File>[]> {
  const groups: MonthGroup<File>[] = [];
  let group: MonthGroup<File> | undefined;
  await slicer.forEach(sortedFiles, (file) => {
    if (!group || !isInMonth(group, file)) {
      const month = getMonth(file.modifiedMs);
      group = { ...month, key: String(month.startMs), files: [], sizeBytes: 0 };
      groups.push(group);
    }
    group.files.push(file);
    group.sizeBytes += file.sizeBytes;
  });
  return groups;
}

/** Groups `files`, which can be in any order. The months and their files are newest first. */
export async function listMonths<File extends StorageEntry>(
  files: readonly File[],
  slicer: TimeSlicer,
): Promise<MonthGroup<File>[]> {
  return groupByMonth(await sortNewestFirst(files, slicer), slicer);
}

/** A selection with one group for each month, and the group "directory" for `directories`. */
export function createMonthSelection<Entry extends StorageEntry>(
  months: readonly MonthGroup<Entry>[],
  rule: SelectionRule<Entry>,
  directories: readonly Entry[] = [],
): Selection<Entry> {
  const entriesByKey = new Map([['directory', directories]]);
  months.forEach(({ key, files }) => entriesByKey.set(key, files));
  return createGroupedSelection(entriesByKey, rule, (entry) =>
    entry.type === 'directory'
      ? 'directory'
      : (months.find((month) => isInMonth(month, entry))?.key ?? ''),
  );
}
