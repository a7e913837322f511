import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';

import {
  describeDeletionQuestion,
  describeDisposablePart,
  describeKindsAndSize,
  describePermanentDeletion,
} from './deletionMessages';
import { describeDeletionFailure } from './failureMessages';
import { FailureSummary } from './FailureSummary';
import { ProgressDialog } from './ProgressDialog';
import type {
  DeletionOptions,
  DeletionProgress,
  DeletionResult,
} from '../../domain/operations/deleteEntries';
import { findUntrashedEntries, mergeRetryResult } from '../../domain/trash/untrashedEntries';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { joinSentences } from '../../i18n/formatText';
import type { StorageEntry } from '../../ports/fileSystem';
import type { CleanupTool } from '../../store/cleanupLogSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { runCleanup } from '../../store/storageOperations';
import { AppDialog } from '../AppDialog';
import { AppText } from '../AppText';
import type { PillButtonProps } from '../PillButton';

interface Props {
  tool: CleanupTool;
  /** Exactly what will be removed: each directory is already expanded into its entries. */
  entries: readonly StorageEntry[];
  /**
   * Chooses the entries that never go to the trash: junk, verified extra duplicates and other apps'
   * trash. For the others, which are personal, the user decides.
   */
  isDisposable?: (entry: StorageEntry) => boolean;
  /** A sentence that precedes the warning. */
  note?: string;
  options?: Omit<DeletionOptions, 'signal' | 'onProgress' | 'shouldTrash'>;
  /** For an operation that has further steps around `deleteEntries`. */
  runDeletion?: typeof runCleanup;
  /** Called if the user declines. Nothing has been deleted. */
  onCancel: () => void;
  /** Called after a confirmed deletion, also one that was cancelled midway. */
  onFinished: (result: DeletionResult) => void;
}

type DialogState =
  | { status: 'confirming' }
  | { status: 'deleting' | 'trashing'; totalCount: number; progress: DeletionProgress }
  | { status: 'trashFailed'; result: DeletionResult; untrashedEntries: StorageEntry[] };

/** Confirms the count and size of a deletion, then runs it and shows the progress. */
export function DeletionDialog({
  tool,
  entries,
  isDisposable,
  note,
  options,
  runDeletion = runCleanup,
  onCancel,
  onFinished,
}: Props) {
  const dispatch = useAppDispatch();
  const hasTrash = useAppSelector((state) => state.storageStatus.access === 'all');
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<DialogState>({ status: 'confirming' });
  const isPersonal = (entry: StorageEntry) => !isDisposable?.(entry);

  function startDeletion(
    status: 'deleting' | 'trashing',
    confirmedEntries: readonly StorageEntry[],
    onResult: (result: DeletionResult) => void,
  ): void {
    const shouldTrash = status === 'trashing' ? isPersonal : undefined;
    const onProgress = (progress: DeletionProgress) =>
      setState({ status, totalCount: confirmedEntries.length, progress });
    runTask(async (signal) => {
      onProgress({ processedCount: 0, freedBytes: 0 });
      const deletionOptions = { ...options, shouldTrash, signal, onProgress };
      onResult(await dispatch(runDeletion(tool, confirmedEntries, deletionOptions)));
    });
  }

  function finishTrashing(result: DeletionResult): void {
    const untrashedEntries = findUntrashedEntries(entries, result);
    if (untrashedEntries.length > 0) {
      setState({ status: 'trashFailed', result, untrashedEntries });
    } else {
      onFinished(result);
    }
  }

  if (state.status === 'trashFailed') {
    const { result, untrashedEntries } = state;
    return (
      <TrashFailureDialog
        entries={untrashedEntries}
        result={result}
        onKeep={() => onFinished(result)}
        onDelete={() =>
          startDeletion('deleting', untrashedEntries, (retryResult) =>
            onFinished(mergeRetryResult(result, untrashedEntries, retryResult)),
          )
        }
      />
    );
  }

  const offersTrash = hasTrash && entries.some(isPersonal);
  const deleteAll = () => startDeletion('deleting', entries, onFinished);
  const actions: PillButtonProps[] = offersTrash
    ? [
        { label: t`Delete now`, variant: 'dangerText', onPress: deleteAll },
        {
          label: t`Move to Trash`,
          onPress: () => startDeletion('trashing', entries, finishTrashing),
        },
      ]
    : [{ label: t`Delete`, variant: 'danger', onPress: deleteAll }];

  if (state.status !== 'confirming') {
    return (
      <ProgressDialog
        title={state.status === 'trashing' ? t`Moving to Trash…` : t`Deleting…`}
        totalCount={state.totalCount}
        {...state.progress}
        actions={actions}
        onCancel={abortTask}
      />
    );
  }

  const personalEntries = entries.filter(isPersonal);
  const consequences = offersTrash
    ? joinSentences(
        t`Files in Trash can be restored, and take up space until you empty it. “Delete now” can't be undone.`,
        personalEntries.length < entries.length &&
          describeDisposablePart(entries.filter((entry) => !isPersonal(entry))),
      )
    : joinSentences(
        describePermanentDeletion(entries),
        personalEntries.length > 0 &&
          t`With media-only access, deletion is permanent. All-files access adds a trash.`,
      );
  return (
    <AppDialog title={describeDeletionQuestion(entries)} actions={actions} onCancel={onCancel}>
      {personalEntries.length > 0 && (
        <AppText variant="bodyStrong">{describeKindsAndSize(personalEntries)}</AppText>
      )}
      {note ? <AppText color="secondaryText">{note}</AppText> : null}
      <AppText color="secondaryText">{consequences}</AppText>
    </AppDialog>
  );
}

interface TrashFailureProps {
  entries: StorageEntry[];
  result: DeletionResult;
  onKeep: () => void;
  onDelete: () => void;
}

/** Permanent deletion is never a fallback: it takes this second confirmation. */
export function TrashFailureDialog({ entries, result, onKeep, onDelete }: TrashFailureProps) {
  const count = entries.length;
  const paths = new Set(entries.map((entry) => entry.path));
  const failures = result.failures
    .filter(({ path }) => paths.has(path))
    .map(({ path, reason }) => ({ path, message: describeDeletionFailure(reason) }));
  return (
    <AppDialog
      title={plural(count, {
        one: "Couldn't move # item to Trash",
        other: "Couldn't move # items to Trash",
      })}
      message={describeKindsAndSize(entries)}
      actions={[{ label: t`Delete now`, variant: 'danger', onPress: onDelete }]}
      cancelLabel={t`Keep`}
      onCancel={onKeep}
    >
      <FailureSummary failures={failures} />
      <AppText color="secondaryText">{t`“Delete now” can't be undone.`}</AppText>
    </AppDialog>
  );
}
