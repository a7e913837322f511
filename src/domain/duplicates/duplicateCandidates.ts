import type { StorageEntry } from '../../ports/fileSystem';
import { appendToGroup } from '../../utils/grouping';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { KB } from '../../utils/units';
import { isSuggestableName, listSuggestableDirectories } from '../junk/suggestableFiles';
import { getFileEntry, type StorageIndex } from '../storage/storageIndex';

const MIN_DUPLICATE_BYTES = 100 * KB;

export interface CandidateOptions {
  excludedPaths?: readonly string[];
  junkPaths: ReadonlySet<string>;
  signal?: AbortSignal;
}

/**
 * Returns the sets of two or more files of equal size. Junk and cached files are left out: they can
 * disappear at any time, so none of them may become the copy that is kept.
 */
export async function groupCandidatesBySize(
  index: StorageIndex,
  { excludedPaths = [], junkPaths, signal }: CandidateOptions,
): Promise<StorageEntry[][]> {
  const slicer = createTimeSlicer(signal);
  const filesBySize = new Map<number, StorageEntry[]>();
  const groups: StorageEntry[][] = [];

  function addCandidate(file: StorageEntry): void {
    const files = appendToGroup(filesBySize, file.sizeBytes, file);
    if (files.length === 2) {
      groups.push(files);
    }
  }

  for (const { directory, scope } of await listSuggestableDirectories(
    index,
    excludedPaths,
    slicer,
  )) {
    if (scope.isInTemp || scope.isInThumbnails) {
      continue;
    }
    const { fileNames, fileSizes, fileCategories } = directory;
    await slicer.forEach(fileNames, (name, fileIndex) => {
      const isEligible =
        fileSizes[fileIndex] >= MIN_DUPLICATE_BYTES && fileCategories[fileIndex] !== 'other';
      const file =
        isEligible && isSuggestableName(scope, name) && getFileEntry(directory, fileIndex);
      if (file && !junkPaths.has(file.path)) {
        addCandidate(file);
      }
    });
  }
  return groups;
}
