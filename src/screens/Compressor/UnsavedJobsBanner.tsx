import { t } from '@lingui/core/macro';

import { DatabaseFaultBanner } from '../../components/storage/DatabaseFaultBanner';
import { useJobStore, useJobStoreState } from '../../context/JobStoreContext';

/** Renders nothing while the database holds every job. */
export function UnsavedJobsBanner({ onRetry }: { onRetry?: () => void }) {
  const jobStore = useJobStore();
  const { syncStatus } = useJobStoreState();
  if (syncStatus !== 'failed') {
    return null;
  }
  return (
    <DatabaseFaultBanner
      title={t`This list isn't saved, so originals can't be replaced`}
      onRetry={onRetry ?? jobStore.syncJobs}
    />
  );
}
