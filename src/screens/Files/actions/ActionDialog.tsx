import { t } from '@lingui/core/macro';

import { describeDeletionPlan } from './actionMessages';
import { NewDirectoryDialog } from './NewDirectoryDialog';
import { RenameDialog } from './RenameDialog';
import type { EntryActions } from './useEntryActions';
import { AppDialog } from '../../../components/AppDialog';
import { LoadingState } from '../../../components/LoadingState';
import { CardMoveDialog } from '../../../components/storage/CardMoveDialog';
import { DeletionDialog } from '../../../components/storage/DeletionDialog';
import { TransferResultDialog } from '../../../components/storage/TransferResultDialog';

/** The dialog of the action in progress, if it has one. */
export function ActionDialog({ actions }: { actions: EntryActions }) {
  const { state, cancelAction, finishAction, finishDeletion, finishTransfer } = actions;
  switch (state.status) {
    case 'renaming':
      return (
        <RenameDialog entry={state.entries[0]} onCancel={cancelAction} onFinished={finishAction} />
      );
    case 'counting':
      return (
        <AppDialog title={t`Counting files…`} onCancel={cancelAction}>
          <LoadingState label={t`Nothing changes until you confirm.`} />
        </AppDialog>
      );
    case 'deleting':
      return (
        <DeletionDialog
          tool="files"
          entries={state.plan.entries}
          note={describeDeletionPlan(state.entries, state.plan)}
          onCancel={cancelAction}
          onFinished={finishDeletion}
        />
      );
    case 'creatingDirectory':
      return (
        <NewDirectoryDialog
          parentPath={state.parentPath}
          onCancel={cancelAction}
          onCreated={(name) => finishAction(t`Created “${name}”.`)}
        />
      );
    case 'movingToCard':
      return (
        <CardMoveDialog
          tool="files"
          entries={state.entries}
          defaultCard={state.card}
          note={state.note}
          onCancel={cancelAction}
          onFinished={(result) => finishTransfer('move', result)}
        />
      );
    case 'reportingTransfer':
      return <TransferResultDialog mode={state.mode} result={state.result} onDone={cancelAction} />;
    default:
      return null;
  }
}
