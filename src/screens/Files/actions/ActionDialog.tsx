import { describeDeletionPlan } from './actionMessages';
import { RenameDialog } from './RenameDialog';
import type { EntryActions } from './useEntryActions';
import { AppDialog } from '../../../components/AppDialog';
import { LoadingState } from '../../../components/LoadingState';
import { DeletionDialog } from '../../../components/storage/DeletionDialog';

/** The dialog of the action in progress, if it has one. */
export function ActionDialog({ actions }: { actions: EntryActions }) {
  const { state, cancelAction, finishAction, finishDeletion } = actions;
  switch (state.status) {
    case 'renaming':
      return (
        <RenameDialog entry={state.entries[0]} onCancel={cancelAction} onFinished={finishAction} />
      );
    case 'planningDeletion':
      return (
        <AppDialog title="Counting files…" onCancel={cancelAction}>
          <LoadingState label="Nothing is deleted until you confirm." />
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
    default:
      return null;
  }
}
