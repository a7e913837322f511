import type { AppThunk } from './createAppStore';
import { runCleanup, runPurge } from './storageOperations';
import { runCardMove } from './transferOperations';
import { uninstallApp } from './uninstallApp';
import type { AppWithMedia } from '../domain/apps/appMedia';
import {
  type CleanupOptions,
  startMovePhase,
  startPhase,
} from '../domain/operations/cleanupProgress';
import type { DeletionOptions, DeletionResult } from '../domain/operations/deleteEntries';
import type { TransferResult } from '../domain/operations/transferEntries';
import { findNeededFiles } from '../domain/plan/neededFiles';
import { filterSteps, listStepFiles, type PlanStep } from '../domain/plan/planSteps';
import type { SuggestedFile } from '../domain/suggestions/suggestion';
import type { TrashItem } from '../domain/trash/trashLayout';
import type { StorageEntry, Volume } from '../ports/fileSystem';
import { createErrorHandler } from '../utils/errors';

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

interface PlanOptions extends CleanupOptions {
  /** Required if any step moves files. */
  card?: Volume;
}

/** Removes each of `files` only while its kept copy, if it has one, is intact. */
export function removeSuggestedFiles(
  files: readonly SuggestedFile[],
  options?: DeletionOptions,
): AppThunk<Promise<DeletionResult>> {
  const keptCopies = new Map<string, StorageEntry>();
  files.forEach(({ path, keptCopy }) => keptCopy && keptCopies.set(path, keptCopy));
  return runCleanup('freeSpace', files, { ...options, keptCopies });
}

/** Deletes first, which makes room for the directories of the trash. */
function runRemovalSteps(
  steps: readonly PlanStep[],
  options: CleanupOptions,
): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, _getState, { services }) => {
    const trashedFiles = listStepFiles(filterSteps(steps, 'trash'));
    const trashedFileSet = new Set(trashedFiles);
    const files = listStepFiles(filterSteps(steps, 'delete')).concat(trashedFiles);
    const phaseOptions = startPhase('removing', files.length, options);
    const refusals = await findNeededFiles(services, steps);
    const refusedPaths = new Set(refusals.map(({ path }) => path));
    const result = await dispatch(
      removeSuggestedFiles(
        files.filter(({ path }) => !refusedPaths.has(path)),
        { ...phaseOptions, shouldTrash: (file) => trashedFileSet.has(file) },
      ),
    );
    return { ...result, failures: refusals.concat(result.failures) };
  };
}

function uninstallApps(
  apps: readonly AppWithMedia[],
  options: CleanupOptions,
): AppThunk<Promise<UninstallResult>> {
  return async (dispatch) => {
    const { signal, onProgress } = startPhase('uninstalling', apps.length, options);
    const result: UninstallResult = { uninstalled: [], cancelled: [], failed: [] };
    for (const [appIndex, app] of apps.entries()) {
      const outcome = signal?.aborted
        ? 'cancelled'
        : await dispatch(uninstallApp(app.packageName)).catch(
            createErrorHandler('uninstallApp', 'failed'),
          );
      result[outcome].push(app);
      onProgress({ processedCount: appIndex + 1, freedBytes: 0 });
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
    const { card, signal } = options;
    const otherSteps = steps.filter(({ kind }) => kind !== 'ownTrash');
    const trashItems = listStepFiles(
      steps.filter(({ kind }) => kind === 'ownTrash'),
    ) as TrashItem[];
    const movedFiles = listStepFiles(filterSteps(otherSteps, 'move'));
    const apps = steps.flatMap((step) => step.apps ?? []);
    const result: Omit<PlanResult, 'wasCancelled'> = {};

    if (trashItems.length > 0) {
      result.purge = await dispatch(
        runPurge(trashItems, startPhase('purging', trashItems.length, options)),
      );
    }
    if (filterSteps(otherSteps, 'delete', 'trash').length > 0) {
      result.removal = await dispatch(runRemovalSteps(otherSteps, options));
    }
    if (card && movedFiles.length > 0) {
      result.move = await dispatch(
        runCardMove('freeSpace', movedFiles, { card, ...startMovePhase(options) }),
      );
    }
    if (apps.length > 0) {
      result.uninstall = await dispatch(uninstallApps(apps, options));
    }
    return { ...result, wasCancelled: signal?.aborted ?? false };
  };
}
