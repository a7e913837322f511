import type { Dispatch, ReactElement } from 'react';

import { ReviewRow } from './ReviewRow';
import type { ReviewAction } from './reviewState';
import { ReviewTile } from './ReviewTile';
import { EmptyState } from '../../../components/EmptyState';
import { VirtualList } from '../../../components/VirtualList';
import { isSelected, type Selection } from '../../../domain/storage/selection';
import { isKeptCopy } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import { useIsFontLarge } from '../../../hooks/useIsFontLarge';

interface Props {
  files: SuggestedFile[];
  selection: Selection<SuggestedFile>;
  isGrid: boolean;
  header: ReactElement;
  dispatch: Dispatch<ReviewAction>;
  onPreview: (file: SuggestedFile) => void;
}

export function ReviewFiles({ files, selection, isGrid, header, dispatch, onPreview }: Props) {
  const ReviewItem = isGrid ? ReviewTile : ReviewRow;
  const gridColumnCount = useIsFontLarge() ? 2 : 3;
  const columnCount = isGrid ? gridColumnCount : 1;

  function handlePress(file: SuggestedFile): void {
    if (isKeptCopy(file)) {
      onPreview(file);
    } else {
      dispatch({ type: 'toggleFile', file });
    }
  }

  return (
    <VirtualList
      key={columnCount}
      numColumns={columnCount}
      data={files}
      keyExtractor={(file) => file.path}
      renderItem={({ item: file }) => (
        <ReviewItem
          file={file}
          isSelected={isKeptCopy(file) ? undefined : isSelected(selection, file)}
          onPress={handlePress}
          onPreview={onPreview}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon="filter-outline"
          title="No files here"
          description="Choose another filter, or go back to the suggestions."
        />
      }
    />
  );
}
