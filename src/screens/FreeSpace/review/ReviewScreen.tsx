import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useReducer, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ReviewActions } from './ReviewActions';
import { ReviewFiles } from './ReviewFiles';
import { ReviewFilters } from './ReviewFilters';
import { createReviewList } from './reviewList';
import { createReviewState, reduceReview } from './reviewState';
import { ReviewViewer } from './ReviewViewer';
import { AppText } from '../../../components/AppText';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { CleanupResult } from '../../../components/storage/CleanupResult';
import { LayoutButton } from '../../../components/storage/list/LayoutButton';
import type { DeletionResult } from '../../../domain/operations/deleteEntries';
import type { SuggestedFile, Suggestion } from '../../../domain/suggestions/suggestion';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatBytes } from '../../../utils/formatNumber';
import { getTopicAppearance } from '../topicAppearance';
import type { ChooseCopy } from '../useKeptCopies';
import { useStaleCopyCheck } from '../useStaleCopyCheck';

export interface ReviewScreenProps {
  suggestion: Suggestion;
  onChooseCopy: ChooseCopy;
}

/** The one review screen for every suggestion that consists of files. */
export function ReviewScreen({ suggestion, onChooseCopy }: ReviewScreenProps) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { title, isVisual = false } = getTopicAppearance(suggestion);
  const [{ files, filter, list, selection }, dispatch] = useReducer(
    reduceReview,
    suggestion,
    createReviewState,
  );
  const [isGrid, setIsGrid] = useState(isVisual);
  const [previewedFile, setPreviewedFile] = useState<SuggestedFile | null>(null);
  const [deletionResult, setDeletionResult] = useState<DeletionResult | null>(null);
  const { status, value: latestList } = useAsyncResult(
    'buildReviewList',
    useCallback((signal) => createReviewList(files, filter, signal), [files, filter]),
  );
  if (latestList && latestList !== list) {
    dispatch({ type: 'setList', list: latestList });
  }
  useStaleCopyCheck(suggestion, (paths) => dispatch({ type: 'removeFiles', paths }));
  const viewerFiles = useMemo(
    () => (isGrid ? list?.months.flatMap((month) => month.files) : list?.visibleFiles) ?? [],
    [isGrid, list],
  );

  if (deletionResult) {
    return <CleanupResult title={title} result={deletionResult} onDone={navigation.goBack} />;
  }
  if (!list) {
    return (
      <Screen title={title}>
        <LoadingState label={t`Loading files…`} />
      </Screen>
    );
  }

  const { selectableFiles, selectableBytes, selectAllFiles } = list;
  const size = formatBytes(selectableBytes);
  const count = selectableFiles.length;
  return (
    <Screen
      title={title}
      subtitle={plural(count, { one: `${size} · # file`, other: `${size} · # files` })}
      headerActions={
        // A grid by month would separate a duplicate from its kept copy.
        suggestion.kind !== 'duplicates' && (
          <LayoutButton isGrid={isGrid} onPress={() => setIsGrid(!isGrid)} />
        )
      }
      footer={
        <ReviewActions
          kind={suggestion.kind}
          selection={selection}
          selectAllFiles={selectAllFiles}
          isListStale={status === 'loading'}
          dispatch={dispatch}
          onDeleted={setDeletionResult}
        />
      }
    >
      <ReviewFiles
        list={list}
        selection={selection}
        isGrid={isGrid}
        header={
          <>
            <ReviewFilters
              filter={filter}
              countsByCategory={list.countsByCategory}
              dispatch={dispatch}
            />
            {selectAllFiles.length < selectableFiles.length && (
              <AppText variant="detail" color="secondaryText" style={styles.note}>
                {t`Select all skips copies that may be needed where they are, such as a ringtone or an album photo. Tap one to select it.`}
              </AppText>
            )}
          </>
        }
        dispatch={dispatch}
        onPreview={setPreviewedFile}
      />
      {previewedFile && (
        <ReviewViewer
          files={viewerFiles}
          initialFile={previewedFile}
          selection={selection}
          dispatch={dispatch}
          onChooseCopy={onChooseCopy}
          onClose={() => setPreviewedFile(null)}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    note: { paddingBottom: spacing.sm },
  });
