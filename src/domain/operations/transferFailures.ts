import type { MoveFailureReason } from './moveEntries';
import type { OperationContext } from './operationContext';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { createErrorHandler, getErrorCode, reportError } from '../../utils/errors';
import { hasSameAttributes } from '../storage/storageIndex';
import { findVolume } from '../storage/volumes';

export type TransferFailureReason =
  | MoveFailureReason
  | 'volumeRemoved'
  | 'volumeFull'
  | 'fileTooLarge'
  | 'corrupted'
  | 'noLocationAccess'
  | 'changed'
  /** The copy is complete, but the source could not be deleted. */
  | 'sourceKept'
  | 'ioError';

const REASONS_BY_ERROR_CODE: Record<string, TransferFailureReason | undefined> = {
  EACCES: 'locked',
  EEXIST: 'nameInUse',
  EFBIG: 'fileTooLarge',
  ENOENT: 'missing',
  ENOSPC: 'volumeFull',
  EROFS: 'readOnly',
};

/** A failure that the transfer itself detects. */
export class TransferError extends Error {
  constructor(readonly code: TransferFailureReason) {
    super(`Transfer failed with ${code}`);
  }
}

/** True if the volume must not be given another file. */
export function isVolumeFault(reason: TransferFailureReason): boolean {
  return reason === 'volumeRemoved' || reason === 'readOnly' || reason === 'corrupted';
}

/** Resolves to null while the file `source` has its size and modification time. */
export async function findSourceFault(
  fileSystem: FileSystemPort,
  source: StorageEntry,
): Promise<'missing' | 'changed' | null> {
  const info = await fileSystem.getEntryInfo(source.path);
  if (!info) {
    return 'missing';
  }
  return info.type === 'file' && hasSameAttributes(info, source) ? null : 'changed';
}

/** A removed volume or an edited source can cause any `error`, so both are checked first. */
export async function diagnoseFailure(
  { fileSystem, volumes }: OperationContext,
  source: StorageEntry,
  targetPath: string,
  error: unknown,
): Promise<TransferFailureReason> {
  reportError('transferEntry', error);
  const removableVolumes = await fileSystem
    .listRemovableVolumes()
    .catch(createErrorHandler('listVolumes', volumes));
  const mountedVolumes = [fileSystem.internalVolume, ...removableVolumes];
  if (!findVolume(mountedVolumes, source.path) || !findVolume(mountedVolumes, targetPath)) {
    return 'volumeRemoved';
  }
  const sourceFault =
    source.type === 'file' &&
    (await findSourceFault(fileSystem, source).catch(createErrorHandler('getEntryInfo')));
  if (sourceFault) {
    return sourceFault;
  }
  return error instanceof TransferError
    ? error.code
    : (REASONS_BY_ERROR_CODE[getErrorCode(error) ?? ''] ?? 'ioError');
}
