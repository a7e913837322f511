import {
  type CompressionJob,
  type DoneJob,
  isReplaceable,
} from '../../domain/compressionQueue/job';
import type { Loss } from '../../domain/media/losses';
import {
  createSelection,
  isSelected,
  selectEntries,
  type Selection,
} from '../../domain/storage/selection';
import type { StorageEntry } from '../../ports/fileSystem';

/** An original that its job's copy can replace. */
export interface Candidate extends StorageEntry {
  job: DoneJob;
}

interface ReplaceSelection {
  jobs: readonly CompressionJob[];
  candidatesByJobId: ReadonlyMap<string, Candidate>;
  selection: Selection<Candidate>;
  acceptedLosses: readonly Loss[];
}

function hasOnlyLosses({ job }: Candidate, losses: readonly Loss[]): boolean {
  return job.losses.every((loss) => losses.includes(loss));
}

/** Selects the originals that lose nothing unaccepted, except where `previous` has a choice. */
export function createReplaceSelection(
  jobs: readonly CompressionJob[],
  previous?: ReplaceSelection,
): ReplaceSelection {
  const acceptedLosses = previous?.acceptedLosses ?? [];
  const candidates = jobs.filter(isReplaceable).map((job): Candidate => ({ ...job.source, job }));
  const selection = createSelection(candidates, (candidate) => {
    const previousCandidate = previous?.candidatesByJobId.get(candidate.job.id);
    return previous && previousCandidate
      ? isSelected(previous.selection, previousCandidate)
      : hasOnlyLosses(candidate, acceptedLosses);
  });
  const candidatesByJobId = new Map(candidates.map((candidate) => [candidate.job.id, candidate]));
  return { jobs, candidatesByJobId, selection, acceptedLosses };
}

/** Selects or deselects the originals that have `loss`, and leaves the others as they are. */
export function setLossAccepted(
  state: ReplaceSelection,
  loss: Loss,
  isAccepted: boolean,
): ReplaceSelection {
  const otherLosses = state.acceptedLosses.filter((acceptedLoss) => acceptedLoss !== loss);
  const acceptedLosses = isAccepted ? [...otherLosses, loss] : otherLosses;
  const selection = selectEntries(state.selection, (candidate) =>
    candidate.job.losses.includes(loss)
      ? hasOnlyLosses(candidate, acceptedLosses)
      : isSelected(state.selection, candidate),
  );
  return { ...state, selection, acceptedLosses };
}
