import type { AppThunk } from './createAppStore';
import { runCleanup, runPurge } from './storageOperations';
import { runCardMove } from './transferOperations';
import { uninstallApp } from './uninstallApp';
import type { AppWithMedia } from '../domain/apps/appMedia';
import type { DeletionProgress, DeletionResult } from '../domain/operations/deleteEntries';
import type { TransferResult } from '../domain/operations/transferEntries';
import type { TransferProgress } from '../domain/operations/transferProgress';
import { filterSteps, listStepFiles, type PlanStep } from '../domain/plan/planSteps';
import type { SuggestedFile } from '../domain/suggestions/suggestion';
import type { TrashItem } from '../domain/trash/trashLayout';
import type { StorageEntry, Volume } from '../ports/fileSystem';
import { createErrorHandler } from '../utils/errors';

export type PlanProgress =
  | ({ phase: 'purging' | 'removing' | 'uninstalling'; totalCount: number } & DeletionProgress)
  | { phase: 'moving'; transfer: TransferProgress | null };

/** `cancelled` holds the apps that the user declined in Android's dialog, or did not get to. */
export type UninstallResult = Record<'uninstalled' | 'cancelled' | 'failed', AppWithMedia[]>;

/** Has a field for each phase that had any items. */
export interface PlanResult {
  purge?: DeletionResult;
  removal?: DeletionResult;
  move?: TransferResult;
  uninstall?: UninstallResult;
  wasCancelled: boolean;
}

interface PlanOptions {
  /** Required if any step moves files. */
  card?: Volume;
  signal?: AbortSignal;
  onProgress?: (progress: PlanProgress) => void;
}

/** Reports that `phase` has started, and returns the callback for its further progress. */
function startPhase(
  phase: 'purging' | 'removing' | 'uninstalling',
  totalCount: number,
  { onProgress }: PlanOptions,
) {
  const reportProgress = (progress: DeletionProgress) =>
    onProgress?.({ phase, totalCount, ...progress });
  reportProgress({ processedCount: 0, freedBytes: 0 });
  return reportProgress;
}

/** Deletes `deletedFiles` first, which makes room for the directories of the trash. */
export function removeSuggestedFiles(
  deletedFiles: readonly SuggestedFile[],
  trashedFiles: readonly SuggestedFile[],
  options: PlanOptions,
): AppThunk<Promise<DeletionResult>> {
  return (dispatch) => {
    const files = deletedFiles.concat(trashedFiles);
    const trashedFileSet = new Set(trashedFiles);
    const keptCopies = new Map<string, StorageEntry>();
    files.forEach(({ path, keptCopy }) => keptCopy && keptCopies.set(path, keptCopy));
    return dispatch(
      runCleanup('freeSpace', files, {
        keptCopies,
        shouldTrash: (file) => trashedFileSet.has(file),
        signal: options.signal,
        onProgress: startPhase('removing', files.length, options),
      }),
    );
  };
}

function uninstallApps(
  apps: readonly AppWithMedia[],
  options: PlanOptions,
): AppThunk<Promise<UninstallResult>> {
  return async (dispatch) => {
    const reportProgress = startPhase('uninstalling', apps.length, options);
    const result: UninstallResult = { uninstalled: [], cancelled: [], failed: [] };
    for (const [appIndex, app] of apps.entries()) {
      const outcome = options.signal?.aborted
        ? 'cancelled'
        : await dispatch(uninstallApp(app.packageName)).catch(
            createErrorHandler('uninstallApp', 'failed'),
          );
      result[outcome].push(app);
      reportProgress({ processedCount: appIndex + 1, freedBytes: 0 });
    }
    return result;
  };
}

/**
 * Runs confirmed steps. Removals precede moves and uninstalls, because a duplicate is deleted only
 * while its kept copy is in place. After a cancel, each later phase counts its items as cancelled.
 */
export function runPlan(
  steps: readonly PlanStep[],
  options: PlanOptions = {},
): AppThunk<Promise<PlanResult>> {
  return async (dispatch) => {
    const { card, signal, onProgress } = options;
    const otherSteps = steps.filter(({ kind }) => kind !== 'ownTrash');
    const trashItems = listStepFiles(
      steps.filter(({ kind }) => kind === 'ownTrash'),
    ) as TrashItem[];
    const deletedFiles = listStepFiles(filterSteps(otherSteps, 'delete'));
    const trashedFiles = listStepFiles(filterSteps(otherSteps, 'trash'));
    const movedFiles = listStepFiles(filterSteps(otherSteps, 'move'));
    const apps = steps.flatMap((step) => step.apps ?? []);
    const result: Omit<PlanResult, 'wasCancelled'> = {};

    if (trashItems.length > 0) {
      result.purge = await dispatch(
        runPurge(trashItems, {
          signal,
          onProgress: startPhase('purging', trashItems.length, options),
        }),
      );
    }
    if (deletedFiles.length + trashedFiles.length > 0) {
      result.removal = await dispatch(removeSuggestedFiles(deletedFiles, trashedFiles, options));
    }
    if (card && movedFiles.length > 0) {
      const reportProgress = (transfer: TransferProgress | null) =>
        onProgress?.({ phase: 'moving', transfer });
      reportProgress(null);
      result.move = await dispatch(
        runCardMove('freeSpace', movedFiles, { card, signal, onProgress: reportProgress }),
      );
    }
    if (apps.length > 0) {
      result.uninstall = await dispatch(uninstallApps(apps, options));
    }
    return { ...result, wasCancelled: signal?.aborted ?? false };
  };
}
