import { validateName } from './entryNames';
import type { OperationContext } from './operationContext';
import { diagnoseFailure, type TransferFailureReason } from './transferFailures';
import type { StorageEntry } from '../../ports/fileSystem';
import { joinPath } from '../../utils/paths';
import { isTrashPath } from '../storage/volumes';

export type CreationFailureReason = TransferFailureReason | 'invalidName';

/** Resolves to the cause of a failure, or to null once the new directory exists. */
export async function createSubdirectory(
  context: OperationContext,
  parentPath: string,
  name: string,
): Promise<CreationFailureReason | null> {
  const { fileSystem, volumes, recordChange } = context;
  const path = joinPath(parentPath, name);
  const entry: StorageEntry = { path, type: 'directory', sizeBytes: 0, modifiedMs: Date.now() };
  if (validateName(name)) {
    return 'invalidName';
  }
  try {
    if (isTrashPath(volumes, path) || (await fileSystem.getEntryInfo(path))) {
      return 'nameInUse';
    }
    await fileSystem.createDirectory(path);
    recordChange({ type: 'added', entry });
    return null;
  } catch (error) {
    return diagnoseFailure(context, entry, path, error);
  }
}
