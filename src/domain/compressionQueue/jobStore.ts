import type { CompressionJob } from './job';
import { readJobs, writeJobs } from './jobTable';
import { reportError } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serialQueue';
import type { Database } from '../database/database';
import { ROWS_PER_PAGE } from '../database/pages';

export interface JobStoreState {
  /** In the order in which they were added. */
  jobs: readonly CompressionJob[];
  /** `failed` means that `jobs` differs from the database, and the difference is lost on exit. */
  syncStatus: 'loading' | 'synced' | 'failed';
}

/**
 * The compression jobs, in memory and written through to the database. A change reaches the state
 * at once. Each function resolves to whether the database has caught up, and never rejects.
 */
export interface JobStore {
  getState(): JobStoreState;
  subscribe(listener: () => void): () => void;
  getJob(id: string): CompressionJob | undefined;
  /** Adds jobs, or replaces those with the same `id`. */
  saveJobs(jobs: readonly CompressionJob[]): Promise<boolean>;
  removeJobs(jobs: readonly CompressionJob[]): Promise<boolean>;
  /** Reads the stored jobs unless that has succeeded before, and writes all unwritten changes. */
  syncJobs(): Promise<boolean>;
}

export function createJobStore(database: Database): JobStore {
  const listeners = new Set<() => void>();
  const syncQueue = createSerialQueue();
  let jobsById = new Map<string, CompressionJob>();
  /** Oldest change first. An id occurs once for each change of its job. */
  let unwrittenIds: string[] = [];
  let isLoaded = false;
  let state: JobStoreState = { jobs: [], syncStatus: 'loading' };

  function updateState(changes: Partial<JobStoreState>): void {
    state = { ...state, ...changes };
    listeners.forEach((listener) => listener());
  }

  async function loadStoredJobs(): Promise<void> {
    const jobs = [...(await readJobs(database)), ...jobsById.values()];
    jobsById = new Map(jobs.map((job) => [job.id, job]));
    isLoaded = true;
    updateState({ jobs });
  }

  async function writeChanges(): Promise<void> {
    while (unwrittenIds.length > 0) {
      const ids = unwrittenIds.slice(0, ROWS_PER_PAGE);
      const savedJobs = ids.flatMap((id) => jobsById.get(id) ?? []);
      const removedIds = ids.filter((id) => !jobsById.has(id));
      await writeJobs(database, savedJobs, removedIds);
      unwrittenIds = unwrittenIds.slice(ids.length);
    }
  }

  function syncJobs(): Promise<boolean> {
    return syncQueue.runTask(async () => {
      let syncStatus: JobStoreState['syncStatus'] = 'synced';
      try {
        if (!isLoaded) {
          await loadStoredJobs();
        }
        await writeChanges();
      } catch (error) {
        reportError('syncCompressionJobs', error);
        syncStatus = 'failed';
      }
      if (syncStatus !== state.syncStatus) {
        updateState({ syncStatus });
      }
      return syncStatus === 'synced';
    });
  }

  function commitChanges(changedJobs: readonly CompressionJob[]): Promise<boolean> {
    if (changedJobs.length > 0) {
      unwrittenIds = unwrittenIds.concat(changedJobs.map((job) => job.id));
      updateState({ jobs: [...jobsById.values()] });
    }
    return syncJobs();
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getJob: (id) => jobsById.get(id),
    saveJobs(jobs) {
      jobs.forEach((job) => jobsById.set(job.id, job));
      return commitChanges(jobs);
    },
    removeJobs(jobs) {
      jobs.forEach((job) => jobsById.delete(job.id));
      return commitChanges(jobs);
    },
    syncJobs,
  };
}
