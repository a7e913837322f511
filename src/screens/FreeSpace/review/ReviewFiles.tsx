import { t } from '@lingui/core/macro';
import { type Dispatch, type ReactElement, useCallback } from 'react';

import type { ReviewList } from './reviewList';
import type { ReviewAction } from './reviewState';
import { EmptyState } from '../../../components/EmptyState';
import { type FileGrid, FileList } from '../../../components/storage/list/FileList';
import { SelectableRow } from '../../../components/storage/list/SelectableRow';
import { VirtualList } from '../../../components/VirtualList';
import { isSelected, type Selection } from '../../../domain/storage/selection';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { formatDate } from '../../../utils/formatDate';
import { SetCard } from '../sets/SetCard';

export type ReviewLayout = 'list' | 'grid' | 'sets';

interface Props {
  list: ReviewList;
  selection: Selection<SuggestedFile>;
  layout: ReviewLayout;
  header: ReactElement;
  emptyState?: ReactElement;
  dispatch: Dispatch<ReviewAction>;
  onPreview: (file: SuggestedFile) => void;
  onKeep: (file: SuggestedFile) => void;
}

export function ReviewFiles(props: Props) {
  const { list, selection, layout, header, emptyState, dispatch, onPreview, onKeep } = props;
  const toggleFile = useCallback(
    (file: SuggestedFile) => dispatch({ type: 'toggleFile', file }),
    [dispatch],
  );
  const controls = { selection, onOpen: onPreview, onToggle: toggleFile };
  const listParts = {
    ListHeaderComponent: header,
    ListEmptyComponent: emptyState ?? (
      <EmptyState
        icon="filter-outline"
        title={t`No files here`}
        description={t`Choose another filter, or go back to the suggestions.`}
      />
    ),
  };
  if (layout === 'sets') {
    return (
      <VirtualList
        data={list.sets}
        renderItem={({ item }) => <SetCard files={item} onKeep={onKeep} {...controls} />}
        {...listParts}
      />
    );
  }

  const grid: FileGrid<SuggestedFile> = {
    ...controls,
    months: list.months,
    onToggleMonth: (groupKey) => dispatch({ type: 'toggleMonth', groupKey }),
  };
  return (
    <FileList
      key={layout}
      entries={layout === 'list' ? list.visibleFiles : undefined}
      renderEntry={(file) => (
        <SelectableRow
          entry={file}
          detail={formatDate(file.modifiedMs)}
          isSelected={isSelected(selection, file)}
          onPress={toggleFile}
          onPreview={onPreview}
        />
      )}
      grid={layout === 'grid' ? grid : undefined}
      {...listParts}
    />
  );
}
