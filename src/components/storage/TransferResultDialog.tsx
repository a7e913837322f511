import { plural, t } from '@lingui/core/macro';

import { describeMoveFailure } from './failureMessages';
import { FailureSummary } from './FailureSummary';
import type { TransferResult } from '../../domain/operations/transferEntries';
import type { TransferMode } from '../../domain/operations/transferFile';
import { describeTransfer } from '../../i18n/describeTransfer';
import { AppDialog } from '../AppDialog';

interface Props {
  mode: TransferMode;
  result: TransferResult;
  onDone: () => void;
}

/** True if `result` needs this dialog. Any other result fits in the snackbar. */
export function hasTransferWarnings({ failures, hasLostTimes = false }: TransferResult): boolean {
  return failures.length > 0 || hasLostTimes;
}

function getTitle(mode: TransferMode, failedCount: number): string {
  if (failedCount === 0) {
    return t`Dates were not kept`;
  }
  return mode === 'copy'
    ? plural(failedCount, {
        one: '# item could not be copied',
        other: '# items could not be copied',
      })
    : plural(failedCount, {
        one: '# item could not be moved',
        other: '# items could not be moved',
      });
}

export function TransferResultDialog({ mode, result, onDone }: Props) {
  const failures = result.failures.map(({ path, reason }) => ({
    path,
    message: describeMoveFailure(reason),
  }));
  return (
    <AppDialog
      title={getTitle(mode, failures.length)}
      message={describeTransfer(mode, result)}
      cancelLabel={t`Done`}
      onCancel={onDone}
    >
      <FailureSummary failures={failures} />
    </AppDialog>
  );
}
