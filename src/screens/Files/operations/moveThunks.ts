import { moveEntries, type MoveOptions, type MoveResult } from './moveEntries';
import { renameEntry, type RenameResult } from './renameEntry';
import { scanMovedMedia } from './scanMovedMedia';
import { moveKeptCopies } from '../../../domain/keptCopies/keptCopyTable';
import { applyMoves, type EntryMove } from '../../../domain/storage/indexUpdates';
import type { StorageEntry } from '../../../ports/fileSystem';
import type { AppThunk } from '../../../store/createAppStore';
import { moveExcludedPaths } from '../../../store/settingsSlice';
import { refreshDiskSpace } from '../../../store/storageStatusSlice';
import { reportError } from '../../../utils/errors';

/** Updates the excluded paths, the kept copies, the index, MediaStore and the free space. */
function recordMoves(moves: EntryMove[], wasScanning: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, database, indexStore }) => {
    dispatch(moveExcludedPaths(moves));
    // If this fails, a moved copy is still recognized by its size and modification time.
    await moveKeptCopies(database, moves).catch((error) => reportError('moveKeptCopies', error));
    if (wasScanning) {
      // A walk that overlapped the moves can have seen an entry at both paths or at neither.
      indexStore.buildIndex().catch(() => undefined);
    } else {
      indexStore.updateIndex((index) => applyMoves(index, moves));
    }
    // The scan is slow and cannot change the result, so it finishes in the background.
    scanMovedMedia(services.fileSystem, moves).catch(() => undefined);
    await dispatch(refreshDiskSpace());
  };
}

export function runMove(
  entries: readonly StorageEntry[],
  targetDirectoryPath: string,
  options: MoveOptions,
): AppThunk<Promise<MoveResult>> {
  return async (dispatch, _getState, { services, indexStore }) => {
    const wasScanning = indexStore.getState().status === 'scanning';
    const result = await moveEntries(services.fileSystem, entries, targetDirectoryPath, options);
    if (result.moves.length > 0) {
      await dispatch(recordMoves(result.moves, wasScanning));
    }
    return result;
  };
}

export function runRename(entry: StorageEntry, name: string): AppThunk<Promise<RenameResult>> {
  return async (dispatch, _getState, { services, indexStore }) => {
    const wasScanning = indexStore.getState().status === 'scanning';
    const result = await renameEntry(services.fileSystem, entry, name);
    if (result.path !== entry.path) {
      const move = { sourcePath: entry.path, target: { ...entry, path: result.path } };
      await dispatch(recordMoves([move], wasScanning));
    }
    return result;
  };
}
