import { useState } from 'react';

import type {
  DeletionOptions,
  DeletionProgress,
  DeletionResult,
} from '../../domain/operations/deleteEntries';
import { sumSizes } from '../../domain/storage/storageIndex';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { StorageEntry } from '../../ports/fileSystem';
import type { CleanupTool } from '../../store/cleanupLogSlice';
import { useAppDispatch } from '../../store/hooks';
import { runCleanup } from '../../store/storageOperations';
import { formatBytes, formatCount, formatInteger } from '../../utils/formatNumber';
import { AppDialog } from '../AppDialog';
import { ProgressBar } from '../ProgressBar';

interface Props {
  tool: CleanupTool;
  /** Exactly what will be deleted: each directory is already expanded into its entries. */
  entries: readonly StorageEntry[];
  /** A sentence that precedes the warning. */
  note?: string;
  options?: Omit<DeletionOptions, 'signal' | 'onProgress'>;
  /** Called if the user declines. Nothing has been deleted. */
  onCancel: () => void;
  /** Called after a confirmed deletion, also one that was cancelled midway. */
  onFinished: (result: DeletionResult) => void;
}

function formatEntryCounts(entries: readonly StorageEntry[]): string {
  const directoryCount = entries.filter((entry) => entry.type === 'directory').length;
  const fileCount = entries.length - directoryCount;
  return [
    ...(fileCount > 0 ? [formatCount(fileCount, 'file')] : []),
    ...(directoryCount > 0 ? [formatCount(directoryCount, 'folder')] : []),
  ].join(' and ');
}

/** The only way to `deleteEntries`: confirms the count and size, then shows the progress. */
export function DeletionDialog({ tool, entries, note, options, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const { runTask, abortTask } = useExclusiveTask();
  const [progress, setProgress] = useState<DeletionProgress | null>(null);

  function startDeletion(): void {
    runTask(async (signal) => {
      setProgress({ processedCount: 0, freedBytes: 0 });
      const cleanup = runCleanup(tool, entries, { ...options, signal, onProgress: setProgress });
      onFinished(await dispatch(cleanup));
    });
  }

  // Delete stays in position while it runs, so the second tap of a double tap cannot hit Cancel.
  const deleteAction = { label: 'Delete', variant: 'danger', onPress: startDeletion } as const;

  if (progress) {
    const { processedCount, freedBytes } = progress;
    const counts = `${formatInteger(processedCount)} of ${formatInteger(entries.length)}`;
    return (
      <AppDialog
        title="Deleting…"
        message={`${counts} · ${formatBytes(freedBytes)} freed`}
        actions={[{ ...deleteAction, disabled: true }]}
        onCancel={abortTask}
        isDismissable={false}
      >
        <ProgressBar label="Deleting" fraction={processedCount / entries.length} />
      </AppDialog>
    );
  }

  const warning = `${formatBytes(sumSizes(entries))} will be deleted. This can't be undone.`;
  return (
    <AppDialog
      title={`Delete ${formatEntryCounts(entries)}?`}
      message={note ? `${note} ${warning}` : warning}
      actions={[deleteAction]}
      onCancel={onCancel}
    />
  );
}
