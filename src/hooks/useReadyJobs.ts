import { useCallback } from 'react';

import { type AsyncResult, useAsyncResult } from './useAsyncResult';
import { useJobStore } from '../context/JobStoreContext';
import { useServices } from '../context/ServicesContext';
import type { DoneJob } from '../domain/compressionQueue/job';
import { findReadyJobs } from '../domain/compressionQueue/readyJobs';

/** Loads the compression jobs whose copy can replace its original now. */
export function useReadyJobs(options?: { isPaused: boolean }): AsyncResult<DoneJob[]> {
  const { fileSystem } = useServices();
  const jobStore = useJobStore();
  const loadReadyJobs = useCallback(
    async (signal: AbortSignal) => {
      await jobStore.syncJobs();
      return findReadyJobs(fileSystem, jobStore.getState().jobs, signal);
    },
    [fileSystem, jobStore],
  );
  return useAsyncResult('findReadyJobs', loadReadyJobs, options);
}
