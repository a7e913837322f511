import { plural, t } from '@lingui/core/macro';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { ReviewFiles, type ReviewLayout } from './ReviewFiles';
import { ReviewFilters } from './ReviewFilters';
import { ReviewFooter, type ReviewProps } from './ReviewFooter';
import { createReviewList, NO_FILTER } from './reviewList';
import { createReviewState, listSelectedFiles, reduceReview } from './reviewState';
import { ReviewViewer } from './ReviewViewer';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { LayoutButton } from '../../../components/storage/list/LayoutButton';
import { getSelectionTotals } from '../../../domain/storage/selection';
import { sumSizes } from '../../../domain/storage/storageIndex';
import type { SuggestedFile, Suggestion } from '../../../domain/suggestions/suggestion';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatBytes } from '../../../utils/formatNumber';
import { getTopicAppearance, useTopicAppearance } from '../topicAppearance';
import type { ChooseCopy } from '../useKeptCopies';
import { useStaleCopyCheck } from '../useStaleCopyCheck';

interface Props extends ReviewProps, PropsWithChildren {
  onChooseCopy: ChooseCopy;
  banner?: ReactNode;
  /** Shown while the suggestion has no files. */
  emptyState?: ReactElement;
}

function getInitialLayout(suggestion: Suggestion): ReviewLayout {
  if (suggestion.kind === 'duplicates' || suggestion.kind === 'similarPhotos') {
    return 'sets';
  }
  return getTopicAppearance(suggestion).isVisual ? 'grid' : 'list';
}

/** Chooses among the files of a suggestion, in a list, a grid or set cards, above `children`. */
export function ReviewScreen(props: Props) {
  const { suggestion, plannedItems, onChoose, onChooseCopy, banner, emptyState, children } = props;
  const styles = useThemedStyles(createStyles);
  const { title } = useTopicAppearance(suggestion);
  const [state, dispatch] = useReducer(
    reduceReview,
    createReviewState(suggestion.files, plannedItems.files),
  );
  const { files, filter, list, selection, hiddenFiles } = state;
  const [suggestedFiles, setSuggestedFiles] = useState(suggestion.files);
  if (suggestedFiles !== suggestion.files) {
    setSuggestedFiles(suggestion.files);
    dispatch({ type: 'setFiles', files: suggestion.files });
  }
  const [layout, setLayout] = useState(() => getInitialLayout(suggestion));
  const isGrid = layout === 'grid';
  const [previewedFile, setPreviewedFile] = useState<SuggestedFile | null>(null);
  const { value: latestList } = useAsyncResult(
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

  function keepFile(file: SuggestedFile): void {
    if (file.keptCopy) {
      onChooseCopy(file, file.keptCopy);
      dispatch({ type: 'keepCopy', file });
    }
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
  const shownTotals = getSelectionTotals(selection);
  const hiddenCount = hiddenFiles.length;
  const isAllSelected = shownTotals.count > 0 && shownTotals.count >= selectAllFiles.length;
  return (
    <Screen
      title={title}
      subtitle={plural(count, { one: `${size} · # file`, other: `${size} · # files` })}
      headerActions={
        layout !== 'sets' && (
          <LayoutButton isGrid={isGrid} onPress={() => setLayout(isGrid ? 'list' : 'grid')} />
        )
      }
      footer={
        <ReviewFooter
          suggestion={suggestion}
          selectedTotals={{
            count: shownTotals.count + hiddenCount,
            sizeBytes: shownTotals.sizeBytes + sumSizes(hiddenFiles),
          }}
          listSelectedItems={() => ({ files: listSelectedFiles(state) })}
          selectAll={{
            isAllSelected,
            onPress: () => dispatch({ type: isAllSelected ? 'clearSelection' : 'selectAll' }),
          }}
          onChoose={onChoose}
        />
      }
    >
      <ReviewFiles
        list={list}
        selection={selection}
        layout={layout}
        emptyState={files.length === 0 || filter === NO_FILTER ? emptyState : undefined}
        header={
          <>
            <ReviewFilters
              filter={filter}
              countsByCategory={list.countsByCategory}
              chatSources={list.chatSources}
              dispatch={dispatch}
            />
            {banner}
            {hiddenCount > 0 && (
              <Banner
                message={plural(hiddenCount, {
                  one: '# file outside this filter is also selected.',
                  other: '# files outside this filter are also selected.',
                })}
                action={{ label: t`Deselect`, onPress: () => dispatch({ type: 'deselectHidden' }) }}
              />
            )}
            {selectAllFiles.length < selectableFiles.length && (
              <AppText variant="detail" color="secondaryText" style={styles.note}>
                {t`Select all skips copies that may be needed where they are, such as a ringtone or an album photo. Select those one by one.`}
              </AppText>
            )}
          </>
        }
        dispatch={dispatch}
        onPreview={setPreviewedFile}
        onKeep={keepFile}
      />
      {children}
      {previewedFile && (
        <ReviewViewer
          files={viewerFiles}
          initialFile={previewedFile}
          selection={selection}
          dispatch={dispatch}
          onKeep={keepFile}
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
