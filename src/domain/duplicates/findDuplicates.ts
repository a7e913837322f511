import { type CandidateOptions, groupCandidatesBySize } from './duplicateCandidates';
import { createRangeHasher, getCoveredBytes, type HashedFile } from './rangeHasher';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { appendToGroup } from '../../utils/grouping';
import { throttleProgress } from '../../utils/throttleProgress';
import { createTimeSlicer } from '../../utils/timeSlicer';
import type { Database } from '../database/database';
import { createFileCache } from '../database/fileCache';
import { type StorageIndex, sumSizes } from '../storage/storageIndex';

const HASH_CONCURRENCY = 8;
/** Only the hashes of one batch are in memory at a time. */
const BATCH_FILE_COUNT = 500;

/** Two or more files with identical content. */
export type DuplicateGroup = StorageEntry[];

export interface Duplicates {
  /** Largest files first. */
  groups: DuplicateGroup[];
  /** Sets of files that may be identical: their comparison lacks a hash of at least one. */
  uncomparedGroups: StorageEntry[][];
}

interface DuplicateSearchResult extends Duplicates {
  hashedBytes: number;
  hasReadFailure: boolean;
}

interface Dependencies {
  fileSystem: Pick<FileSystemPort, 'hashFileRange'>;
  database: Database;
}

interface DuplicateOptions extends CandidateOptions {
  /** Once aborted, no further file is read, and the result has what the known hashes prove. */
  stopSignal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** A group is never split, so a batch can exceed `BATCH_FILE_COUNT`. */
function* listBatches(sizeGroups: StorageEntry[][]): Generator<HashedFile[][]> {
  let batch: HashedFile[][] = [];
  let fileCount = 0;
  for (const files of sizeGroups) {
    if (fileCount > 0 && fileCount + files.length > BATCH_FILE_COUNT) {
      yield batch;
      batch = [];
      fileCount = 0;
    }
    batch.push(files.map((file) => ({ file, hashes: [] })));
    fileCount += files.length;
  }
  yield batch;
}

/**
 * Splits each set of equal-sized files by the SHA-256 of one byte range after another, so a group
 * remains only if every byte was compared. It reads no range whose hash is in the database.
 */
export async function findDuplicates(
  { fileSystem, database }: Dependencies,
  index: StorageIndex,
  options: DuplicateOptions,
): Promise<DuplicateSearchResult> {
  const { signal, stopSignal } = options;
  const reportProgress = throttleProgress(options.onProgress);
  const sizeGroups = await groupCandidatesBySize(index, options);
  const slicer = createTimeSlicer(signal);
  const hashCache = createFileCache(database, 'hashes', slicer);
  const hasher = createRangeHasher(fileSystem, hashCache);
  const groups: DuplicateGroup[] = [];
  const uncomparedGroups: StorageEntry[][] = [];
  const candidatePaths = new Set<string>();
  let candidateBytes = 0;
  let comparedBytes = 0;

  async function ensureHash(hashedFile: HashedFile, rangeIndex: number): Promise<void> {
    if (hashedFile.hashes.length === rangeIndex && !stopSignal?.aborted) {
      await hasher.hashNextRange(hashedFile);
    } else {
      await slicer.yieldIfExpired();
    }
    const { file } = hashedFile;
    comparedBytes += getCoveredBytes(file, rangeIndex + 1) - getCoveredBytes(file, rangeIndex);
    reportProgress(comparedBytes / candidateBytes);
  }

  /** Records what the hashes at `rangeIndex` decide, and returns the sets that need another range. */
  async function splitByHash(files: HashedFile[], rangeIndex: number): Promise<HashedFile[][]> {
    const filesByHash = new Map<string | undefined, HashedFile[]>();
    await slicer.forEach(files, (file) =>
      appendToGroup(filesByHash, file.hashes[rangeIndex], file),
    );
    if (filesByHash.has(undefined)) {
      uncomparedGroups.push(files.map(({ file }) => file));
    }

    const remainingBytes = files[0].file.sizeBytes - getCoveredBytes(files[0].file, rangeIndex + 1);
    const undecidedSets: HashedFile[][] = [];
    await slicer.forEach([...filesByHash], ([hash, matchingFiles]) => {
      if (hash === undefined || matchingFiles.length === 1) {
        comparedBytes += remainingBytes * matchingFiles.length;
      } else if (remainingBytes > 0) {
        undecidedSets.push(matchingFiles);
      } else {
        groups.push(matchingFiles.map(({ file }) => file));
      }
    });
    return undecidedSets;
  }

  async function compareBatch(batch: HashedFile[][]): Promise<void> {
    await hasher.loadHashes(batch.flat());
    let sets = batch;
    for (let rangeIndex = 0; sets.length > 0; rangeIndex += 1) {
      await forEachConcurrently(sets.flat(), { concurrency: HASH_CONCURRENCY, signal }, (file) =>
        ensureHash(file, rangeIndex),
      );
      const splitSets: HashedFile[][][] = [];
      for (const files of sets) {
        splitSets.push(await splitByHash(files, rangeIndex));
      }
      sets = splitSets.flat();
    }
  }

  await slicer.forEach(sizeGroups, (files) => {
    files.forEach((file) => candidatePaths.add(file.path));
    candidateBytes += sumSizes(files);
  });
  await hashCache.pruneRows(index.root.path, candidatePaths);
  for (const batch of listBatches(sizeGroups)) {
    await compareBatch(batch).finally(hasher.saveNewHashes);
  }

  groups.sort(
    ([left], [right]) => right.sizeBytes - left.sizeBytes || (left.path < right.path ? -1 : 1),
  );
  return { groups, uncomparedGroups, ...hasher.getStatistics() };
}
