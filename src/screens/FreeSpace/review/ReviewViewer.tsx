import { t } from '@lingui/core/macro';
import type { Dispatch } from 'react';

import type { ReviewAction } from './reviewState';
import { FileViewer } from '../../../components/storage/viewer/FileViewer';
import { useExcludeAction } from '../../../components/storage/viewer/useExcludeAction';
import type { ViewerAction } from '../../../components/storage/viewer/ViewerBars';
import { useVolume } from '../../../context/VolumeContext';
import { isSelected, type Selection } from '../../../domain/storage/selection';
import { isKeptCopy } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { getRelativePath } from '../../../utils/paths';
import { describeKeepReason } from '../sets/describeKeepReason';

interface Props {
  files: SuggestedFile[];
  initialFile: SuggestedFile;
  selection: Selection<SuggestedFile>;
  dispatch: Dispatch<ReviewAction>;
  onKeep: (file: SuggestedFile) => void;
  onClose: () => void;
}

export function ReviewViewer({ selection, dispatch, onKeep, ...viewerProps }: Props) {
  const { rootPath } = useVolume();
  const createExcludeAction = useExcludeAction();

  function describeFile(file: SuggestedFile): string | undefined {
    if (!file.keptCopy) {
      return undefined;
    }
    if (isKeptCopy(file)) {
      return describeKeepReason(file);
    }
    const keptPath = getRelativePath(rootPath, file.keptCopy.path);
    return file.isSimilar ? t`Similar to ${keptPath}` : t`Same as ${keptPath}`;
  }

  function getActions(file: SuggestedFile): ViewerAction[] {
    const excludeAction = createExcludeAction(file, () =>
      dispatch({ type: 'removeFiles', paths: [file.path] }),
    );
    if (!file.keptCopy || isKeptCopy(file)) {
      return [excludeAction];
    }
    const label = file.isSimilar ? t`Keep this photo instead` : t`Keep this copy instead`;
    return [{ icon: 'star-outline', label, onPress: () => onKeep(file) }, excludeAction];
  }

  return (
    <FileViewer
      {...viewerProps}
      isSelected={(file) => (isKeptCopy(file) ? undefined : isSelected(selection, file))}
      onToggle={(file) => dispatch({ type: 'toggleFile', file })}
      describeFile={describeFile}
      getActions={getActions}
    />
  );
}
