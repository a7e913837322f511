import { t } from '@lingui/core/macro';
import { type Dispatch, type ReactElement, type SetStateAction, useState } from 'react';

import type { ListedItem, TrashList } from './trashList';
import { AppText } from '../../components/AppText';
import { type FileGrid, FileList } from '../../components/storage/list/FileList';
import { SelectableRow } from '../../components/storage/list/SelectableRow';
import { FileViewer } from '../../components/storage/viewer/FileViewer';
import { useExcludeAction } from '../../components/storage/viewer/useExcludeAction';
import {
  isSelected,
  type Selection,
  toggleAllEntries,
  toggleEntry,
} from '../../domain/storage/selection';
import { formatDate } from '../../utils/formatDate';

interface Props {
  list: TrashList;
  selection: Selection<ListedItem>;
  setSelection: Dispatch<SetStateAction<Selection<ListedItem>>>;
  isGrid: boolean;
  header: ReactElement;
  onRestore: (items: ListedItem[]) => void;
  onPurge: (items: ListedItem[]) => void;
}

function describeDeletionDate({ deletedMs }: ListedItem): string {
  if (deletedMs === null) {
    return t`Added by another app`;
  }
  const date = formatDate(deletedMs);
  return t`In Trash since ${date}`;
}

/** The rows or the grid, and the viewer that opens from them. */
export function TrashItems({
  list,
  selection,
  setSelection,
  isGrid,
  header,
  onRestore,
  onPurge,
}: Props) {
  const [previewedFile, setPreviewedFile] = useState<ListedItem | null>(null);
  const createExcludeAction = useExcludeAction();
  const files = isGrid
    ? list.months.flatMap((month) => month.files)
    : list.items.filter((item) => item.type === 'file');

  function toggleItem(item: ListedItem): void {
    setSelection((current) => toggleEntry(current, item));
  }

  const grid: FileGrid<ListedItem> = {
    months: list.months,
    selection,
    onOpen: setPreviewedFile,
    onToggle: toggleItem,
    onToggleMonth: (groupKey) => setSelection((current) => toggleAllEntries(current, groupKey)),
  };

  return (
    <>
      <FileList
        key={String(isGrid)}
        entries={isGrid ? list.directories : list.items}
        renderEntry={(item) => (
          <SelectableRow
            entry={item}
            detail={formatDate(item.modifiedMs)}
            isSelected={isSelected(selection, item)}
            onPress={toggleItem}
            onPreview={setPreviewedFile}
          >
            <AppText variant="caption" color="secondaryText">
              {describeDeletionDate(item)}
            </AppText>
          </SelectableRow>
        )}
        grid={isGrid ? grid : undefined}
        ListHeaderComponent={header}
      />
      {previewedFile && (
        <FileViewer
          files={files}
          initialFile={previewedFile}
          isSelected={(file) => isSelected(selection, file)}
          onToggle={toggleItem}
          describeFile={describeDeletionDate}
          getActions={(file) => [
            { icon: 'restore', label: t`Restore`, onPress: () => onRestore([file]) },
            {
              icon: 'delete-forever-outline',
              label: t`Delete forever`,
              onPress: () => onPurge([file]),
            },
            // An exclusion alone would not save the file from Empty trash.
            {
              ...createExcludeAction(file, () => onRestore([file])),
              label: t`Restore and never show this`,
            },
          ]}
          onClose={() => setPreviewedFile(null)}
        />
      )}
    </>
  );
}
