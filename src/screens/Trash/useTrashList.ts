import { useCallback, useState } from 'react';

import { createTrashList, type ListedItem, type TrashList } from './trashList';
import { useVolume } from '../../context/VolumeContext';
import { createMonthSelection } from '../../domain/storage/months';
import { createSelectedPathRule, SELECT_NONE } from '../../domain/storage/selection';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useTrash } from '../../hooks/useTrash';

/** The trash of one volume, with a selection that keeps its paths when the trash is read again. */
export function useTrashList() {
  const trash = useTrash(useVolume());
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
