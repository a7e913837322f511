import { t } from '@lingui/core/macro';

import type { EntryActions } from './actions/useEntryActions';
import { FileViewer } from '../../components/storage/viewer/FileViewer';
import { useExcludeAction } from '../../components/storage/viewer/useExcludeAction';
import type { ViewerAction } from '../../components/storage/viewer/ViewerBars';
import {
  createSelection,
  getSelectionState,
  isSelected,
  SELECT_ALL,
  type Selection,
} from '../../domain/storage/selection';
import type { StorageEntry } from '../../ports/fileSystem';

interface Props {
  files: StorageEntry[];
  initialFile: StorageEntry;
  selection: Selection;
  onToggle: (file: StorageEntry) => void;
  onAction: EntryActions['startAction'];
  onClose: () => void;
}

export function BrowserViewer({ selection, onAction, ...viewerProps }: Props) {
  const createExcludeAction = useExcludeAction();

  /** During a selection, it would be unclear whether an action applies to it or to `file`. */
  function getActions(file: StorageEntry): ViewerAction[] {
    if (getSelectionState(selection) !== false) {
      return [];
    }
    const target = createSelection([file], SELECT_ALL);
    return [
      { icon: 'share-variant-outline', label: t`Share`, onPress: () => onAction('share', target) },
      { icon: 'trash-can-outline', label: t`Delete`, onPress: () => onAction('delete', target) },
      createExcludeAction(file),
    ];
  }

  return (
    <FileViewer
      {...viewerProps}
      isSelected={(file) => isSelected(selection, file)}
      getActions={getActions}
    />
  );
}
