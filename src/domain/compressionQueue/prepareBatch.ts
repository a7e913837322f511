import type { CompressionJob, JobInput, KeepOnlyReason } from './job';
import { findIntactJobs } from './readyJobs';
import type { StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler, reportError } from '../../utils/errors';
import { getFileCategory } from '../../utils/fileCategories';
import { createTimeSlicer } from '../../utils/timeSlicer';
import {
  inspectMedia,
  type MediaFile,
  type MediaServices,
  readFileEntry,
} from '../media/inspectMedia';
import { type FailureReason, getFailureReason } from '../media/mediaError';

/** Inspecting a photo reads all of it, so a long batch is estimated from this many of each kind. */
const MAX_SAMPLE_COUNT = 20;
const STAT_CONCURRENCY = 8;

export interface ChosenFile {
  path: string;
  /** The file as its list showed it, which saves a native call. Its job checks it again. */
  entry?: StorageEntry;
  keepOnlyReason: KeepOnlyReason | null;
}

export interface BatchItem extends JobInput {
  isVideo: boolean;
  /** Present if the item is in the inspected sample. */
  media?: MediaFile;
}

export type SkipReason = FailureReason | 'hasCopy' | 'hasKeepOnlyCopy';

/** A file that cannot become a job. */
export interface SkippedFile {
  path: string;
  reason: SkipReason;
}

export interface PreparedBatch {
  items: BatchItem[];
  skippedFiles: SkippedFile[];
}

function sampleEvenly(items: BatchItem[]): BatchItem[] {
  const stride = Math.ceil(items.length / MAX_SAMPLE_COUNT);
  return items.filter((_item, index) => index % stride === 0);
}

/** Reads what the setup screen shows. It never rejects, and stops early once `signal` is aborted. */
export async function prepareBatch(
  services: MediaServices,
  chosenFiles: readonly ChosenFile[],
  { existingJobs, signal }: { existingJobs: readonly CompressionJob[]; signal?: AbortSignal },
): Promise<PreparedBatch> {
  const { fileSystem, mediaLibrary } = services;
  // The grant decides what the following reads return, so it must come first.
  const hasLocationAccess = await mediaLibrary
    .requestLocationAccess()
    .catch(createErrorHandler('requestLocationAccess', false));

  // Two picked items can have the same original. The keys fix the order of the batch.
  const itemsByPath = new Map<string, BatchItem | null>();
  const listItems = () => [...itemsByPath.values()].filter((item) => item !== null);
  const skippedFiles: SkippedFile[] = [];

  function skipFile(path: string, reason: SkipReason): void {
    if (itemsByPath.delete(path)) {
      skippedFiles.push({ path, reason });
    }
  }

  function skipUnreadableFile(path: string, error: unknown): void {
    reportError('inspectMedia', error);
    skipFile(path, getFailureReason(error, 'unreadable'));
  }

  function createItem({ path, keepOnlyReason }: ChosenFile, entry: StorageEntry): BatchItem {
    return {
      source: { path, type: 'file', sizeBytes: entry.sizeBytes, modifiedMs: entry.modifiedMs },
      keepOnlyReason: keepOnlyReason ?? (hasLocationAccess ? null : 'noLocationAccess'),
      isVideo: getFileCategory(path) === 'videos',
    };
  }

  async function readItem(file: ChosenFile): Promise<void> {
    itemsByPath.set(file.path, createItem(file, await readFileEntry(fileSystem, file.path)));
  }

  async function inspectItem(item: BatchItem): Promise<void> {
    item.media = await inspectMedia(services, item.source.path);
    item.source = item.media.entry;
  }

  await createTimeSlicer().forEach(chosenFiles, (file) =>
    itemsByPath.set(file.path, file.entry ? createItem(file, file.entry) : null),
  );
  const unreadFiles = chosenFiles.filter((file) => !file.entry);
  await forEachConcurrently(unreadFiles, { concurrency: STAT_CONCURRENCY, signal }, (file) =>
    readItem(file).catch((error) => skipUnreadableFile(file.path, error)),
  );

  /** A second copy is worth making only if it can replace the original and the first cannot. */
  function coversItem({ source, keepOnlyReason }: CompressionJob): boolean {
    const item = itemsByPath.get(source.path);
    return !!item && (keepOnlyReason === null || item.keepOnlyReason !== null);
  }

  const earlierJobs = existingJobs.filter((job) => job.state === 'done').filter(coversItem);
  for (const { source, keepOnlyReason } of await findIntactJobs(fileSystem, earlierJobs, signal)) {
    skipFile(source.path, keepOnlyReason ? 'hasKeepOnlyCopy' : 'hasCopy');
  }

  const sample = [true, false].flatMap((isVideo) =>
    sampleEvenly(listItems().filter((item) => item.isVideo === isVideo)),
  );
  await forEachConcurrently(sample, { concurrency: 1, signal }, (item) =>
    inspectItem(item).catch((error) => skipUnreadableFile(item.source.path, error)),
  );
  return { items: listItems(), skippedFiles };
}
