import type { CompressionJob, JobInState } from './job';
import { getVersionKey } from '../storage/storageIndex';
import type { TrashItem } from '../trash/trashLayout';

/** Returns a function that finds the job whose copy has taken the place of a trashed `item`. */
export function createReplacementLookup(
  jobs: readonly CompressionJob[],
): (item: TrashItem) => JobInState<'replaced'> | undefined {
  const replacedJobs = jobs.filter((job) => job.state === 'replaced');
  const jobsByVersion = new Map(replacedJobs.map((job) => [getVersionKey(job.source), job]));
  return (item) => jobsByVersion.get(getVersionKey({ ...item, path: item.originalPath }));
}
