import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { type CleanupAction, type CleanupCallbacks, CleanupDialog } from './CleanupDialog';
import {
  describeDeletionQuestion,
  describeKindsAndSize,
  describePermanentDeletion,
} from './deletionMessages';
import { TrashFailureDialog } from './TrashFailureDialog';
import { type CleanupOptions, startPhase } from '../../domain/operations/cleanupProgress';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { hasTrashFailure } from '../../domain/trash/untrashedEntries';
import { joinSentences } from '../../i18n/formatText';
import type { StorageEntry } from '../../ports/fileSystem';
import type { CleanupTool } from '../../store/cleanupLogSlice';
import { useAppSelector } from '../../store/hooks';
import { runCleanup } from '../../store/storageOperations';
import { AppText } from '../AppText';

interface Props extends CleanupCallbacks<DeletionResult> {
  tool: CleanupTool;
  /** Exactly what will be removed: each directory is already expanded into its entries. */
  entries: readonly StorageEntry[];
  /** The entries are junk, which never goes to the trash. */
  isDisposable?: boolean;
  /** Takes the place of the question that counts `entries`. */
  title?: string;
  /** A sentence that precedes the warning. */
  note?: string;
  /** For an operation that has further steps around `deleteEntries`. */
  runDeletion?: typeof runCleanup;
}

/** Confirms the count and size of `entries`, and lets the user trash or delete them. */
export function DeletionDialog({
  tool,
  entries,
  isDisposable = false,
  title,
  note,
  runDeletion = runCleanup,
  onCancel,
  onFinished,
}: Props) {
  const hasTrash = useAppSelector((state) => state.storageStatus.access === 'all');
  const [failedResult, setFailedResult] = useState<DeletionResult | null>(null);

  function runPermanentDeletion(options: CleanupOptions) {
    return runDeletion(tool, entries, startPhase('deleting', entries.length, options));
  }

  function runTrashMove(options: CleanupOptions) {
    const phaseOptions = startPhase('trashing', entries.length, options);
    return runDeletion(tool, entries, { ...phaseOptions, shouldTrash: () => true });
  }

  if (failedResult) {
    return (
      <TrashFailureDialog
        entries={entries}
        result={failedResult}
        runDeletion={(untrashedEntries, options) => runDeletion(tool, untrashedEntries, options)}
        onFinished={onFinished}
      />
    );
  }

  const offersTrash = hasTrash && !isDisposable;
  const actions: CleanupAction<DeletionResult>[] = offersTrash
    ? [
        { label: t`Delete now`, variant: 'dangerText', createThunk: runPermanentDeletion },
        { label: t`Move to Trash`, createThunk: runTrashMove },
      ]
    : [{ label: t`Delete`, variant: 'danger', createThunk: runPermanentDeletion }];
  const consequences = offersTrash
    ? t`Files in Trash can be restored, and take up space until you empty it. “Delete now” can't be undone.`
    : joinSentences(
        describePermanentDeletion(entries),
        !isDisposable &&
          t`With media-only access, deletion is permanent. All-files access adds a trash.`,
      );
  return (
    <CleanupDialog
      title={title ?? describeDeletionQuestion(entries)}
      actions={actions}
      onCancel={onCancel}
      onFinished={(result) =>
        hasTrashFailure(result) ? setFailedResult(result) : onFinished(result)
      }
    >
      {!isDisposable && <AppText variant="bodyStrong">{describeKindsAndSize(entries)}</AppText>}
      {note ? <AppText color="secondaryText">{note}</AppText> : null}
      <AppText color="secondaryText">{consequences}</AppText>
    </CleanupDialog>
  );
}
