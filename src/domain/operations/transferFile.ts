import { copyModifiedTime } from './copyModifiedTime';
import type { OperationContext } from './operationContext';
import { createPartialPath, deletePartialFiles, getStagingPath } from './partialFiles';
import { findSourceFault, TransferError } from './transferFailures';
import type { FileSystemPort, StorageEntry, Volume } from '../../ports/fileSystem';
import { AbortError, getErrorCode, reportError } from '../../utils/errors';
import { listPathChain } from '../../utils/paths';
import type { StorageChange } from '../storage/storageChange';
import { findVolume } from '../storage/volumes';

/** A cancellation takes effect between two ranges. The slowest cards write one in about 2 s. */
export const TRANSFER_RANGE_BYTES = 8_388_608;
const COMPARISON_CONCURRENCY = 2;
const FAT_MAX_FILE_BYTES = 2 ** 32 - 1;
/** Writing takes about this fraction of a file's time, and comparing takes the rest. */
const WRITE_FRACTION = 0.8;

export type TransferMode = 'move' | 'copy';

interface RangeOptions {
  signal?: AbortSignal;
  /** Called with the finished fraction of the file, from 0 to 1. */
  onFraction?: (fraction: number) => void;
}

export interface FileTransferOptions extends RangeOptions {
  mode: TransferMode;
}

export function getVolume({ volumes }: OperationContext, path: string): Volume {
  const volume = findVolume(volumes, path);
  if (!volume) {
    throw new TransferError('volumeRemoved');
  }
  return volume;
}

export function createTransferChange(
  context: OperationContext,
  sourcePath: string,
  target: StorageEntry,
): StorageChange {
  const isFromPhone = getVolume(context, sourcePath).kind === 'internal';
  return { type: 'transferred', sourcePath, target, isFromPhone };
}

/** Yields `[offsetBytes, lengthBytes]` pairs. An empty file has one empty range. */
function* iterateRanges(sizeBytes: number, { signal, onFraction }: RangeOptions) {
  const rangeCount = Math.max(1, Math.ceil(sizeBytes / TRANSFER_RANGE_BYTES));
  for (let rangeIndex = 0; rangeIndex < rangeCount; rangeIndex += 1) {
    if (signal?.aborted) {
      throw new AbortError();
    }
    const offsetBytes = rangeIndex * TRANSFER_RANGE_BYTES;
    yield [offsetBytes, Math.min(TRANSFER_RANGE_BYTES, sizeBytes - offsetBytes)] as const;
    onFraction?.((rangeIndex + 1) / rangeCount);
  }
}

/** Compares the first `source.sizeBytes` bytes. It hashes both files at once, range by range. */
export async function hasSameContent(
  fileSystem: FileSystemPort,
  source: StorageEntry,
  copyPath: string,
  options: RangeOptions,
): Promise<boolean> {
  const ranges = iterateRanges(source.sizeBytes, options);

  /** The workers share `ranges`, so one that returns or throws also ends the others. */
  async function runWorker(): Promise<boolean> {
    for (const range of ranges) {
      const [sourceHash, copyHash] = await Promise.all([
        fileSystem.hashFileRange(source.path, ...range),
        fileSystem.hashFileRange(copyPath, ...range),
      ]);
      if (sourceHash !== copyHash) {
        return false;
      }
    }
    return true;
  }

  const results = await Promise.all(Array.from({ length: COMPARISON_CONCURRENCY }, runWorker));
  return !results.includes(false);
}

/** Rejects, before a byte is written, if `volume` cannot take a file of `sizeBytes`. */
async function prepareVolume(
  fileSystem: FileSystemPort,
  volume: Volume,
  sizeBytes: number,
): Promise<void> {
  if (volume.isFat && sizeBytes > FAT_MAX_FILE_BYTES) {
    throw new TransferError('fileTooLarge');
  }
  if (sizeBytes > (await fileSystem.getDiskSpace(volume)).freeBytes) {
    throw new TransferError('volumeFull');
  }
  await fileSystem.createDirectory(getStagingPath(volume)).catch((error) => {
    // Some vendors mount a USB drive as writable and then deny apps every write.
    throw getErrorCode(error) === 'EACCES' ? new TransferError('readOnly') : error;
  });
}

/** Writes a partial file, compares it, sets its time and renames it. A failure deletes it. */
async function createVerifiedCopy(
  context: OperationContext,
  source: StorageEntry,
  targetPath: string,
  { signal, onFraction }: RangeOptions,
): Promise<StorageEntry> {
  const { fileSystem } = context;
  const volume = getVolume(context, targetPath);
  const partialPath = createPartialPath(volume);
  const reportWriting = (fraction: number) => onFraction?.(fraction * WRITE_FRACTION);
  const reportComparing = (fraction: number) =>
    onFraction?.(WRITE_FRACTION + fraction * (1 - WRITE_FRACTION));

  await prepareVolume(fileSystem, volume, source.sizeBytes);
  try {
    for (const range of iterateRanges(source.sizeBytes, { signal, onFraction: reportWriting })) {
      await fileSystem.copyFileRange(source.path, partialPath, ...range);
    }
    const isIntact = await hasSameContent(fileSystem, source, partialPath, {
      signal,
      onFraction: reportComparing,
    });
    await copyModifiedTime(fileSystem, source, partialPath);
    const info = await fileSystem.getEntryInfo(partialPath);
    if (!isIntact || info?.sizeBytes !== source.sizeBytes) {
      throw new TransferError('corrupted');
    }
    await fileSystem.moveEntry(partialPath, targetPath);
    return { ...info, path: targetPath };
  } catch (error) {
    await deletePartialFiles(context, volume);
    throw error;
  }
}

/**
 * Ends a transfer whose `target` is a verified copy. It flushes `target` with its ancestors,
 * because a card that is pulled out could otherwise lose the rename after the source is deleted.
 */
export async function commitTransfer(
  context: OperationContext,
  source: StorageEntry,
  target: StorageEntry,
  mode: TransferMode,
): Promise<void> {
  const { fileSystem, recordChange } = context;
  const paths = listPathChain(getVolume(context, target.path).rootPath, target.path);
  await Promise.all(paths.map((path) => fileSystem.flushEntry(path)));
  await assertUnchanged(fileSystem, source);
  if (mode === 'copy') {
    recordChange({ type: 'added', entry: target });
    return;
  }
  await fileSystem.deleteEntry(source.path).catch((error) => {
    reportError('deleteEntry', error);
    throw new TransferError('sourceKept');
  });
  recordChange(createTransferChange(context, source.path, target));
}

async function assertUnchanged(fileSystem: FileSystemPort, source: StorageEntry): Promise<void> {
  const fault = await findSourceFault(fileSystem, source);
  if (fault) {
    throw new TransferError(fault);
  }
}

/**
 * Copies or moves one file to exactly `targetPath`, whose directory must exist, and records the
 * change. It never replaces an entry, and a whole copy exists after any rejection. The caller ends
 * with `deletePartialFiles`, and must hold the media location permission for a photo or video.
 */
export async function transferFile(
  context: OperationContext,
  source: StorageEntry,
  targetPath: string,
  options: FileTransferOptions,
): Promise<StorageEntry> {
  await assertUnchanged(context.fileSystem, source);
  const target = await createVerifiedCopy(context, source, targetPath, options);
  try {
    await commitTransfer(context, source, target, options.mode);
    return target;
  } catch (error) {
    // The copy of an edited source is outdated. After any other failure it may be the only one.
    if (getErrorCode(error) === 'changed') {
      await context.fileSystem.deleteEntry(target.path);
    } else {
      context.recordChange({ type: 'added', entry: target });
    }
    throw error;
  }
}
