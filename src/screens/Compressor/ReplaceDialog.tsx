import { plural, t } from '@lingui/core/macro';

import { formatLosses } from './lossMessages';
import { DeletionDialog } from '../../components/storage/DeletionDialog';
import { useJobStore } from '../../context/JobStoreContext';
import { type DoneJob, isPending } from '../../domain/compressionQueue/job';
import type { DeletionResult } from '../../domain/operations/deleteEntries';
import { joinSentences } from '../../i18n/formatText';
import { runReplacement } from '../../store/compressionQueue';
import { useAppSelector } from '../../store/hooks';

interface Props {
  jobs: DoneJob[];
  onCancel: () => void;
  onFinished: (result: DeletionResult) => void;
}

/** Replaces the originals of `jobs`, each only while its saved copy is still intact. */
export function ReplaceDialog({ jobs, ...dialogProps }: Props) {
  const isInPlace = useAppSelector((state) => state.storageStatus.access === 'all');
  const hasPendingJobs = useJobStore().getState().jobs.some(isPending);
  const count = jobs.length;
  const lossList = formatLosses([...new Set(jobs.flatMap((job) => job.losses))]);
  const note = joinSentences(
    lossList !== '' && t`You will lose: ${lossList}.`,
    isInPlace
      ? t`Each smaller copy takes its original's folder, name and date.`
      : t`The smaller copies stay in the Compressed album.`,
    isInPlace && hasPendingJobs && t`Only “Delete now” makes room for the remaining items.`,
  );

  return (
    <DeletionDialog
      tool="compressor"
      {...dialogProps}
      entries={jobs.map((job) => job.source)}
      title={plural(count, { one: 'Replace # original?', other: 'Replace # originals?' })}
      note={note}
      runDeletion={(_tool, entries, options) => {
        // After a failure of the trash, `entries` are only those that the user confirmed again.
        const confirmedSources = new Set(entries);
        const confirmedJobs = jobs.filter((job) => confirmedSources.has(job.source));
        return runReplacement(confirmedJobs, options);
      }}
    />
  );
}
