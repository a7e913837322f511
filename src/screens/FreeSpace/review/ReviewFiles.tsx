import { t } from '@lingui/core/macro';
import { type Dispatch, type ReactElement, useCallback } from 'react';

import type { ReviewList } from './reviewList';
import { ReviewRow } from './ReviewRow';
import type { ReviewAction } from './reviewState';
import { EmptyState } from '../../../components/EmptyState';
import { type FileGrid, FileList } from '../../../components/storage/list/FileList';
import { isSelected, type Selection } from '../../../domain/storage/selection';
import { isKeptCopy } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';

interface Props {
  list: ReviewList;
  selection: Selection<SuggestedFile>;
  isGrid: boolean;
  header: ReactElement;
  dispatch: Dispatch<ReviewAction>;
  onPreview: (file: SuggestedFile) => void;
}

export function ReviewFiles({ list, selection, isGrid, header, dispatch, onPreview }: Props) {
  const toggleFile = useCallback(
    (file: SuggestedFile) => dispatch({ type: 'toggleFile', file }),
    [dispatch],
  );
  const grid: FileGrid<SuggestedFile> = {
    months: list.months,
    selection,
    onOpen: onPreview,
    onToggle: toggleFile,
    onToggleMonth: (groupKey) => dispatch({ type: 'toggleMonth', groupKey }),
  };

  return (
    <FileList
      key={String(isGrid)}
      entries={isGrid ? undefined : list.visibleFiles}
      renderEntry={(file) => (
        <ReviewRow
          file={file}
          isSelected={isKeptCopy(file) ? undefined : isSelected(selection, file)}
          onPress={isKeptCopy(file) ? onPreview : toggleFile}
          onPreview={onPreview}
        />
      )}
      grid={isGrid ? grid : undefined}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="filter-outline"
          title={t`No files here`}
          description={t`Choose another filter, or go back to the suggestions.`}
        />
      }
    />
  );
}
