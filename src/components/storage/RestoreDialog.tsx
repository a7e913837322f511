import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import { FailureSummary } from './FailureSummary';
import { ProgressDialog } from './ProgressDialog';
import type { RestoreFailureReason } from '../../domain/operations/restoreItems';
import type { Restore } from '../../hooks/useRestore';
import { describeRestore } from '../../i18n/describeDeletion';
import { AppDialog } from '../AppDialog';

const FAILURE_MESSAGES: Record<RestoreFailureReason, MessageDescriptor> = {
  missing: msg`No longer in Trash.`,
  reserved: msg`Still in Trash. The original folder is not available.`,
  full: msg`Still in Trash. There is no space left to recreate the folder.`,
  readOnly: msg`Still in Trash. The card or drive is read-only.`,
  locked: msg`Still in Trash. Android does not allow writing to the original folder.`,
};

/** The progress and the failures of `useRestore`. It renders nothing in between. */
export function RestoreDialog({ restore }: { restore: Restore }) {
  const { state, cancelRestore, dismissFailures } = restore;
  if (state.status === 'idle') {
    return null;
  }
  if (state.status === 'running') {
    return <ProgressDialog title={t`Restoring…`} {...state} onCancel={cancelRestore} />;
  }
  const failures = state.result.failures.map(({ item, reason }) => ({
    path: item.originalPath,
    message: t(FAILURE_MESSAGES[reason]),
  }));
  const count = failures.length;
  return (
    <AppDialog
      title={plural(count, { one: "Couldn't restore # item", other: "Couldn't restore # items" })}
      message={describeRestore(state.result)}
      cancelLabel={t`Close`}
      onCancel={dismissFailures}
    >
      <FailureSummary failures={failures} />
    </AppDialog>
  );
}
