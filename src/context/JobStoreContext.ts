import { useSyncExternalStore } from 'react';

import { createRequiredContext } from './createRequiredContext';
import type { JobStore, JobStoreState } from '../domain/compressionQueue/jobStore';

export const [JobStoreProvider, useJobStore] = createRequiredContext<JobStore>('JobStoreProvider');

export function useJobStoreState(): JobStoreState {
  const jobStore = useJobStore();
  return useSyncExternalStore(jobStore.subscribe, jobStore.getState);
}
