import { createCleanup, runOperation } from './applyStorageChanges';
import { type CleanupTool, extendCleanupLog } from './cleanupLogSlice';
import type { AppThunk } from './createAppStore';
import { createReplacementLookup } from '../domain/compressionQueue/replacementLookup';
import { saveKeptCopies } from '../domain/keptCopies/keptCopyTable';
import {
  deleteEntries,
  type DeletionFailure,
  type DeletionOptions,
  type DeletionResult,
} from '../domain/operations/deleteEntries';
import { moveEntries, type MoveOptions, type MoveResult } from '../domain/operations/moveEntries';
import type { OperationContext } from '../domain/operations/operationContext';
import { purgeItems, type PurgeOptions } from '../domain/operations/purgeItems';
import { renameEntry, type RenameResult } from '../domain/operations/renameEntry';
import type { RestoreOptions, RestoreResult } from '../domain/operations/restoreItems';
import { restoreAndUndoReplacements } from '../domain/operations/restoreOriginals';
import type { TrashItem } from '../domain/trash/trashLayout';
import type { StorageEntry } from '../ports/fileSystem';
import { reportError } from '../utils/errors';

/** Runs `operation` as one cleanup of `tool`, and logs its failures. */
export function runLoggedOperation<Result extends { failures: { path: string }[] }>(
  tool: CleanupTool,
  operation: (context: OperationContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch) => {
    const cleanup = createCleanup(tool);
    const result = await dispatch(runOperation(operation, cleanup));
    if (result.failures.length > 0) {
      dispatch(extendCleanupLog({ cleanup, failures: result.failures }));
    }
    return result;
  };
}

/** Deletes or trashes confirmed entries as one cleanup of `tool`. */
export function runCleanup(
  tool: CleanupTool,
  entries: readonly StorageEntry[],
  options: DeletionOptions = {},
  operation = deleteEntries,
): AppThunk<Promise<DeletionResult>> {
  return async (dispatch, getState, { database }) => {
    const { keptCopies } = options;
    let permittedEntries = entries;
    let refusals: DeletionFailure[] = [];
    try {
      // A suggestion could offer a kept copy that has no record, so the record comes first.
      if (keptCopies?.size) {
        await saveKeptCopies(database, [...new Set(keptCopies.values())]);
      }
    } catch (error) {
      reportError('saveKeptCopies', error);
      permittedEntries = entries.filter(({ path }) => !keptCopies?.has(path));
      refusals = entries
        .filter(({ path }) => keptCopies?.has(path))
        .map(({ path }) => ({ path, reason: 'unrecordedCopy' }));
    }

    const needsSystemConsent = getState().storageStatus.access !== 'all';
    return dispatch(
      runLoggedOperation(tool, async (context) => {
        const deletionOptions = { ...options, needsSystemConsent };
        const result = await operation(context, permittedEntries, deletionOptions);
        return { ...result, failures: refusals.concat(result.failures) };
      }),
    );
  };
}

export function runRestore(
  items: readonly TrashItem[],
  options?: RestoreOptions,
): AppThunk<Promise<RestoreResult>> {
  return (dispatch, _getState, { jobStore, replacementTasks }) => {
    const restore = runOperation((context) =>
      restoreAndUndoReplacements({ ...context, jobStore }, items, options),
    );
    return replacementTasks.runTask(() => dispatch(restore));
  };
}

/** Permanently deletes confirmed items of the trash, as one cleanup. */
export function runPurge(
  items: readonly TrashItem[],
  options?: PurgeOptions,
): AppThunk<Promise<DeletionResult>> {
  return (dispatch, _getState, { jobStore }) => {
    const findReplacement = createReplacementLookup(jobStore.getState().jobs);
    const getReplacementBytes = (item: TrashItem) => findReplacement(item)?.output.sizeBytes;
    return dispatch(
      runLoggedOperation('trash', (context) =>
        purgeItems(context, items, { ...options, getReplacementBytes }),
      ),
    );
  };
}

export function runMove(
  entries: readonly StorageEntry[],
  targetDirectoryPath: string,
  options: MoveOptions,
): AppThunk<Promise<MoveResult>> {
  return runOperation((context) => moveEntries(context, entries, targetDirectoryPath, options));
}

export function runRename(entry: StorageEntry, name: string): AppThunk<Promise<RenameResult>> {
  return runOperation((context) => renameEntry(context, entry, name));
}
