import type { DeletionProgress } from './deleteEntries';
import type { TransferProgress } from './transferProgress';

/** `removing` deletes some entries and trashes others. */
type CountedPhase = 'deleting' | 'trashing' | 'removing' | 'purging' | 'uninstalling';

export type CleanupProgress =
  | ({ phase: CountedPhase; totalCount: number } & DeletionProgress)
  | { phase: 'moving'; transfer: TransferProgress | null };

/** The options of a cleanup that has one or more phases. */
export interface CleanupOptions {
  signal?: AbortSignal;
  onProgress?: (progress: CleanupProgress) => void;
}

/** Reports that `phase` has started, and returns the options for its operation. */
export function startPhase(
  phase: CountedPhase,
  totalCount: number,
  { signal, onProgress }: CleanupOptions,
) {
  const reportProgress = (progress: DeletionProgress) =>
    onProgress?.({ phase, totalCount, ...progress });
  reportProgress({ processedCount: 0, freedBytes: 0 });
  return { signal, onProgress: reportProgress };
}

/** Reports that the phase `moving` has started, and returns the options for its transfer. */
export function startMovePhase({ signal, onProgress }: CleanupOptions) {
  const reportProgress = (transfer: TransferProgress | null) =>
    onProgress?.({ phase: 'moving', transfer });
  reportProgress(null);
  return { signal, onProgress: reportProgress };
}
