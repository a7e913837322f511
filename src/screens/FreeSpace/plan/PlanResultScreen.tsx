import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { describeUninstallResult } from './planMessages';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { CleanupResult, type Headline } from '../../../components/storage/CleanupResult';
import { describeMoveFailure } from '../../../components/storage/failureMessages';
import { FailureSummary } from '../../../components/storage/FailureSummary';
import { TrashFailureDialog } from '../../../components/storage/TrashFailureDialog';
import type { DeletionResult } from '../../../domain/operations/deleteEntries';
import {
  countPermanentDeletions,
  createEmptyResult,
  mergeDeletionResults,
} from '../../../domain/operations/deletionResults';
import { listStepFiles, type PlanStep } from '../../../domain/plan/planSteps';
import { hasTrashFailure } from '../../../domain/trash/untrashedEntries';
import { describeDeletion } from '../../../i18n/describeDeletion';
import { describeTransfer } from '../../../i18n/describeTransfer';
import { joinSentences } from '../../../i18n/formatText';
import { type PlanResult, removeSuggestedFiles } from '../../../store/runPlan';
import { formatBytes } from '../../../utils/formatNumber';

/** The paths that leave the plan after a run. What a cancel left untouched stays, except in Trash. */
export function listProcessedPaths(steps: PlanStep[], { removal, move }: PlanResult): Set<string> {
  const paths = new Set(removal?.deletedPaths);
  removal?.failures.forEach(({ path }) => paths.add(path));
  move?.moves.forEach(({ sourcePath }) => paths.add(sourcePath));
  move?.failures.forEach(({ path }) => paths.add(path));
  steps.find(({ kind }) => kind === 'ownTrash')?.files.forEach(({ path }) => paths.add(path));
  return paths;
}

function getOutcome(result: PlanResult, deletion: DeletionResult): Omit<Headline, 'description'> {
  const freedBytes = deletion.freedBytes + (result.move?.freedBytes ?? 0);
  const size = formatBytes(freedBytes);
  if (freedBytes > 0 || countPermanentDeletions(deletion) > 0) {
    return { icon: 'check-bold', accent: 'green', title: t`${size} freed` };
  }
  if (result.uninstall?.uninstalled.length) {
    return { icon: 'check-bold', accent: 'green', title: t`Apps uninstalled` };
  }
  return deletion.trashedItems.length > 0
    ? { icon: 'trash-can-outline', accent: 'blue', title: t`Moved to Trash` }
    : { icon: 'alert-outline', accent: 'orange', title: t`Nothing was changed` };
}

interface Props {
  steps: PlanStep[];
  result: PlanResult;
  onDone: () => void;
}

export function PlanResultScreen({ steps, result, onDone }: Props) {
  const { purge, move, uninstall, wasCancelled } = result;
  // Set once the user has decided about the files that the trash did not take.
  const [finalRemoval, setFinalRemoval] = useState<DeletionResult | null>(null);
  const removal = finalRemoval ?? result.removal;
  const deletion = mergeDeletionResults(
    purge ?? createEmptyResult(),
    removal ?? createEmptyResult(),
  );
  const reports = [
    (purge ?? removal) && { title: t`Cleanup`, description: describeDeletion(deletion) },
    move && { title: t`Card or drive`, description: describeTransfer('move', move) },
    uninstall && { title: t`Apps`, description: describeUninstallResult(uninstall) },
  ].filter((report) => report !== undefined);
  const description = joinSentences(
    wasCancelled && t`You cancelled.`,
    reports.length > 1 ? t`This is what was done.` : reports[0]?.description,
  );
  const moveFailures = (move?.failures ?? []).map(({ path, reason }) => ({
    path,
    message: describeMoveFailure(reason),
  }));

  return (
    <CleanupResult
      title={t`Free up space`}
      result={deletion}
      headline={{ ...getOutcome(result, deletion), description }}
      onDone={onDone}
    >
      {reports.length > 1 && (
        <Card>
          {reports.map((report) => (
            <ListRow key={report.title} {...report} />
          ))}
        </Card>
      )}
      {moveFailures.length > 0 && (
        <Card>
          <AppText role="heading" variant="heading">{t`Not moved`}</AppText>
          <FailureSummary failures={moveFailures} />
        </Card>
      )}
      {removal && !finalRemoval && hasTrashFailure(removal) && (
        <TrashFailureDialog
          entries={listStepFiles(steps)}
          result={removal}
          runDeletion={removeSuggestedFiles}
          onFinished={setFinalRemoval}
        />
      )}
    </CleanupResult>
  );
}
