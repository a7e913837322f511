import { createNumberedPath } from './entryNames';
import type { MoveResult } from './moveEntries';
import type { OperationContext } from './operationContext';
import { deletePartialFiles } from './partialFiles';
import { diagnoseFailure, isVolumeFault, type TransferFailureReason } from './transferFailures';
import {
  commitTransfer,
  createTransferChange,
  type FileTransferOptions,
  hasSameContent,
  transferFile,
  type TransferMode,
} from './transferFile';
import { createProgressTracker, type TransferProgress } from './transferProgress';
import type { StorageEntry } from '../../ports/fileSystem';
import { AbortError, createErrorHandler, getErrorCode, reportError } from '../../utils/errors';
import { getFileCategory, isVisualCategory } from '../../utils/fileCategories';
import { getBaseName, getParentPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { type EntryMove, getFreedBytes } from '../storage/storageChange';
import { findVolume, hasSameModifiedTime, isReservedPath } from '../storage/volumes';
import { isInTrash } from '../trash/trashLayout';

/** A voice recording in an MP4 container has the same location box as a video. */
const MP4_AUDIO_PATTERN = /\.(m4a|3ga)$/i;

export interface TransferItem {
  source: StorageEntry;
  targetPath: string;
}

export interface TransferOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TransferProgress) => void;
  /** Called once if any of the files can hold a location. See `MediaLibraryPort`. */
  requestLocationAccess: () => Promise<boolean>;
}

/** `moves` lists the moved or copied files, or the directories if the transfer has no file. */
export interface TransferResult extends Omit<MoveResult, 'failures'> {
  failures: { path: string; reason: TransferFailureReason }[];
  /** The bytes that left internal storage. */
  freedBytes?: number;
  /** The target volume did not keep the modification time of some file. */
  hasLostTimes?: boolean;
}

function canHoldLocation({ type, path }: StorageEntry): boolean {
  const name = getBaseName(path);
  return (
    type === 'file' && (isVisualCategory(getFileCategory(name)) || MP4_AUDIO_PATTERN.test(name))
  );
}

/** Returns why `item` must not be attempted, or null. */
function findRefusal(
  { volumes }: OperationContext,
  { source, targetPath }: TransferItem,
  mode: TransferMode,
): TransferFailureReason | null {
  const sourceVolume = findVolume(volumes, source.path);
  const targetVolume = findVolume(volumes, targetPath);
  if (!sourceVolume || !targetVolume) {
    return 'volumeRemoved';
  }
  if (targetVolume.isReadOnly || (mode === 'move' && sourceVolume.isReadOnly)) {
    return 'readOnly';
  }
  // Within one volume, a move could take the source itself for an existing copy.
  const isLocalMove = mode === 'move' && sourceVolume === targetVolume;
  return isLocalMove || isInTrash(targetVolume.rootPath, targetPath) ? 'reserved' : null;
}

/**
 * Transfers a file to `targetPath`, or to a numbered variant if another entry is there. An identical
 * file, as an interrupted move leaves one, is taken as the copy.
 */
async function mergeFile(
  context: OperationContext,
  { source, targetPath }: TransferItem,
  options: FileTransferOptions,
): Promise<StorageEntry> {
  const { fileSystem } = context;
  let path = targetPath;
  for (let sequenceNumber = 1; ; sequenceNumber += 1) {
    const info = await fileSystem.getEntryInfo(path);
    if (!info) {
      return transferFile(context, source, path, options);
    }
    const hasSameSize = info.type === 'file' && info.sizeBytes === source.sizeBytes;
    if (hasSameSize && (await hasSameContent(fileSystem, source, path, options))) {
      await commitTransfer(context, source, { ...info, path }, options.mode);
      return { ...source, path };
    }
    path = createNumberedPath(targetPath, 'file', sequenceNumber);
  }
}

/** Deletes each source directory that the move has emptied. */
async function deleteEmptySources(context: OperationContext, moves: EntryMove[]): Promise<void> {
  // A descendant has a longer path than its ancestor, so it is deleted first.
  const sortedMoves = moves
    .filter(({ sourcePath }) => !isReservedPath(context.volumes, sourcePath))
    .sort((left, right) => right.sourcePath.length - left.sourcePath.length);
  for (const { sourcePath, target } of sortedMoves) {
    try {
      await context.fileSystem.deleteEntry(sourcePath);
      context.recordChange(createTransferChange(context, sourcePath, target));
    } catch (error) {
      if (getErrorCode(error) !== 'ENOTEMPTY') {
        reportError('deleteEntry', error);
      }
    }
  }
}

/**
 * Copies `items`, or moves them to another volume, one file at a time. All targets are on one
 * volume, and each directory is already expanded into its entries. It never replaces an entry and
 * never rejects.
 */
export async function transferEntries(
  context: OperationContext,
  items: readonly TransferItem[],
  mode: TransferMode,
  { signal, onProgress, requestLocationAccess }: TransferOptions,
): Promise<TransferResult> {
  const files = items.map((item) => item.source).filter((source) => source.type === 'file');
  const hasLocationAccess =
    !files.some(canHoldLocation) ||
    (await requestLocationAccess().catch(createErrorHandler('requestLocationAccess', false)));
  const tracker = createProgressTracker(files, onProgress);
  const slicer = createTimeSlicer();
  const result: Required<TransferResult> = {
    moves: [],
    failures: [],
    freedBytes: 0,
    hasLostTimes: false,
    skippedCount: 0,
    cancelledCount: files.length,
  };
  const directoryMoves: EntryMove[] = [];
  let volumeFault: TransferFailureReason | null = null;

  async function transferItem(item: TransferItem): Promise<void> {
    const { source, targetPath } = item;
    if (source.type === 'directory') {
      await context.fileSystem.createDirectory(targetPath);
      const target = { ...source, path: targetPath };
      context.recordChange({ type: 'added', entry: target });
      directoryMoves.push({ sourcePath: source.path, target });
      return;
    }
    await context.fileSystem.createDirectory(getParentPath(targetPath));
    const onFraction = (fraction: number) => tracker.updateFile(fraction * source.sizeBytes);
    const target = await mergeFile(context, item, { mode, signal, onFraction });
    result.moves.push({ sourcePath: source.path, target });
    if (mode === 'move') {
      result.freedBytes += getFreedBytes(createTransferChange(context, source.path, target));
    }
    result.hasLostTimes ||= !hasSameModifiedTime(source, target);
  }

  async function attemptItem(
    item: TransferItem,
  ): Promise<TransferFailureReason | 'done' | 'cancelled'> {
    const refusal = volumeFault ?? findRefusal(context, item, mode);
    if (refusal) {
      return refusal;
    }
    // Android would serve the file with its location zeroed, and both hashes would agree.
    if (!hasLocationAccess && canHoldLocation(item.source)) {
      return 'noLocationAccess';
    }
    try {
      await transferItem(item);
      return 'done';
    } catch (error) {
      return error instanceof AbortError
        ? 'cancelled'
        : diagnoseFailure(context, item.source, item.targetPath, error);
    }
  }

  for (const item of items) {
    const outcome = signal?.aborted ? 'cancelled' : await attemptItem(item);
    if (outcome === 'cancelled') {
      break;
    }
    if (outcome !== 'done') {
      result.failures.push({ path: item.source.path, reason: outcome });
      volumeFault = isVolumeFault(outcome) ? outcome : null;
      // A refusal makes no native call, so it does not end the current task.
      await slicer.yieldIfExpired();
    }
    if (item.source.type === 'file') {
      result.cancelledCount -= 1;
      tracker.finishFile(item.source, outcome === 'done');
    }
  }

  if (mode === 'move') {
    await deleteEmptySources(context, directoryMoves);
  }
  const targetVolume = items.length > 0 && findVolume(context.volumes, items[0].targetPath);
  if (targetVolume) {
    await deletePartialFiles(context, targetVolume);
  }
  return files.length > 0 ? result : { ...result, moves: directoryMoves };
}
