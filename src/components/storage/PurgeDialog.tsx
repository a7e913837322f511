import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import { describeKindsAndSize } from './deletionMessages';
import { ProgressDialog } from './ProgressDialog';
import type { DeletionProgress, DeletionResult } from '../../domain/operations/deleteEntries';
import type { TrashItem } from '../../domain/trash/trashLayout';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../store/hooks';
import { runPurge } from '../../store/storageOperations';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';

interface Props {
  items: readonly TrashItem[];
  onCancel: () => void;
  /** Called after a confirmed deletion, also one that was cancelled midway. */
  onFinished: (result: DeletionResult) => void;
}

/** Confirms and runs both Delete forever and Empty trash. */
export function PurgeDialog({ items, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const { runTask, abortTask } = useExclusiveTask();
  const [progress, setProgress] = useState<DeletionProgress | null>(null);

  function startPurge(): void {
    runTask(async (signal) => {
      setProgress({ processedCount: 0, freedBytes: 0 });
      onFinished(await dispatch(runPurge(items, { signal, onProgress: setProgress })));
    });
  }

  const count = items.length;
  const actions = [{ label: t`Delete forever`, variant: 'danger' as const, onPress: startPurge }];
  if (progress) {
    return (
      <ProgressDialog
        title={t`Deleting…`}
        totalCount={count}
        {...progress}
        actions={actions}
        onCancel={abortTask}
      />
    );
  }
  return (
    <AppDialog
      title={plural(count, { one: 'Delete # item forever?', other: 'Delete # items forever?' })}
      actions={actions}
      onCancel={onCancel}
    >
      <AppText variant="bodyStrong">{describeKindsAndSize(items)}</AppText>
      <AppText color="secondaryText">{t`This frees the space and can't be undone.`}</AppText>
    </AppDialog>
  );
}
