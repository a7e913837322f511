import type { DisplayEntry } from '../../components/storage/displayEntry';
import { listMonths, type MonthGroup } from '../../domain/storage/months';
import type { TrashContent } from '../../domain/trash/listTrash';
import type { TrashItem } from '../../domain/trash/trashLayout';
import { sortInSlices } from '../../utils/sortInSlices';
import { createTimeSlicer } from '../../utils/timeSlicer';

export type ListedItem = TrashItem & DisplayEntry;

export interface TrashList extends TrashContent {
  /** The latest deletion first. */
  items: ListedItem[];
  directories: ListedItem[];
  /** The files by modification time, as in every grid. */
  months: MonthGroup<ListedItem>[];
}

function compareItems(left: TrashItem, right: TrashItem): number {
  return (right.deletedMs ?? 0) - (left.deletedMs ?? 0) || right.sizeBytes - left.sizeBytes;
}

export async function createTrashList(
  content: TrashContent,
  signal?: AbortSignal,
): Promise<TrashList> {
  const slicer = createTimeSlicer(signal);
  const files: ListedItem[] = [];
  const directories: ListedItem[] = [];
  await slicer.forEach(content.items, (item) => {
    (item.type === 'file' ? files : directories).push({ ...item, displayPath: item.originalPath });
  });
  return {
    ...content,
    directories,
    items: await sortInSlices(files.concat(directories), compareItems, slicer),
    months: await listMonths(files, slicer),
  };
}
