import { plural, t } from '@lingui/core/macro';

import { type CleanupAction, CleanupDialog } from './CleanupDialog';
import { describeKindsAndSize } from './deletionMessages';
import { describeDeletionFailure } from './failureMessages';
import { FailureSummary } from './FailureSummary';
import { startPhase } from '../../domain/operations/cleanupProgress';
import type { DeletionOptions, DeletionResult } from '../../domain/operations/deleteEntries';
import { findUntrashedEntries, mergeRetryResult } from '../../domain/trash/untrashedEntries';
import type { StorageEntry } from '../../ports/fileSystem';
import type { AppThunk } from '../../store/createAppStore';
import { AppText } from '../AppText';

interface Props {
  /** The entries of the deletion that returned `result`. */
  entries: readonly StorageEntry[];
  result: DeletionResult;
  runDeletion: (
    entries: readonly StorageEntry[],
    options: DeletionOptions,
  ) => AppThunk<Promise<DeletionResult>>;
  /** Receives `result`, merged with that of the permanent deletion if the user confirms one. */
  onFinished: (result: DeletionResult) => void;
}

/** Permanent deletion is never a fallback: it takes this second confirmation. */
export function TrashFailureDialog({ entries, result, runDeletion, onFinished }: Props) {
  const untrashedEntries = findUntrashedEntries(entries, result);
  const count = untrashedEntries.length;
  const paths = new Set(untrashedEntries.map((entry) => entry.path));
  const failures = result.failures
    .filter(({ path }) => paths.has(path))
    .map(({ path, reason }) => ({ path, message: describeDeletionFailure(reason) }));
  const deleteAction: CleanupAction<DeletionResult> = {
    label: t`Delete now`,
    variant: 'danger',
    createThunk: (options) => runDeletion(untrashedEntries, startPhase('deleting', count, options)),
  };

  return (
    <CleanupDialog
      title={plural(count, {
        one: "Couldn't move # item to Trash",
        other: "Couldn't move # items to Trash",
      })}
      actions={[deleteAction]}
      cancelLabel={t`Keep`}
      onCancel={() => onFinished(result)}
      onFinished={(retryResult) =>
        onFinished(mergeRetryResult(result, untrashedEntries, retryResult))
      }
    >
      <AppText variant="bodyStrong">{describeKindsAndSize(untrashedEntries)}</AppText>
      <FailureSummary failures={failures} />
      <AppText color="secondaryText">{t`“Delete now” can't be undone.`}</AppText>
    </CleanupDialog>
  );
}
