import { type CompressionJob, hasOutput, isPending } from './job';

export type BatchSummary = ReturnType<typeof summarizeBatch>;

/** It runs after each step of each job, so it reads `jobs` in one pass. */
export function summarizeBatch(jobs: readonly CompressionJob[]) {
  const runningJobs: CompressionJob[] = [];
  const waitingJobs: CompressionJob[] = [];
  const finishedJobs: CompressionJob[] = [];
  let isPaused = false;
  let totalBytes = 0;
  let pendingBytes = 0;
  let savedBytes = 0;
  for (const job of jobs) {
    const { sizeBytes } = job.source;
    totalBytes += sizeBytes;
    if (isPending(job)) {
      (job.state === 'running' ? runningJobs : waitingJobs).push(job);
      isPaused ||= job.state === 'paused';
      pendingBytes += sizeBytes;
    } else {
      finishedJobs.push(job);
      savedBytes += hasOutput(job) ? sizeBytes - job.output.sizeBytes : 0;
    }
  }
  return {
    runningJob: runningJobs.at(0),
    isPaused,
    totalCount: jobs.length,
    pendingCount: jobs.length - finishedJobs.length,
    totalBytes,
    pendingBytes,
    savedBytes,
    sortedJobs: runningJobs.concat(waitingJobs, finishedJobs),
  };
}
