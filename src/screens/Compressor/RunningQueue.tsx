import { t } from '@lingui/core/macro';
import { useCallback, useMemo } from 'react';

import { describeJob, describeRequiredSpace } from './messages';
import { ActiveQueueCard, BlockedQueueCard, PausedQueueCard } from './QueueCards';
import { StatusRow } from './StatusRow';
import { UnsavedJobsBanner } from './UnsavedJobsBanner';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { StatCards } from '../../components/StatCards';
import { ReadyToReplaceCard } from '../../components/storage/ReadyToReplaceCard';
import { VirtualList } from '../../components/VirtualList';
import type { CompressionJob } from '../../domain/compressionQueue/job';
import type { QueueProgress } from '../../domain/compressionQueue/runQueue';
import { summarizeBatch } from '../../domain/compressionQueue/summarizeBatch';
import { type LoadContext, useAsyncResult } from '../../hooks/useAsyncResult';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { formatDuration } from '../../i18n/formatText';
import { runCompressionQueue } from '../../store/compressionQueue';
import { useAppDispatch } from '../../store/hooks';
import { formatBytes, UNAVAILABLE_TEXT } from '../../utils/formatNumber';

const MINUTE_MS = 60_000;
const SHORT_STEP_MS = 5000;

/** Rounds up, so that the figure neither flickers nor reaches zero early. */
function formatTimeLeft(durationMs: number): string {
  const stepMs = durationMs > MINUTE_MS ? MINUTE_MS : SHORT_STEP_MS;
  return formatDuration(Math.max(1, Math.ceil(durationMs / stepMs)) * stepMs);
}

/** Runs the queue while this screen is visible. `jobs` is the batch, which has a pending job. */
export function RunningQueue({ jobs }: { jobs: CompressionJob[] }) {
  const dispatch = useAppDispatch();
  const isVisible = useIsScreenVisible();
  const summary = useMemo(() => summarizeBatch(jobs), [jobs]);
  const { runningJob } = summary;
  const isPaused = summary.isPaused || !isVisible;

  const runJobs = useCallback(
    async (signal: AbortSignal, { setPartialValue }: LoadContext<QueueProgress | null>) => {
      setPartialValue(null);
      await dispatch(runCompressionQueue({ signal, onProgress: setPartialValue }));
      return null;
    },
    [dispatch],
  );
  const run = useAsyncResult<QueueProgress | null>('runCompressionQueue', runJobs, { isPaused });
  // A run that was not aborted leaves only the jobs for which there is too little free space.
  const isBlocked = run.status !== 'loading';
  const progress = isPaused ? null : run.value;

  const jobFraction = progress && progress.jobId === runningJob?.id ? progress.fraction : 0;
  const remainingBytes = summary.pendingBytes - jobFraction * (runningJob?.source.sizeBytes ?? 0);
  const fraction = 1 - remainingBytes / Math.max(1, summary.totalBytes);
  const timeLeft = progress?.bytesPerMs
    ? formatTimeLeft(remainingBytes / progress.bytesPerMs)
    : UNAVAILABLE_TEXT;

  function renderCard() {
    if (isPaused) {
      return <PausedQueueCard summary={summary} fraction={fraction} />;
    }
    if (isBlocked) {
      return <BlockedQueueCard summary={summary} fraction={fraction} onRetry={run.reload} />;
    }
    return <ActiveQueueCard summary={summary} fraction={fraction} />;
  }

  function renderJob(job: CompressionJob) {
    const isWaitingForSpace = isBlocked && job.state === 'queued';
    const status = isWaitingForSpace
      ? describeRequiredSpace(job.source)
      : describeJob(job, jobFraction);
    return (
      <StatusRow file={job.source} status={status} hasFailed={job.state === 'failed'}>
        {job === runningJob && (
          <ProgressBar label={t`This item`} fraction={jobFraction} height={4} />
        )}
      </StatusRow>
    );
  }

  const header = (
    <>
      {renderCard()}
      {isPaused && <ReadyToReplaceCard />}
      <StatCards
        statistics={[
          { label: t`Time left`, value: timeLeft },
          { label: t`Space saved`, value: formatBytes(summary.savedBytes), color: 'success' },
        ]}
      />
      <UnsavedJobsBanner />
    </>
  );

  return (
    <Screen title={t`Compressor`}>
      <VirtualList
        data={summary.sortedJobs}
        keyExtractor={(job) => job.id}
        ListHeaderComponent={header}
        renderItem={({ item }) => renderJob(item)}
      />
    </Screen>
  );
}
