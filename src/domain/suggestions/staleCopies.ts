import type { SuggestedFile } from './suggestion';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { appendToGroup } from '../../utils/grouping';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { hasSameAttributes } from '../storage/storageIndex';

const CHECK_CONCURRENCY = 4;

interface StaleCopies {
  missingPaths: string[];
  /** With their current size and modification time. */
  changedFiles: StorageEntry[];
  /** The first intact copy of each group whose kept copy is missing or changed. */
  successors: StorageEntry[];
}

/** Finds the kept copies among `files` that another app has removed or changed since the walk. */
export async function findStaleCopies(
  fileSystem: Pick<FileSystemPort, 'getEntryInfo'>,
  files: readonly SuggestedFile[],
  signal?: AbortSignal,
): Promise<StaleCopies> {
  const groupsByKeptCopy = new Map<StorageEntry, StorageEntry[]>();
  await createTimeSlicer(signal).forEach(files, (file) => {
    if (file.keptCopy) {
      appendToGroup(groupsByKeptCopy, file.keptCopy, file);
    }
  });

  const result: StaleCopies = { missingPaths: [], changedFiles: [], successors: [] };
  async function checkGroup(group: StorageEntry[]): Promise<void> {
    for (const file of group) {
      const info = await fileSystem.getEntryInfo(file.path);
      if (info?.type !== 'file') {
        result.missingPaths.push(file.path);
      } else if (!hasSameAttributes(info, file)) {
        result.changedFiles.push({ ...info, path: file.path });
      } else {
        if (file !== group[0]) {
          result.successors.push(file);
        }
        return;
      }
    }
  }

  const groups = [...groupsByKeptCopy.values()];
  await forEachConcurrently(groups, { concurrency: CHECK_CONCURRENCY, signal }, checkGroup);
  return result;
}
