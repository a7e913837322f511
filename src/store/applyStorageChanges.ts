import { nanoid } from '@reduxjs/toolkit';

import {
  addRestoredTotals,
  type Cleanup,
  type CleanupTool,
  extendCleanupLog,
} from './cleanupLogSlice';
import type { AppThunk } from './createAppStore';
import { updateExcludedPaths } from './settingsSlice';
import { refreshDiskSpace } from './storageStatusSlice';
import { invalidateTrash } from './trashSlice';
import { moveJobFiles } from '../domain/compressionQueue/queueCommands';
import type { Database } from '../domain/database/database';
import { moveCachedFiles, removeCachedFiles } from '../domain/database/fileCache';
import {
  amendJournal,
  appendToJournal,
  pruneJournal,
  readRestoredTotals,
  toJournalEntries,
} from '../domain/journal/journal';
import { moveKeptCopies, removeKeptCopies } from '../domain/keptCopies/keptCopyTable';
import type { OperationContext } from '../domain/operations/operationContext';
import { scanChangedMedia } from '../domain/storage/scanChangedMedia';
import { getTrashedBytes, type StorageChange } from '../domain/storage/storageChange';
import { findVolume } from '../domain/storage/volumes';
import { removeDecisions } from '../domain/swipeReview/decisionTable';
import { createBatcher } from '../utils/batcher';
import { createErrorHandler } from '../utils/errors';

export function createCleanup(tool: CleanupTool): Cleanup {
  return { id: nanoid(), at: new Date().toISOString(), tool };
}

/** Makes the kept copies, caches and swipe decisions, which are keyed by path, follow `changes`. */
async function updateFileRows(database: Database, changes: StorageChange[]): Promise<void> {
  // Removals come first, because a later change of the batch can move a file to a removed path.
  const removedPaths = changes
    .filter(
      (change) =>
        change.type === 'deleted' || change.type === 'replaced' || change.type === 'purged',
    )
    .map((change) => change.entry.path);
  if (removedPaths.length > 0) {
    removeKeptCopies(database, removedPaths).catch(createErrorHandler('removeKeptCopies'));
    removeCachedFiles(database, removedPaths).catch(createErrorHandler('removeCachedFiles'));
  }
  // A row also follows its file into the trash, where no query finds it, and back.
  const moves = changes.filter((change) => 'sourcePath' in change);
  if (moves.length > 0) {
    // If this fails, a moved copy is still recognized by its size and modification time.
    await moveKeptCopies(database, moves).catch(createErrorHandler('moveKeptCopies'));
    moveCachedFiles(database, moves).catch(createErrorHandler('moveCachedFiles'));
  }
  // A file that the user has moved, or restores from the trash, is no longer marked as discarded.
  // Neither is an identical file at the target of a move, which is now the only copy.
  const movedPaths = moves.flatMap((move) => [move.sourcePath, move.target.path]);
  removeDecisions(database, removedPaths.concat(movedPaths)).catch(
    createErrorHandler('removeSwipeDecisions'),
  );
}

/** Updates the cleanup log and the journal. The database runs the calls in this order. */
function updateHistory(changes: StorageChange[], cleanup?: Cleanup): AppThunk<void> {
  return (dispatch, getState, { database }) => {
    const journalEntries = toJournalEntries(changes);
    if (cleanup && journalEntries.length > 0) {
      const cards = getState().storageStatus.volumes.filter(({ kind }) => kind !== 'internal');
      const cardEntries = journalEntries.filter(({ path }) => findVolume(cards, path));
      dispatch(extendCleanupLog({ cleanup, journalEntries, cardEntries }));
      appendToJournal(database, cleanup.id, journalEntries).catch(
        createErrorHandler('writeJournal'),
      );
    }
    const restoredPaths = changes
      .filter((change) => change.type === 'restored')
      .map((change) => change.sourcePath);
    if (restoredPaths.length > 0) {
      readRestoredTotals(database, restoredPaths)
        .then((totals) => dispatch(addRestoredTotals(totals)))
        .catch(createErrorHandler('readJournal'));
    }
    amendJournal(database, changes).catch(createErrorHandler('amendJournal'));
  };
}

/** Updates what outlasts the process: exclusions, kept copies, caches, journal, log and MediaStore. */
function updateRecords(changes: StorageChange[], cleanup?: Cleanup): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, database, jobStore }) => {
    dispatch(updateExcludedPaths(changes));
    const moves = changes.filter(
      (change) => change.type === 'moved' || change.type === 'transferred',
    );
    if (moves.length > 0) {
      await moveJobFiles(jobStore, moves);
    }

    // Not awaited, so that neither a failing database nor MediaStore delays a deletion.
    dispatch(updateHistory(changes, cleanup));
    scanChangedMedia(services.fileSystem, changes).catch(createErrorHandler('scanMedia'));

    await updateFileRows(database, changes);
  };
}

/** Updates what the screens show: the index, the trash and the free space of each volume. */
function updateLiveState(changes: StorageChange[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { indexStores }) => {
    await Promise.all(indexStores.listStores().map((store) => store.applyChanges(changes)));
    if (changes.some((change) => getTrashedBytes(change) !== null)) {
      dispatch(invalidateTrash());
    }
    await dispatch(refreshDiskSpace());
  };
}

/** Makes everything that the app knows about storage follow `changes`. It never rejects. */
export function applyStorageChanges(changes: StorageChange[]): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(updateRecords(changes));
    await dispatch(updateLiveState(changes));
  };
}

/**
 * Runs `operation` and applies its changes as `applyStorageChanges` does. The records follow while
 * it runs, so they stay true if the process dies; the screens follow once, at its end. With
 * `cleanup`, the changes also enter the journal and the cleanup log.
 */
export function runOperation<Result>(
  operation: (context: OperationContext) => Promise<Result>,
  cleanup?: Cleanup,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services, database }) => {
    const changes: StorageChange[] = [];
    const batcher = createBatcher<StorageChange>((batch) =>
      dispatch(updateRecords(batch, cleanup)),
    );
    try {
      return await operation({
        fileSystem: services.fileSystem,
        volumes: getState().storageStatus.volumes,
        recordChange(change) {
          changes.push(change);
          batcher.addItem(change);
        },
      });
    } finally {
      await batcher.flushItems();
      if (cleanup) {
        pruneJournal(database).catch(createErrorHandler('pruneJournal'));
      }
      await dispatch(updateLiveState(changes));
    }
  };
}
