import { t } from '@lingui/core/macro';
import { useMemo, useState } from 'react';

import { type Candidate, createReplaceSelection, setLossAccepted } from './replaceSelection';
import type { CompressionJob } from '../../domain/compressionQueue/job';
import type { Loss } from '../../domain/media/losses';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { toggleEntry } from '../../domain/storage/selection';
import { useAppDispatch } from '../../store/hooks';
import { showMessage } from '../../store/messageSlice';

type Outcome = Pick<DeletionResult, 'freedBytes' | 'trashedItems' | 'failures'>;

const NO_OUTCOME: Outcome = { freedBytes: 0, trashedItems: [], failures: [] };

/** Holds the choice between Keep and Replace, and the outcome of this screen's replacements. */
export function useReplacement(jobs: CompressionJob[], isReplaceDefault: boolean) {
  const dispatch = useAppDispatch();
  const [isReplaceChosen, setIsReplaceChosen] = useState(isReplaceDefault);
  const [state, setState] = useState(() => createReplaceSelection(jobs));
  const [outcome, setOutcome] = useState(NO_OUTCOME);
  if (state.jobs !== jobs) {
    setState(createReplaceSelection(jobs, state));
  }
  const failuresByPath = useMemo(
    () => new Map(outcome.failures.map(({ path, reason }) => [path, reason])),
    [outcome.failures],
  );

  function recordResult(result: DeletionResult): void {
    setOutcome({
      freedBytes: outcome.freedBytes + result.freedBytes,
      trashedItems: outcome.trashedItems.concat(result.trashedItems),
      failures: result.failures,
    });
    setIsReplaceChosen(false);
    if (result.cancelledCount > 0 && result.deletedPaths.length === 0) {
      dispatch(showMessage(t`Nothing was replaced. You have both the originals and the copies.`));
    }
  }

  return {
    ...state,
    ...outcome,
    failuresByPath,
    isReplacing: isReplaceChosen && state.candidatesByJobId.size > 0,
    setIsReplaceChosen,
    toggleCandidate: (candidate: Candidate) =>
      setState({ ...state, selection: toggleEntry(state.selection, candidate) }),
    setLossAccepted: (loss: Loss, isAccepted: boolean) =>
      setState(setLossAccepted(state, loss, isAccepted)),
    recordResult,
    recordUndo: () => setOutcome({ ...outcome, trashedItems: [] }),
  };
}

export type Replacement = ReturnType<typeof useReplacement>;
