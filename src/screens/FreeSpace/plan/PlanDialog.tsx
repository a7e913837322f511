import { msg, t } from '@lingui/core/macro';
import { useState } from 'react';

import { describeConsequence } from './planMessages';
import { AppDialog } from '../../../components/AppDialog';
import { AppText } from '../../../components/AppText';
import type { PillButtonProps } from '../../../components/PillButton';
import { TrashFailureDialog } from '../../../components/storage/DeletionDialog';
import { ProgressDialog } from '../../../components/storage/ProgressDialog';
import { TransferProgressDialog } from '../../../components/storage/TransferProgressDialog';
import type { DeletionResult } from '../../../domain/operations/deleteEntries';
import {
  filterSteps,
  listStepFiles,
  PLAN_ACTIONS,
  type PlanStep,
} from '../../../domain/plan/planSteps';
import { findUntrashedEntries, mergeRetryResult } from '../../../domain/trash/untrashedEntries';
import { useExclusiveTask } from '../../../hooks/useExclusiveTask';
import type { StorageEntry, Volume } from '../../../ports/fileSystem';
import { useAppDispatch } from '../../../store/hooks';
import {
  type PlanProgress,
  type PlanResult,
  removeSuggestedFiles,
  runPlan,
} from '../../../store/runPlan';

const PHASE_TITLES = {
  purging: msg`Emptying Trash…`,
  removing: msg`Clearing files…`,
  moving: msg`Moving…`,
  uninstalling: msg`Uninstalling apps…`,
};

interface Props {
  steps: PlanStep[];
  card?: Volume;
  /** Called if the user declines. Nothing has happened. */
  onCancel: () => void;
  /** Called after a confirmed run, also one that was cancelled midway. */
  onFinished: (result: PlanResult) => void;
}

interface TrashFailure {
  result: PlanResult;
  removal: DeletionResult;
  files: StorageEntry[];
}

type DialogState =
  | { status: 'confirming' }
  | { status: 'running'; progress: PlanProgress }
  | ({ status: 'trashFailed' } & TrashFailure);

/** Confirms the count and size of each action of a plan at once, then shows the progress. */
export function PlanDialog({ steps, card, onCancel, onFinished }: Props) {
  const dispatch = useAppDispatch();
  const { runTask, abortTask } = useExclusiveTask();
  const [state, setState] = useState<DialogState>({ status: 'confirming' });
  const onProgress = (progress: PlanProgress) => setState({ status: 'running', progress });

  function startPlan(): void {
    runTask(async (signal) => {
      const result = await dispatch(runPlan(steps, { card, signal, onProgress }));
      const { removal } = result;
      const files = removal ? findUntrashedEntries(listStepFiles(steps), removal) : [];
      if (removal && files.length > 0) {
        setState({ status: 'trashFailed', result, removal, files });
      } else {
        onFinished(result);
      }
    });
  }

  function deleteUntrashedFiles({ result, removal, files }: TrashFailure): void {
    runTask(async (signal) => {
      const retryResult = await dispatch(removeSuggestedFiles(files, [], { signal, onProgress }));
      onFinished({ ...result, removal: mergeRetryResult(removal, files, retryResult) });
    });
  }

  if (state.status === 'trashFailed') {
    return (
      <TrashFailureDialog
        entries={state.files}
        result={state.removal}
        onKeep={() => onFinished(state.result)}
        onDelete={() => deleteUntrashedFiles(state)}
      />
    );
  }

  const isPermanent = filterSteps(steps, 'delete', 'uninstall').length > 0;
  const actions: PillButtonProps[] = [
    { label: t`Confirm`, variant: isPermanent ? 'danger' : 'primary', onPress: startPlan },
  ];

  if (state.status === 'running') {
    const { progress } = state;
    const dialogProps = { title: t(PHASE_TITLES[progress.phase]), actions, onCancel: abortTask };
    return progress.phase === 'moving' ? (
      <TransferProgressDialog {...dialogProps} progress={progress.transfer} />
    ) : (
      <ProgressDialog {...dialogProps} {...progress} />
    );
  }

  const paragraphs = PLAN_ACTIONS.map((action) => describeConsequence(action, steps, card));
  return (
    <AppDialog title={t`Go ahead with this plan?`} actions={actions} onCancel={onCancel}>
      {paragraphs.filter(Boolean).map((paragraph) => (
        <AppText key={paragraph} color="secondaryText">
          {paragraph}
        </AppText>
      ))}
    </AppDialog>
  );
}
