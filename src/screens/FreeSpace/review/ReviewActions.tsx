import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type Dispatch, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReviewList } from './reviewList';
import { createDeletionRequest, type DeletionRequest, type ReviewAction } from './reviewState';
import { PillButton } from '../../../components/PillButton';
import { SelectAllPill } from '../../../components/SelectAllPill';
import { SelectionButton } from '../../../components/SelectionButton';
import { DeletionDialog } from '../../../components/storage/DeletionDialog';
import type { DeletionResult } from '../../../domain/operations/deleteEntries';
import {
  getSelectedEntries,
  getSelectionState,
  getSelectionTotals,
  isSelected,
  type Selection,
} from '../../../domain/storage/selection';
import {
  isDisposableKind,
  type SuggestedFile,
  type SuggestionKind,
} from '../../../domain/suggestions/suggestion';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatBytes } from '../../../utils/formatNumber';

interface Props extends Pick<ReviewList, 'selectAllFiles'> {
  kind: SuggestionKind;
  selection: Selection<SuggestedFile>;
  /** True while `selection` does not yet reflect the last action. */
  isListStale: boolean;
  dispatch: Dispatch<ReviewAction>;
  onDeleted: (result: DeletionResult) => void;
}

export function ReviewActions({
  kind,
  selection,
  selectAllFiles,
  isListStale,
  dispatch,
  onDeleted,
}: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const [request, setRequest] = useState<DeletionRequest | null>(null);
  const { count, sizeBytes } = getSelectionTotals(selection);
  const isAllSelected =
    getSelectionState(selection) === true ||
    (count >= selectAllFiles.length && selectAllFiles.every((file) => isSelected(selection, file)));

  function openCompressor(): void {
    const paths = getSelectedEntries(selection).map((file) => file.path);
    // Leaves the review first, because its files are out of date after a Replace.
    navigation.goBack();
    navigation.navigate('Compressor', { paths });
  }

  if (kind === 'duplicates' && count === 0 && selectAllFiles.length > 0) {
    return (
      <PillButton
        label={t`Select all extra copies`}
        onPress={() => dispatch({ type: 'selectAll' })}
      />
    );
  }

  return (
    <View style={styles.actions}>
      {selectAllFiles.length > 0 && (
        <SelectAllPill
          isAllSelected={isAllSelected}
          onPress={() => dispatch({ type: isAllSelected ? 'clearSelection' : 'selectAll' })}
        />
      )}
      {kind === 'compressibleVideos' ? (
        <SelectionButton
          selectedCount={count}
          emptyLabel={t`Select videos`}
          label={plural(count, { one: 'Compress # video', other: 'Compress # videos' })}
          disabled={isListStale}
          onPress={openCompressor}
          style={styles.mainAction}
        />
      ) : (
        <SelectionButton
          selectedCount={count}
          emptyLabel={t`Select files to delete`}
          label={plural(count, { one: 'Delete # file', other: 'Delete # files' })}
          detail={formatBytes(sizeBytes)}
          variant="danger"
          disabled={isListStale}
          onPress={() => setRequest(createDeletionRequest(selection))}
          style={styles.mainAction}
        />
      )}
      {request && (
        <DeletionDialog
          tool="freeSpace"
          entries={request.entries}
          note={request.keptCopies && t`One copy of each file stays.`}
          isDisposable={() => isDisposableKind(kind)}
          options={{ keptCopies: request.keptCopies }}
          onCancel={() => setRequest(null)}
          onFinished={onDeleted}
        />
      )}
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    actions: { flexDirection: 'row', gap: spacing.xs },
    mainAction: { flex: 1, paddingHorizontal: spacing.xs },
  });
