import { type CompressionJob, isPending, sumSavedBytes } from './job';
import { sumSizes } from '../storage/storageIndex';

export type BatchSummary = ReturnType<typeof summarizeBatch>;

export function summarizeBatch(jobs: readonly CompressionJob[]) {
  const pendingJobs = jobs.filter(isPending);
  const runningJob = pendingJobs.find((job) => job.state === 'running');
  return {
    runningJob,
    isPaused: pendingJobs.some((job) => job.state === 'paused'),
    totalCount: jobs.length,
    pendingCount: pendingJobs.length,
    totalBytes: sumSizes(jobs.map((job) => job.source)),
    pendingBytes: sumSizes(pendingJobs.map((job) => job.source)),
    savedBytes: sumSavedBytes(jobs),
    /** The running job, then the waiting ones, then the finished ones. */
    sortedJobs: [
      ...(runningJob ? [runningJob] : []),
      ...pendingJobs.filter((job) => job !== runningJob),
      ...jobs.filter((job) => !isPending(job)),
    ],
  };
}
