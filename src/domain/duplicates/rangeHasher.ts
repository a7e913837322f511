import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { getErrorCode, reportError } from '../../utils/errors';
import { MB } from '../../utils/units';
import type { FileCache } from '../database/fileCache';

// Stored hashes depend on the ranges, so a change to them needs a migration that empties the table.
const SAMPLE_COUNT = 3;
const SAMPLE_BYTES = 512;
/** The chunks cover the samples too, so a collision of this prefix costs only another read. */
const SAMPLE_HASH_LENGTH = 8;
/** Bounds the delay of a cancel, and lets files that differ early stop early. */
const CHUNK_BYTES = 32 * MB;

/** Bounds the reading that is lost if the process ends. */
const MAX_UNSAVED_BYTES = 250 * MB;
const HASH_SEPARATOR = '|';

export interface HashedFile {
  file: StorageEntry;
  /** The hashes of its first byte ranges, in the order in which they are compared. */
  hashes: string[];
}

/** Returns how many bytes of `file` the chunks among its first `rangeCount` ranges cover. */
export function getCoveredBytes(file: StorageEntry, rangeCount: number): number {
  return Math.min(file.sizeBytes, Math.max(0, rangeCount - SAMPLE_COUNT) * CHUNK_BYTES);
}

/** The samples, then the whole file. The middle is first, because headers are often equal. */
function getRange(file: StorageEntry, rangeIndex: number) {
  if (rangeIndex < SAMPLE_COUNT) {
    const sampleOffsets = [Math.floor(file.sizeBytes / 2), 0, file.sizeBytes - SAMPLE_BYTES];
    return { offsetBytes: sampleOffsets[rangeIndex], lengthBytes: SAMPLE_BYTES };
  }
  const offsetBytes = getCoveredBytes(file, rangeIndex);
  return { offsetBytes, lengthBytes: getCoveredBytes(file, rangeIndex + 1) - offsetBytes };
}

/** Reads the byte ranges of one search, and passes their hashes on to `hashCache`. */
export function createRangeHasher(
  fileSystem: Pick<FileSystemPort, 'hashFileRange'>,
  hashCache: FileCache,
) {
  const unsavedFiles = new Set<HashedFile>();
  let hashedBytes = 0;
  let savedBytes = 0;
  let hasReadFailure = false;

  async function loadHashes(files: HashedFile[]): Promise<void> {
    const values = await hashCache.loadValues(files.map(({ file }) => file));
    for (const hashedFile of files) {
      hashedFile.hashes = values.get(hashedFile.file)?.split(HASH_SEPARATOR) ?? [];
    }
  }

  function saveNewHashes(): Promise<void> {
    const files = [...unsavedFiles];
    unsavedFiles.clear();
    savedBytes = hashedBytes;
    return hashCache.saveValues(
      files.map(({ file, hashes }) => [file, hashes.join(HASH_SEPARATOR)]),
    );
  }

  function recordFailure(error: unknown): void {
    // A file that has gone since the walk is no failure, and one record stands for the whole search.
    if (getErrorCode(error) !== 'ENOENT' && !hasReadFailure) {
      hasReadFailure = true;
      reportError('hashFileRange', error);
    }
  }

  /** Appends one hash to `hashedFile`, unless the file is unreadable. */
  async function hashNextRange(hashedFile: HashedFile): Promise<void> {
    const { file, hashes } = hashedFile;
    const { offsetBytes, lengthBytes } = getRange(file, hashes.length);
    const hash = await fileSystem
      .hashFileRange(file.path, offsetBytes, lengthBytes)
      .catch(recordFailure);
    if (!hash) {
      return;
    }
    hashes.push(hashes.length < SAMPLE_COUNT ? hash.slice(0, SAMPLE_HASH_LENGTH) : hash);
    unsavedFiles.add(hashedFile);
    hashedBytes += lengthBytes;
    if (hashedBytes - savedBytes >= MAX_UNSAVED_BYTES) {
      await saveNewHashes();
    }
  }

  return {
    loadHashes,
    hashNextRange,
    saveNewHashes,
    getStatistics: () => ({ hashedBytes, hasReadFailure }),
  };
}
