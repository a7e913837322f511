import { type CompressionJob, type DoneJob, isReplaceable } from './job';
import type { FileSystemPort, StorageEntry } from '../../ports/fileSystem';
import { forEachConcurrently } from '../../utils/concurrency';
import { createErrorHandler } from '../../utils/errors';

const STAT_CONCURRENCY = 8;

async function isUnchanged(fileSystem: FileSystemPort, file: StorageEntry): Promise<boolean> {
  const info = await fileSystem.getEntryInfo(file.path).catch(createErrorHandler('getEntryInfo'));
  return info?.sizeBytes === file.sizeBytes && info.modifiedMs === file.modifiedMs;
}

/**
 * Returns the replaceable `jobs` whose original and copy are both unchanged. The others stay
 * stored, because a missing file can return from the trash or with its card.
 */
export async function findReadyJobs(
  fileSystem: FileSystemPort,
  jobs: readonly CompressionJob[],
  signal?: AbortSignal,
): Promise<DoneJob[]> {
  const candidates = jobs.filter(isReplaceable);
  const readyJobs = new Set<DoneJob>();
  await forEachConcurrently(candidates, { concurrency: STAT_CONCURRENCY, signal }, async (job) => {
    if (
      (await isUnchanged(fileSystem, job.output)) &&
      (await isUnchanged(fileSystem, job.source))
    ) {
      readyJobs.add(job);
    }
  });
  return candidates.filter((job) => readyJobs.has(job));
}
