import { plural, t } from '@lingui/core/macro';

import { type CleanupAction, type CleanupCallbacks, CleanupDialog } from './CleanupDialog';
import { describeKindsAndSize } from './deletionMessages';
import { startPhase } from '../../domain/operations/cleanupProgress';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import type { TrashItem } from '../../domain/trash/trashLayout';
import { runPurge } from '../../store/storageOperations';
import { AppText } from '../AppText';

interface Props extends CleanupCallbacks<DeletionResult> {
  items: readonly TrashItem[];
}

/** Confirms both Delete forever and Empty trash. */
export function PurgeDialog({ items, ...callbacks }: Props) {
  const count = items.length;
  const purgeAction: CleanupAction<DeletionResult> = {
    label: t`Delete forever`,
    variant: 'danger',
    createThunk: (options) => runPurge(items, startPhase('deleting', count, options)),
  };
  return (
    <CleanupDialog
      {...callbacks}
      title={plural(count, { one: 'Delete # item forever?', other: 'Delete # items forever?' })}
      actions={[purgeAction]}
    >
      <AppText variant="bodyStrong">{describeKindsAndSize(items)}</AppText>
      <AppText color="secondaryText">{t`This frees the space and can't be undone.`}</AppText>
    </CleanupDialog>
  );
}
