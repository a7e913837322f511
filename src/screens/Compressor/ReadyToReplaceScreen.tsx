import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { MediaAccessGate } from './CompressorScreen';
import { JobResults } from './JobResults';
import { UnsavedJobsBanner } from './UnsavedJobsBanner';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useJobStoreState } from '../../context/JobStoreContext';
import { useReadyJobs } from '../../hooks/useReadyJobs';

export function ReadyToReplaceScreen() {
  const title = t`Ready to replace`;
  return (
    <MediaAccessGate title={title}>
      <ReadyJobs title={title} />
    </MediaAccessGate>
  );
}

function ReadyJobs({ title }: { title: string }) {
  const navigation = useNavigation();
  const { jobs } = useJobStoreState();
  const { value: readyJobs, reload } = useReadyJobs();
  // A job stays in the list after its replacement, as the result.
  const listedJobs = useMemo(() => {
    const ids = new Set(readyJobs?.map((job) => job.id));
    return jobs.filter((job) => ids.has(job.id));
  }, [jobs, readyJobs]);

  if (listedJobs.length > 0) {
    return <JobResults title={title} jobs={listedJobs} isReplaceDefault />;
  }
  return (
    <Screen title={title}>
      {readyJobs ? (
        <ScrollContent>
          <UnsavedJobsBanner onRetry={reload} />
          <EmptyState
            icon="check-circle-outline"
            accent="green"
            title={t`Nothing to replace`}
            description={t`A compressed copy waits here until you replace its original.`}
            action={{ label: t`Done`, onPress: navigation.goBack }}
          />
        </ScrollContent>
      ) : (
        <LoadingState label={t`Checking your copies…`} />
      )}
    </Screen>
  );
}
