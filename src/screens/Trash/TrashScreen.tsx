import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OtherTrashBanners } from './OtherTrashBanners';
import { TrashItems } from './TrashItems';
import type { ListedItem, TrashList } from './trashList';
import { useTrashList } from './useTrashList';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SelectAllPill } from '../../components/SelectAllPill';
import { CleanupResult } from '../../components/storage/CleanupResult';
import { LayoutButton } from '../../components/storage/list/LayoutButton';
import { PurgeDialog } from '../../components/storage/PurgeDialog';
import { RestoreDialog } from '../../components/storage/RestoreDialog';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import { VolumeSwitch } from '../../components/storage/VolumeSwitch';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import {
  getSelectedEntries,
  getSelectionState,
  getSelectionTotals,
  toggleAllEntries,
} from '../../domain/storage/selection';
import type { Totals } from '../../domain/storage/storageIndex';
import { useRestore } from '../../hooks/useRestore';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppDispatch } from '../../store/hooks';
import { showDeletionResult } from '../../store/messageSlice';
import type { Theme } from '../../theme/themes';
import { formatBytes } from '../../utils/formatNumber';

export function TrashScreen() {
  return (
    <StorageAccessGate
      title={t`Trash`}
      requiredAccess="all"
      explanation={t`Sparebyte needs all-files access to move files to Trash and to restore them.`}
    >
      <TrashContent />
    </StorageAccessGate>
  );
}

function describeHeader(list: TrashList, selectedTotals: Totals) {
  const selectedCount = selectedTotals.count;
  if (selectedCount > 0) {
    const title = plural(selectedCount, { one: '# selected', other: '# selected' });
    return { title, subtitle: formatBytes(selectedTotals.sizeBytes) };
  }
  const count = list.items.length;
  const size = formatBytes(list.sizeBytes);
  const totals = plural(count, { one: `${size} · # item`, other: `${size} · # items` });
  return { title: t`Trash`, subtitle: count > 0 ? totals : undefined };
}

function TrashContent() {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const { list, selection, setSelection, reload } = useTrashList();
  const restore = useRestore(reload);
  const [isGrid, setIsGrid] = useState(false);
  const [itemsToPurge, setItemsToPurge] = useState<ListedItem[] | null>(null);
  const [failedPurge, setFailedPurge] = useState<DeletionResult | null>(null);

  function finishPurge(result: DeletionResult): void {
    setItemsToPurge(null);
    if (result.failures.length > 0) {
      setFailedPurge(result);
      reload();
    } else {
      dispatch(showDeletionResult(result));
    }
  }

  if (failedPurge) {
    return (
      <CleanupResult title={t`Trash`} result={failedPurge} onDone={() => setFailedPurge(null)} />
    );
  }
  if (!list) {
    return (
      <Screen title={t`Trash`}>
        <LoadingState label={t`Reading the trash…`} />
      </Screen>
    );
  }

  const hasItems = list.items.length > 0;
  const selectionState = getSelectionState(selection);
  const isSelecting = selectionState !== false;
  const getTargetItems = () => (isSelecting ? getSelectedEntries(selection) : list.items);

  const headerActions = isSelecting ? (
    <SelectAllPill
      isAllSelected={selectionState === true}
      onPress={() => setSelection(toggleAllEntries(selection))}
    />
  ) : (
    <LayoutButton isGrid={isGrid} onPress={() => setIsGrid(!isGrid)} />
  );
  const footer = (
    <View style={styles.actions}>
      <PillButton
        label={isSelecting ? t`Delete forever` : t`Empty trash`}
        variant={isSelecting ? 'dangerText' : 'danger'}
        onPress={() => setItemsToPurge(getTargetItems())}
        style={styles.action}
      />
      <PillButton
        label={isSelecting ? t`Restore` : t`Restore all`}
        variant={isSelecting ? 'primary' : 'secondary'}
        onPress={() => restore.startRestore(getTargetItems())}
        style={styles.action}
      />
    </View>
  );
  const unreadableBanner = list.unreadableCount > 0 && (
    <Banner
      icon="alert-outline"
      accent="orange"
      message={t`Part of the trash couldn't be read. Its files are not listed, and they stay.`}
      action={{ label: t`Retry`, onPress: reload }}
    />
  );

  return (
    <Screen
      {...describeHeader(list, getSelectionTotals(selection))}
      headerActions={hasItems && headerActions}
      footer={hasItems && footer}
    >
      <VolumeSwitch />
      {hasItems ? (
        <TrashItems
          list={list}
          selection={selection}
          setSelection={setSelection}
          isGrid={isGrid}
          header={
            <>
              <OtherTrashBanners />
              {unreadableBanner || (
                <AppText variant="detail" color="secondaryText">
                  {t`Nothing here expires. These files take up space until you delete them forever.`}
                </AppText>
              )}
            </>
          }
          onRestore={restore.startRestore}
          onPurge={setItemsToPurge}
        />
      ) : (
        <ScrollContent>
          <OtherTrashBanners />
          {unreadableBanner || (
            <EmptyState
              icon="trash-can-outline"
              title={t`Trash is empty`}
              description={t`Files that you move to Trash stay here until you restore or delete them.`}
            />
          )}
        </ScrollContent>
      )}
      <RestoreDialog restore={restore} />
      {itemsToPurge && (
        <PurgeDialog
          items={itemsToPurge}
          onCancel={() => setItemsToPurge(null)}
          onFinished={finishPurge}
        />
      )}
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    action: { flexGrow: 1 },
  });
