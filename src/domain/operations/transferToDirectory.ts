import { createNumberedName } from './entryNames';
import { type ConflictPolicy, isMoveIntoItself } from './moveEntries';
import type { OperationContext } from './operationContext';
import {
  transferEntries,
  type TransferItem,
  type TransferOptions,
  type TransferResult,
} from './transferEntries';
import { diagnoseFailure, TransferError } from './transferFailures';
import type { TransferMode } from './transferFile';
import type { StorageEntry } from '../../ports/fileSystem';
import { getBaseName, getParentPath, joinPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { listDescendants } from '../storage/entryTree';

/** `merge` combines directories of one name, and numbers only the files whose content differs. */
export type TransferConflictPolicy = ConflictPolicy | 'merge';

export interface DirectoryTransferOptions extends TransferOptions {
  mode: TransferMode;
  conflictPolicy: TransferConflictPolicy;
}

/** Copies `entries` with their content into a directory, or moves them into one on another volume. */
export async function transferToDirectory(
  context: OperationContext,
  entries: readonly StorageEntry[],
  directoryPath: string,
  { mode, conflictPolicy, ...options }: DirectoryTransferOptions,
): Promise<TransferResult> {
  const { fileSystem } = context;
  const slicer = createTimeSlicer();
  const items: TransferItem[] = [];
  const failures: TransferResult['failures'] = [];
  const assignedNames = new Set<string>();
  const lastNumberByName = new Map<string, number>();
  let skippedCount = 0;

  async function isNameInUse(name: string): Promise<boolean> {
    return (
      assignedNames.has(name.toLowerCase()) ||
      (await fileSystem.getEntryInfo(joinPath(directoryPath, name))) !== null
    );
  }

  /** Resolves to null if `entry` is skipped. A copy beside its source always gets a number. */
  async function assignName({ path, type }: StorageEntry): Promise<string | null> {
    const policy = getParentPath(path) === directoryPath ? 'keepBoth' : conflictPolicy;
    const sourceName = getBaseName(path);
    let name = sourceName;
    while (policy !== 'merge' && (await isNameInUse(name))) {
      if (policy === 'skip') {
        return null;
      }
      const sequenceNumber = (lastNumberByName.get(sourceName) ?? 0) + 1;
      lastNumberByName.set(sourceName, sequenceNumber);
      name = createNumberedName(sourceName, type, sequenceNumber);
    }
    assignedNames.add(name.toLowerCase());
    return name;
  }

  /** Reads `entry` and its descendants from storage, because the list on screen can be outdated. */
  async function addItems(entry: StorageEntry, targetPath: string): Promise<void> {
    const info = await fileSystem.getEntryInfo(entry.path);
    if (info?.type !== entry.type) {
      throw new TransferError('missing');
    }
    const directoryPaths = entry.type === 'directory' ? [entry.path] : [];
    const descendants = await listDescendants(fileSystem, directoryPaths, options.signal);
    await slicer.forEach([{ ...info, path: entry.path }].concat(descendants.entries), (source) => {
      if (descendants.unreadablePaths.has(source.path)) {
        failures.push({ path: source.path, reason: 'locked' });
      } else {
        items.push({ source, targetPath: targetPath + source.path.slice(entry.path.length) });
      }
    });
  }

  for (const entry of entries) {
    if (options.signal?.aborted) {
      return { moves: [], failures: [], skippedCount: 0, cancelledCount: entries.length };
    }
    try {
      if (isMoveIntoItself(entry, directoryPath)) {
        throw new TransferError('ownDescendant');
      }
      const name = await assignName(entry);
      if (name === null) {
        skippedCount += 1;
      } else {
        await addItems(entry, joinPath(directoryPath, name));
      }
    } catch (error) {
      failures.push({
        path: entry.path,
        reason: await diagnoseFailure(context, entry, directoryPath, error),
      });
    }
  }

  const result = await transferEntries(context, items, mode, options);
  return { ...result, failures: failures.concat(result.failures), skippedCount };
}
