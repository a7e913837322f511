import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { describePlanAction } from './planMessages';
import { DroppedFilesBanner, PlanNotes } from './PlanNotes';
import { listProcessedPaths, PlanResultScreen } from './PlanResultScreen';
import { ActionCard, ActionConsequence, DisposalPicker, PlanForecast } from './PlanSummary';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { CleanupDialog } from '../../../components/storage/CleanupDialog';
import { useDiskSpace, useTargetCard, useVolume } from '../../../context/VolumeContext';
import type { Plan } from '../../../domain/plan/plan';
import {
  type Disposal,
  isIrreversible,
  isPersonalKind,
  listPlanSteps,
  PLAN_ACTIONS,
  type PlanStep,
  sumFreedBytes,
} from '../../../domain/plan/planSteps';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import type { Volume } from '../../../ports/fileSystem';
import { type PlanResult, runPlan } from '../../../store/runPlan';

const DEFAULT_DISPOSAL: Disposal = { movesToCard: false, removal: 'trash' };

interface Props {
  plan: Plan;
  /** False while `plan` may still hold a file that no suggestion offers any more. */
  isPlanCurrent: boolean;
  /** Receives the paths that a run has removed, moved or reported as failed. */
  onProcessed: (paths: ReadonlySet<string>) => void;
}

/** The one review of the whole plan, its confirmation and its result. */
export function PlanScreen({ plan, isPlanCurrent, onProcessed }: Props) {
  const navigation = useNavigation();
  const { rootPath } = useVolume();
  const card = useTargetCard();
  const cardFreeBytes = useDiskSpace(card)?.freeBytes ?? Infinity;
  const [chosenDisposal, setDisposal] = useState(DEFAULT_DISPOSAL);
  // Files that were to move must not be deleted instead because the card was taken out.
  const disposal = chosenDisposal.movesToCard && !card ? DEFAULT_DISPOSAL : chosenDisposal;
  const { status, value: planSteps } = useAsyncResult(
    'listPlanSteps',
    useCallback(
      (signal: AbortSignal) => listPlanSteps(plan.parts, rootPath, disposal, signal),
      [disposal, plan.parts, rootPath],
    ),
  );
  // A copy, so that exactly what the dialog names is what runs.
  const [request, setRequest] = useState<{ steps: PlanStep[]; card?: Volume } | null>(null);
  const [result, setResult] = useState<PlanResult | null>(null);

  if (request && result) {
    return <PlanResultScreen steps={request.steps} result={result} onDone={navigation.goBack} />;
  }

  const freedBytes = sumFreedBytes(planSteps?.steps ?? [], cardFreeBytes);

  function renderSteps() {
    if (!planSteps) {
      return <LoadingState label={t`Adding it up…`} />;
    }
    const { steps } = planSteps;
    if (plan.parts.length === 0) {
      return (
        <EmptyState
          icon="playlist-remove"
          title={t`Your plan is empty`}
          description={t`Go back to add a suggestion.`}
        />
      );
    }
    return (
      <>
        <PlanForecast freedBytes={freedBytes} />
        {plan.parts.some(({ kind }) => isPersonalKind(kind)) && (
          <DisposalPicker disposal={disposal} card={card} onChange={setDisposal} />
        )}
        <PlanNotes
          {...planSteps}
          freedBytes={freedBytes}
          card={card}
          onDeleteNow={() => setDisposal({ ...disposal, removal: 'delete' })}
        />
        {PLAN_ACTIONS.map((action) => (
          <ActionCard key={action} action={action} steps={steps} card={card} />
        ))}
      </>
    );
  }

  return (
    <Screen
      title={t`Your plan`}
      subtitle={t`Nothing happens until you confirm`}
      footer={
        !!planSteps?.steps.length && (
          <PillButton
            {...describePlanAction(planSteps.steps, freedBytes)}
            disabled={!isPlanCurrent || status !== 'loaded'}
            onPress={() => setRequest({ steps: planSteps.steps, card })}
          />
        )
      }
    >
      <ScrollContent>
        {!request && <DroppedFilesBanner paths={plan.droppedPaths} />}
        {renderSteps()}
      </ScrollContent>
      {request && (
        <CleanupDialog
          title={t`Go ahead with this plan?`}
          actions={[
            {
              label: t`Confirm`,
              variant: request.steps.some(isIrreversible) ? 'danger' : 'primary',
              createThunk: (options) => runPlan(request.steps, { ...options, card: request.card }),
            },
          ]}
          onCancel={() => setRequest(null)}
          onFinished={(planResult) => {
            onProcessed(listProcessedPaths(request.steps, planResult));
            setResult(planResult);
          }}
        >
          {PLAN_ACTIONS.map((action) => (
            <ActionConsequence key={action} action={action} {...request} />
          ))}
        </CleanupDialog>
      )}
    </Screen>
  );
}
