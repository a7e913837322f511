import type { CompressionJob, JobInput, JobOptions, JobStatus } from './compressionJob';
import { compressMedia } from './compressMedia';
import type { MediaServices } from './inspectMedia';
import { throttleProgress } from '../../utils/throttleProgress';

interface BatchOptions extends Omit<JobOptions, 'onProgress'> {
  onProgress: (jobs: CompressionJob[]) => void;
}

/** Runs one job at a time, because the video encoder has a single cancellation flag. */
export async function compressBatch(
  services: MediaServices,
  inputs: JobInput[],
  { presetName, signal, onProgress }: BatchOptions,
): Promise<CompressionJob[]> {
  const finishedJobs: CompressionJob[] = [];

  function reportProgress(jobIndex: number, progress: number): void {
    // The encoder can deliver a progress event after its job has ended.
    if (jobIndex === finishedJobs.length) {
      onProgress([
        ...finishedJobs,
        { ...inputs[jobIndex], state: 'running', progress },
        ...inputs.slice(jobIndex + 1).map((input) => ({ ...input, state: 'queued' as const })),
      ]);
    }
  }

  async function runJob(jobIndex: number): Promise<JobStatus> {
    if (signal.aborted) {
      return { state: 'cancelled' };
    }
    reportProgress(jobIndex, 0);
    return compressMedia(services, inputs[jobIndex].source, {
      presetName,
      signal,
      onProgress: throttleProgress((fraction) => reportProgress(jobIndex, fraction)),
    });
  }

  for (const [jobIndex, input] of inputs.entries()) {
    finishedJobs.push({ ...input, ...(await runJob(jobIndex)) });
  }
  return finishedJobs;
}
