import { runOperation } from './applyStorageChanges';
import type { CleanupTool } from './cleanupLogSlice';
import type { AppThunk } from './createAppStore';
import { runLoggedOperation } from './storageOperations';
import {
  createSubdirectory,
  type CreationFailureReason,
} from '../domain/operations/createSubdirectory';
import { type CardMoveOptions, moveToCard } from '../domain/operations/moveToCard';
import type { OperationContext } from '../domain/operations/operationContext';
import { deletePartialFiles, getStagingPath } from '../domain/operations/partialFiles';
import type { TransferResult } from '../domain/operations/transferEntries';
import {
  type DirectoryTransferOptions,
  transferToDirectory,
} from '../domain/operations/transferToDirectory';
import type { StorageEntry, Volume } from '../ports/fileSystem';
import { createErrorHandler } from '../utils/errors';
import { isDescendantPath } from '../utils/paths';

/** Moves confirmed entries of internal storage to a card, as one cleanup of `tool`. */
export function runCardMove(
  tool: CleanupTool,
  entries: readonly StorageEntry[],
  options: Omit<CardMoveOptions, 'requestLocationAccess'>,
): AppThunk<Promise<TransferResult>> {
  return (dispatch, _getState, { services }) => {
    const { requestLocationAccess } = services.mediaLibrary;
    return dispatch(
      runLoggedOperation(tool, (context) =>
        moveToCard(context, entries, { ...options, requestLocationAccess }),
      ),
    );
  };
}

/** A move off internal storage is logged as a cleanup of Files. */
export function runTransfer(
  entries: readonly StorageEntry[],
  directoryPath: string,
  options: Omit<DirectoryTransferOptions, 'requestLocationAccess'>,
): AppThunk<Promise<TransferResult>> {
  return (dispatch, _getState, { services }) => {
    const { requestLocationAccess } = services.mediaLibrary;
    const { rootPath } = services.fileSystem.internalVolume;
    const operation = (context: OperationContext) =>
      transferToDirectory(context, entries, directoryPath, { ...options, requestLocationAccess });
    const isCleanup = options.mode === 'move' && isDescendantPath(rootPath, entries[0].path);
    return dispatch(isCleanup ? runLoggedOperation('files', operation) : runOperation(operation));
  };
}

export function runDirectoryCreation(
  parentPath: string,
  name: string,
): AppThunk<Promise<CreationFailureReason | null>> {
  return runOperation((context) => createSubdirectory(context, parentPath, name));
}

/** Deletes what a transfer left on `volume` when the process died or the volume was removed. */
export function runPartialFileCleanup(volume: Volume): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services: { fileSystem } }) => {
    if (
      await fileSystem
        .getEntryInfo(getStagingPath(volume))
        .catch(createErrorHandler('getEntryInfo'))
    ) {
      await dispatch(runOperation((context) => deletePartialFiles(context, volume)));
    }
  };
}
