import { type CandidateOptions, groupCandidatesBySize } from './duplicateCandidates';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { appendToGroup } from '../../utils/grouping';
import { throttleProgress } from '../../utils/throttleProgress';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { MB } from '../../utils/units';
import { getVersionKey, type StorageIndex, sumSizes } from '../storage/storageIndex';

const SAMPLE_BYTES = 512;
/** Bounds the delay of a cancel, and lets files that differ early stop early. */
const CHUNK_BYTES = 32 * MB;
const HASH_CONCURRENCY = 8;

type ByteRange = [offsetBytes: number, lengthBytes: number];

/** Two or more files with identical content. */
export type DuplicateGroup = StorageEntry[];

export interface Duplicates {
  groups: DuplicateGroup[];
  /** Sets of files that may be identical: their comparison lacks a hash of at least one. */
  uncomparedGroups: StorageEntry[][];
  hashedBytes: number;
}

interface DuplicateOptions extends CandidateOptions {
  /** Keeps hashes between calls. A hash is reused while path, size and modification time match. */
  hashCache?: Map<string, string>;
  /** Reads no file, and so finds only the groups that `hashCache` already proves. */
  isCacheOnly?: boolean;
  onProgress?: (fraction: number) => void;
}

/** Three samples, then the whole file. The middle is first, because headers are often equal. */
function listRanges(sizeBytes: number): ByteRange[] {
  const sampleOffsets = [Math.floor(sizeBytes / 2), 0, sizeBytes - SAMPLE_BYTES];
  const ranges = sampleOffsets.map((offsetBytes): ByteRange => [offsetBytes, SAMPLE_BYTES]);
  for (let offsetBytes = 0; offsetBytes < sizeBytes; offsetBytes += CHUNK_BYTES) {
    ranges.push([offsetBytes, Math.min(CHUNK_BYTES, sizeBytes - offsetBytes)]);
  }
  return ranges;
}

/**
 * Splits each set of equal-sized files by the SHA-256 of one byte range after another, so a group
 * remains only if every byte was compared. Largest files come first.
 */
export async function findDuplicates(
  fileSystem: Pick<FileSystemPort, 'hashFileRange'>,
  index: StorageIndex,
  options: DuplicateOptions,
): Promise<Duplicates> {
  const { hashCache = new Map<string, string>(), isCacheOnly, signal } = options;
  const reportProgress = throttleProgress(options.onProgress);
  const sizeGroups = await groupCandidatesBySize(index, options);
  const candidateBytes = sizeGroups.reduce((total, files) => total + sumSizes(files), 0);
  const slicer = createTimeSlicer(signal);
  const groups: DuplicateGroup[] = [];
  const uncomparedGroups: StorageEntry[][] = [];
  let hashedBytes = 0;
  let comparedBytes = 0;

  async function hashRange(file: StorageEntry, [offsetBytes, lengthBytes]: ByteRange) {
    const cacheKey = `${offsetBytes}:${lengthBytes}:${getVersionKey(file)}`;
    if (hashCache.has(cacheKey) || isCacheOnly || signal?.aborted) {
      await slicer.yieldIfExpired();
      return hashCache.get(cacheKey);
    }
    const hash = await fileSystem
      .hashFileRange(file.path, offsetBytes, lengthBytes)
      .catch(() => undefined);
    if (hash) {
      hashCache.set(cacheKey, hash);
      hashedBytes += lengthBytes;
    }
    return hash;
  }

  async function splitByRanges(
    files: StorageEntry[],
    [range, ...laterRanges]: ByteRange[],
  ): Promise<void> {
    if (!range) {
      groups.push(files);
      return;
    }
    const filesByHash = new Map<string | undefined, StorageEntry[]>();
    for (const file of files) {
      appendToGroup(filesByHash, await hashRange(file, range), file);
    }
    if (filesByHash.delete(undefined)) {
      uncomparedGroups.push(files);
    }
    for (const matchingFiles of filesByHash.values()) {
      if (matchingFiles.length > 1) {
        await splitByRanges(matchingFiles, laterRanges);
      }
    }
  }

  await forEachConcurrently(
    sizeGroups,
    { concurrency: HASH_CONCURRENCY, signal },
    async (files) => {
      await splitByRanges(files, listRanges(files[0].sizeBytes));
      comparedBytes += sumSizes(files);
      reportProgress(comparedBytes / candidateBytes);
    },
  );

  groups.sort(
    ([left], [right]) => right.sizeBytes - left.sizeBytes || (left.path < right.path ? -1 : 1),
  );
  return { groups, uncomparedGroups, hashedBytes };
}
