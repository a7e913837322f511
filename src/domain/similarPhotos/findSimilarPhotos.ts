import { createFingerprint, PIXEL_REQUEST } from './fingerprint';
import { type DecodingResult, parseResult, serializeResult } from './fingerprintRow';
import { listPhotoCandidates } from './photoCandidates';
import { createPhotoGrouper, type PhotoGroup } from './photoGrouper';
import type { StorageEntry } from '../../ports/fileSystem';
import type { PhotoPixelsPort } from '../../ports/photoPixels';
import { forEachConcurrently } from '../../utils/concurrency';
import { getErrorCode, reportError } from '../../utils/errors';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { MB } from '../../utils/units';
import type { Database } from '../database/database';
import { type CacheEntry, createFileCache } from '../database/fileCache';
import type { StorageIndex } from '../storage/storageIndex';
import { getFileLocation } from '../suggestions/locations';

export const MAX_PHOTO_BYTES = 100 * MB;
const DECODE_CONCURRENCY = 3;
/** A batch is read, stored and grouped before the next one starts. */
const BATCH_LENGTH = 50;
/** Each report lists all groups, and makes a screen rebuild its list. */
const PROGRESS_INTERVAL_MS = 1000;

export interface SimilarPhotos {
  /** Newest first. */
  groups: PhotoGroup[];
  photoCount: number;
  /** Less than `photoCount` while the search runs, and after it was stopped. */
  examinedCount: number;
  /** The photos that were damaged, too large, unreadable or gone. */
  skippedCount: number;
  /** The photos that had no stored result. */
  decodedCount: number;
}

interface Dependencies {
  photoPixels: PhotoPixelsPort;
  database: Database;
}

interface SearchOptions {
  excludedPaths?: readonly string[];
  signal?: AbortSignal;
  /** Once aborted, no further photo is decoded, and the stored fingerprints give the result. */
  stopSignal?: AbortSignal;
  /** Not called once `stopSignal` is aborted. */
  onProgress?: (partialResult: SimilarPhotos) => void;
}

/** Finds bursts, retakes and resized copies. It decodes no photo whose result is in the database. */
export async function findSimilarPhotos(
  { photoPixels, database }: Dependencies,
  index: StorageIndex,
  { excludedPaths = [], signal, stopSignal, onProgress }: SearchOptions = {},
): Promise<SimilarPhotos> {
  const files = await listPhotoCandidates(index, excludedPaths, signal);
  const slicer = createTimeSlicer(signal);
  const cache = createFileCache(database, 'fingerprints', slicer);
  const grouper = createPhotoGrouper(slicer);
  const counts = { photoCount: files.length, examinedCount: 0, skippedCount: 0, decodedCount: 0 };
  let hasReportedFailure = false;

  /** `unreadable` is not stored, because its cause can pass, and finding it decodes nothing. */
  async function decodeFile(file: StorageEntry): Promise<DecodingResult | 'unreadable'> {
    if (file.sizeBytes > MAX_PHOTO_BYTES) {
      return 'unreadable';
    }
    try {
      const pixels = await photoPixels.readPixels(file.path, PIXEL_REQUEST);
      counts.decodedCount += 1;
      return pixels ? createFingerprint(pixels) : 'undecodable';
    } catch (error) {
      // A file that has gone is no failure, and one record stands for the whole search.
      if (getErrorCode(error) !== 'ENOENT' && !hasReportedFailure) {
        hasReportedFailure = true;
        reportError('readPixels', error);
      }
      return 'unreadable';
    }
  }

  async function readBatch(batch: StorageEntry[]) {
    const results = new Map<StorageEntry, DecodingResult | 'unreadable'>();
    for (const [file, value] of await cache.loadValues(batch)) {
      results.set(file, parseResult(value));
    }
    const newValues: CacheEntry[] = [];
    const newFiles = batch.filter((file) => !results.has(file));
    await forEachConcurrently(
      newFiles,
      { concurrency: DECODE_CONCURRENCY, signal },
      async (file) => {
        if (!stopSignal?.aborted) {
          const result = await decodeFile(file);
          results.set(file, result);
          if (result !== 'unreadable') {
            newValues.push([file, serializeResult(result)]);
          }
        }
      },
    );
    await cache.saveValues(newValues);
    return results;
  }

  async function examineBatch(batch: StorageEntry[]): Promise<void> {
    const results = await readBatch(batch);
    counts.examinedCount += results.size;
    for (const file of batch) {
      const result = results.get(file);
      if (typeof result === 'object') {
        const location = getFileLocation(index.root.path, file.path);
        await grouper.addPhoto({ file, location, fingerprint: result });
      } else if (result === 'undecodable' || result === 'unreadable') {
        counts.skippedCount += 1;
      }
    }
  }

  let lastReportMs = -Infinity;
  for (let offset = 0; offset < files.length && !signal?.aborted; offset += BATCH_LENGTH) {
    await examineBatch(files.slice(offset, offset + BATCH_LENGTH));
    if (!stopSignal?.aborted && performance.now() - lastReportMs >= PROGRESS_INTERVAL_MS) {
      lastReportMs = performance.now();
      onProgress?.({ ...counts, groups: grouper.listGroups() });
    }
  }

  const candidatePaths = new Set<string>();
  await slicer.forEach(files, (file) => candidatePaths.add(file.path));
  await cache.pruneRows(index.root.path, candidatePaths);
  return { ...counts, groups: grouper.listGroups() };
}
