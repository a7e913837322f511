import { plural, t } from '@lingui/core/macro';

import { Banner } from '../../components/Banner';
import { useJobStore } from '../../context/JobStoreContext';
import { type CompressionJob, hasOutput } from '../../domain/compressionQueue/job';
import type { ChosenFile } from '../../domain/compressionQueue/prepareBatch';
import { isRetryable, retryJobs } from '../../domain/compressionQueue/queueCommands';

interface Props {
  jobs: CompressionJob[];
  /** Returns to the choice of a preset. */
  onChooseAgain: (files: ChosenFile[]) => void;
}

/** Offers a second attempt at those jobs of a finished batch for which one can succeed. */
export function RetryBanner({ jobs, onChooseAgain }: Props) {
  const jobStore = useJobStore();
  const count = jobs.filter(isRetryable).length;
  if (count > 0) {
    return (
      <Banner
        icon="refresh"
        accent="orange"
        message={plural(count, {
          one: "# item wasn't finished.",
          other: "# items weren't finished.",
        })}
        action={{ label: t`Retry`, onPress: () => retryJobs(jobStore) }}
      />
    );
  }

  const optimizedFiles = jobs
    .filter((job) => job.state === 'alreadyOptimized' && job.presetName !== 'high')
    .map(({ source, keepOnlyReason }) => ({ path: source.path, keepOnlyReason }));
  if (optimizedFiles.length === 0 || jobs.some(hasOutput)) {
    return null;
  }
  return (
    <Banner
      message={t`Stronger compression may still save space.`}
      action={{ label: t`Try again`, onPress: () => onChooseAgain(optimizedFiles) }}
    />
  );
}
