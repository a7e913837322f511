import type { StorageEntry } from '../../ports/fileSystem';
import { appendToGroup } from '../../utils/grouping';
import { KB } from '../../utils/units';
import { createScopeResolver } from '../junk/directoryScope';
import { forEachUnprotectedFile, isSuggestableName } from '../junk/suggestableFiles';
import type { IndexedFile } from '../storage/indexQueries';
import type { IndexedDirectory, StorageIndex } from '../storage/storageIndex';

const MIN_DUPLICATE_BYTES = 100 * KB;

export interface CandidateOptions {
  excludedPaths?: readonly string[];
  junkPaths: ReadonlySet<string>;
  signal?: AbortSignal;
}

function isEligibleFile({ name, category, sizeBytes }: IndexedFile): boolean {
  return sizeBytes >= MIN_DUPLICATE_BYTES && category !== 'other' && isSuggestableName(name);
}

/**
 * Returns the sets of two or more files of equal size. Junk and cached files are left out: they can
 * disappear at any time, so none of them may become the copy that is kept.
 */
export async function groupCandidatesBySize(
  index: StorageIndex,
  { excludedPaths = [], junkPaths, signal }: CandidateOptions,
): Promise<StorageEntry[][]> {
  const getScope = createScopeResolver();
  const filesBySize = new Map<number, StorageEntry[]>();
  const groups: StorageEntry[][] = [];

  function addIfCandidate(file: IndexedFile, directory: IndexedDirectory): void {
    const { isInTemp, isInThumbnails } = getScope(directory);
    if (!isInTemp && !isInThumbnails && isEligibleFile(file) && !junkPaths.has(file.path)) {
      const files = appendToGroup(filesBySize, file.sizeBytes, file);
      if (files.length === 2) {
        groups.push(files);
      }
    }
  }

  await forEachUnprotectedFile(index, excludedPaths, addIfCandidate, signal);
  return groups;
}
