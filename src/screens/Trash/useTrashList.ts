import { useCallback, useState } from 'react';

import type { DisplayEntry } from '../../components/storage/displayEntry';
import {
  createMonthSelection,
  groupByMonth,
  type MonthGroup,
  sortNewestFirst,
} from '../../domain/storage/months';
import { createSelectedPathRule, SELECT_NONE } from '../../domain/storage/selection';
import type { TrashContent } from '../../domain/trash/listTrash';
import type { TrashItem } from '../../domain/trash/trashLayout';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useTrash } from '../../hooks/useTrash';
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
    months: await groupByMonth(await sortNewestFirst(files, slicer), slicer),
  };
}

/** The trash of all volumes, with a selection that keeps its paths when the trash is read again. */
export function useTrashList() {
  const trash = useTrash();
  const content = trash.value;
  const { value: list } = useAsyncResult(
    'createTrashList',
    useCallback(async (signal) => content && createTrashList(content, signal), [content]),
  );
  const [selectionList, setSelectionList] = useState<TrashList>();
  const [selection, setSelection] = useState(() =>
    createMonthSelection<ListedItem>([], SELECT_NONE),
  );
  if (list && list !== selectionList) {
    setSelectionList(list);
    const rule = createSelectedPathRule(selection);
    setSelection(createMonthSelection(list.months, rule, list.directories));
  }
  return { list, selection, setSelection, reload: trash.reload };
}
