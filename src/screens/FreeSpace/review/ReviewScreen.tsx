import { useNavigation } from '@react-navigation/native';
import { useCallback, useReducer, useState } from 'react';

import { FilePreviewDialog } from './FilePreviewDialog';
import { ReviewActions } from './ReviewActions';
import { ReviewFiles } from './ReviewFiles';
import { ReviewFilters } from './ReviewFilters';
import { createReviewList } from './reviewList';
import { createReviewState, reduceReview } from './reviewState';
import { CleanupResult } from '../../../components/CleanupResult';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import type { DeletionResult } from '../../../domain/storage/deleteEntries';
import { sumSizes } from '../../../domain/storage/storageIndex';
import type { SuggestedFile, Suggestion } from '../../../domain/suggestions/suggestion';
import { formatBytes, formatCount } from '../../../utils/formatNumber';
import { useAsyncResult } from '../../../utils/useAsyncResult';
import { getTopicAppearance } from '../topicAppearance';

/** The one review screen for every suggestion that consists of files. */
export function ReviewScreen({ suggestion }: { suggestion: Suggestion }) {
  const navigation = useNavigation();
  const { title, isVisual = false } = getTopicAppearance(suggestion);
  const [{ files, filter, selection }, dispatch] = useReducer(
    reduceReview,
    suggestion,
    createReviewState,
  );
  const [isGrid, setIsGrid] = useState(isVisual);
  const [previewedFile, setPreviewedFile] = useState<SuggestedFile | null>(null);
  const [deletionResult, setDeletionResult] = useState<DeletionResult | null>(null);
  const { status, value: list } = useAsyncResult(
    useCallback((signal) => createReviewList(files, filter, signal), [files, filter]),
  );

  if (deletionResult) {
    return <CleanupResult title={title} result={deletionResult} onDone={navigation.goBack} />;
  }
  if (!list) {
    return (
      <Screen title={title}>
        <LoadingState label="Sorting by size…" />
      </Screen>
    );
  }

  const { selectableFiles } = list;
  return (
    <Screen
      title={title}
      subtitle={`${formatBytes(sumSizes(selectableFiles))} · ${formatCount(selectableFiles.length, 'file')}`}
      headerActions={
        <IconButton
          icon={isGrid ? 'format-list-bulleted' : 'view-grid-outline'}
          label={isGrid ? 'Show as list' : 'Show as grid'}
          onPress={() => setIsGrid(!isGrid)}
        />
      }
      footer={
        <ReviewActions
          kind={suggestion.kind}
          selection={selection}
          selectableFiles={selectableFiles}
          isListStale={status === 'loading'}
          dispatch={dispatch}
          onDeleted={setDeletionResult}
        />
      }
    >
      <ReviewFiles
        files={list.visibleFiles}
        selection={selection}
        isGrid={isGrid}
        header={
          <ReviewFilters
            filter={filter}
            countsByCategory={list.countsByCategory}
            dispatch={dispatch}
          />
        }
        dispatch={dispatch}
        onPreview={setPreviewedFile}
      />
      {previewedFile && (
        <FilePreviewDialog
          file={previewedFile}
          dispatch={dispatch}
          onClose={() => setPreviewedFile(null)}
        />
      )}
    </Screen>
  );
}
