import { type CompressionJob, type DoneJob, isReplaceable } from './job';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler } from '../../utils/errors';
import { hasSameAttributes } from '../storage/storageIndex';

const STAT_CONCURRENCY = 8;

async function isUnchanged(fileSystem: FileSystemPort, file: StorageEntry): Promise<boolean> {
  const info = await fileSystem.getEntryInfo(file.path).catch(createErrorHandler('getEntryInfo'));
  return !!info && hasSameAttributes(info, file);
}

/**
 * Returns the `jobs` whose original and copy are both unchanged, and only the latest for each
 * original. The others stay stored, because a file can return from the trash or with its card.
 */
export async function findIntactJobs(
  fileSystem: FileSystemPort,
  jobs: readonly DoneJob[],
  signal?: AbortSignal,
): Promise<DoneJob[]> {
  const intactJobs = new Set<DoneJob>();
  await forEachConcurrently(jobs, { concurrency: STAT_CONCURRENCY, signal }, async (job) => {
    if (
      (await isUnchanged(fileSystem, job.output)) &&
      (await isUnchanged(fileSystem, job.source))
    ) {
      intactJobs.add(job);
    }
  });
  const orderedJobs = jobs.filter((job) => intactJobs.has(job));
  return [...new Map(orderedJobs.map((job) => [job.source.path, job])).values()];
}

/** Returns the `jobs` whose copy can replace its original now. */
export function findReadyJobs(
  fileSystem: FileSystemPort,
  jobs: readonly CompressionJob[],
  signal?: AbortSignal,
): Promise<DoneJob[]> {
  return findIntactJobs(fileSystem, jobs.filter(isReplaceable), signal);
}
