import { plural, t } from '@lingui/core/macro';
import { type ReactNode, useCallback, useState } from 'react';

import { getDiscardedFiles } from './swipeSession';
import type { SwipeController } from './useSwipeSession';
import { AppText } from '../../components/AppText';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { SelectionButton } from '../../components/SelectionButton';
import { DeletionDialog } from '../../components/storage/DeletionDialog';
import { FileList } from '../../components/storage/list/FileList';
import { FileViewer } from '../../components/storage/viewer/FileViewer';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { createMonthSelection, listMonths, type MonthGroup } from '../../domain/storage/months';
import { getSelectionState } from '../../domain/storage/selection';
import { sumSizes } from '../../domain/storage/storageIndex';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { StorageEntry } from '../../ports/fileSystem';
import type { CleanupTool } from '../../store/cleanupLogSlice';
import { formatBytes } from '../../utils/formatNumber';
import { createTimeSlicer } from '../../utils/timeSlicer';

interface Props {
  title: string;
  tool: CleanupTool;
  controller: SwipeController;
  headerActions: ReactNode;
  onDeleted: (result: DeletionResult) => void;
}

/** The months of the files given on mount, so that a tile stays when the user decides to keep it. */
function useInitialMonths(files: StorageEntry[]): MonthGroup[] | undefined {
  const [initialFiles] = useState(files);
  const loadMonths = useCallback(
    (signal: AbortSignal) => listMonths(initialFiles, createTimeSlicer(signal)),
    [initialFiles],
  );
  return useAsyncResult('groupDiscardedFiles', loadMonths).value;
}

/** The discarded files, for a last look before the one confirmation. */
export function SwipeSummary({ title, tool, controller, headerActions, onDeleted }: Props) {
  const [isConfirming, setIsConfirming] = useState(false);
  const [viewedFile, setViewedFile] = useState<StorageEntry | null>(null);
  const { session, reviseFiles } = controller;
  const discardedFiles = getDiscardedFiles(session);
  const months = useInitialMonths(discardedFiles) ?? [];
  const discardedFileSet = new Set(discardedFiles);
  const isDiscarded = (file: StorageEntry) => discardedFileSet.has(file);
  const selection = createMonthSelection(months, isDiscarded);
  const count = discardedFiles.length;

  function toggleFile(file: StorageEntry): void {
    reviseFiles([file], isDiscarded(file) ? 'keep' : 'discard');
  }

  function toggleMonth(groupKey: string): void {
    const files = months.find(({ key }) => key === groupKey)?.files ?? [];
    reviseFiles(files, getSelectionState(selection, groupKey) === true ? 'keep' : 'discard');
  }

  return (
    <Screen
      title={title}
      headerActions={headerActions}
      footer={
        <SelectionButton
          selectedCount={count}
          emptyLabel={t`Select files to delete`}
          label={plural(count, { one: 'Delete # file', other: 'Delete # files' })}
          detail={formatBytes(sumSizes(discardedFiles))}
          variant="danger"
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <FileList
        grid={{
          months,
          selection,
          onOpen: setViewedFile,
          onToggle: toggleFile,
          onToggleMonth: toggleMonth,
        }}
        ListHeaderComponent={
          <AppText color="secondaryText">
            {t`Nothing has been removed yet. Deselect anything that you want to keep after all.`}
          </AppText>
        }
        ListEmptyComponent={<LoadingState label={t`Loading files…`} />}
      />
      {viewedFile && (
        <FileViewer
          files={months.flatMap((month) => month.files)}
          initialFile={viewedFile}
          isSelected={isDiscarded}
          onToggle={toggleFile}
          onClose={() => setViewedFile(null)}
        />
      )}
      {isConfirming && (
        <DeletionDialog
          tool={tool}
          entries={discardedFiles}
          onCancel={() => setIsConfirming(false)}
          onFinished={onDeleted}
        />
      )}
    </Screen>
  );
}
