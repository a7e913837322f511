import { useState } from 'react';

import type { DoneJob } from '../../domain/media/compressionJob';
import type { DeletionFailure, DeletionResult } from '../../domain/operations/deleteEntries';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showMessage } from '../../store/messageSlice';

/** Holds the choice between Keep and Replace, and what became of each original. */
export function useReplacement(doneJobs: DoneJob[]) {
  const dispatch = useAppDispatch();
  const keepOriginalDefault = useAppSelector((state) => state.settings.keepOriginalDefault);
  const [isReplaceChosen, setIsReplaceChosen] = useState(!keepOriginalDefault);
  const [requestedJobs, setRequestedJobs] = useState(() =>
    doneJobs.filter((job) => job.losses.length === 0),
  );
  const [deletedPaths, setDeletedPaths] = useState<string[]>([]);
  const [failures, setFailures] = useState<DeletionFailure[]>([]);

  const replacedJobs = doneJobs.filter((job) => deletedPaths.includes(job.source.entry.path));
  const replaceableJobs = doneJobs.filter(
    (job) => job.keepOnlyReason === null && !replacedJobs.includes(job),
  );

  function toggleJob(job: DoneJob): void {
    setRequestedJobs((jobs) =>
      jobs.includes(job) ? jobs.filter((requestedJob) => requestedJob !== job) : [...jobs, job],
    );
  }

  function recordDeletion(result: DeletionResult): void {
    setDeletedPaths((paths) => [...paths, ...result.deletedPaths]);
    setFailures(result.failures);
    setIsReplaceChosen(false);
    if (result.cancelledCount > 0) {
      dispatch(showMessage('Nothing was deleted. You have both the originals and the copies.'));
    }
  }

  return {
    isReplacing: isReplaceChosen && replaceableJobs.length > 0,
    replaceableJobs,
    selectedJobs: replaceableJobs.filter((job) => requestedJobs.includes(job)),
    replacedJobs,
    failures,
    setIsReplaceChosen,
    toggleJob,
    recordDeletion,
  };
}

export type Replacement = ReturnType<typeof useReplacement>;
