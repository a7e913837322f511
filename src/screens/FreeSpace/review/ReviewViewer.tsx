import { t } from '@lingui/core/macro';
import type { Dispatch } from 'react';

import type { ReviewAction } from './reviewState';
import { FileViewer } from '../../../components/storage/viewer/FileViewer';
import type { ViewerAction } from '../../../components/storage/viewer/ViewerBars';
import { useVolume } from '../../../context/VolumeContext';
import { isSelected, type Selection } from '../../../domain/storage/selection';
import { isKeptCopy } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { getRelativePath } from '../../../utils/paths';
import type { ChooseCopy } from '../useKeptCopies';

interface Props {
  files: SuggestedFile[];
  initialFile: SuggestedFile;
  selection: Selection<SuggestedFile>;
  dispatch: Dispatch<ReviewAction>;
  onChooseCopy: ChooseCopy;
  onClose: () => void;
}

export function ReviewViewer({ selection, dispatch, onChooseCopy, ...viewerProps }: Props) {
  const { rootPath } = useVolume();

  function describeFile(file: SuggestedFile): string | undefined {
    if (!file.keptCopy) {
      return undefined;
    }
    const keptPath = getRelativePath(rootPath, file.keptCopy.path);
    return isKeptCopy(file) ? t`This copy stays` : t`Same as ${keptPath}`;
  }

  function getActions(file: SuggestedFile): ViewerAction[] {
    const { keptCopy } = file;
    if (!keptCopy || isKeptCopy(file)) {
      return [];
    }
    const keepCopy = () => {
      onChooseCopy(file, keptCopy);
      dispatch({ type: 'keepCopy', file });
    };
    return [{ icon: 'star-outline', label: t`Keep this copy instead`, onPress: keepCopy }];
  }

  return (
    <FileViewer
      {...viewerProps}
      isSelected={(file) => (isKeptCopy(file) ? undefined : isSelected(selection, file))}
      onToggle={(file) => dispatch({ type: 'toggleFile', file })}
      describeFile={describeFile}
      getActions={getActions}
      onExcluded={(file) => dispatch({ type: 'removeFiles', paths: [file.path] })}
    />
  );
}
