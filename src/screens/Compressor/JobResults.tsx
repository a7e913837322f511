import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useMemo, useState } from 'react';

import { CopyRow } from './CopyRow';
import { LossSwitches } from './LossSwitches';
import { describeJob } from './messages';
import { RadioCard } from './RadioCard';
import { ReplaceDialog } from './ReplaceDialog';
import { ResultSummary } from './ResultSummary';
import { StatusRow } from './StatusRow';
import { UnsavedJobsBanner } from './UnsavedJobsBanner';
import { useReplacement } from './useReplacement';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { SelectionButton } from '../../components/SelectionButton';
import { VirtualList } from '../../components/VirtualList';
import { type CompressionJob, hasOutput } from '../../domain/compressionQueue/job';
import { getSelectedEntries, getSelectionTotals } from '../../domain/storage/selection';
import { formatBytes } from '../../utils/formatNumber';

function listReplaceOptions(hasReplaced: boolean) {
  return [
    {
      value: false,
      title: hasReplaced ? t`Keep the rest` : t`Keep originals`,
      description: t`Both stay. You can replace later.`,
    },
    {
      value: true,
      title: hasReplaced ? t`Replace the rest` : t`Replace originals`,
      description: t`Only the smaller copies stay.`,
    },
  ];
}

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  jobs: CompressionJob[];
  isReplaceDefault: boolean;
}

/** Lists finished jobs, with the choice between Keep and Replace. `children` follow the summary. */
export function JobResults({ title, subtitle, jobs: liveJobs, isReplaceDefault, children }: Props) {
  const navigation = useNavigation();
  // The dialog is open while this is set. The list and its selection stay as they were confirmed.
  const [jobsSnapshot, setJobsSnapshot] = useState<CompressionJob[] | null>(null);
  const jobs = jobsSnapshot ?? liveJobs;
  // A new key returns the list to its top, where the outcome of a replacement and its Undo are.
  const [listKey, setListKey] = useState(0);
  const replacement = useReplacement(jobs, isReplaceDefault);
  const { isReplacing, selection, failuresByPath } = replacement;
  const { count, sizeBytes } = getSelectionTotals(selection);

  // What went wrong comes first, since it would be lost in a long list.
  const sortedJobs = useMemo(() => {
    const hasFailed = (job: CompressionJob) =>
      job.state === 'failed' || failuresByPath.has(job.source.path);
    return [...jobs.filter(hasFailed), ...jobs.filter((job) => !hasFailed(job))];
  }, [failuresByPath, jobs]);

  const footer = isReplacing ? (
    <SelectionButton
      selectedCount={count}
      emptyLabel={t`Select originals to replace`}
      label={plural(count, { one: 'Replace # original', other: 'Replace # originals' })}
      detail={formatBytes(sizeBytes)}
      variant="danger"
      onPress={() => setJobsSnapshot(jobs)}
    />
  ) : (
    <PillButton label={t`Done`} onPress={navigation.goBack} />
  );

  const header = (
    <>
      <ResultSummary jobs={jobs} replacement={replacement} />
      <UnsavedJobsBanner />
      {children}
      {replacement.candidatesByJobId.size > 0 && (
        <RadioCard
          label={t`Originals`}
          options={listReplaceOptions(jobs.some((job) => job.state === 'replaced'))}
          selectedValue={isReplacing}
          onSelect={replacement.setIsReplaceChosen}
        />
      )}
      {isReplacing && <LossSwitches replacement={replacement} />}
    </>
  );

  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <VirtualList
        key={listKey}
        data={sortedJobs}
        keyExtractor={(job) => job.id}
        getItemType={(job) => (hasOutput(job) ? 'copy' : 'status')}
        ListHeaderComponent={header}
        renderItem={({ item: job }) =>
          hasOutput(job) ? (
            <CopyRow job={job} replacement={replacement} />
          ) : (
            <StatusRow
              file={job.source}
              status={describeJob(job)}
              hasFailed={job.state === 'failed'}
            />
          )
        }
      />
      {jobsSnapshot && (
        <ReplaceDialog
          jobs={getSelectedEntries(selection).map(({ job }) => job)}
          onCancel={() => setJobsSnapshot(null)}
          onFinished={(result) => {
            setJobsSnapshot(null);
            setListKey(listKey + 1);
            replacement.recordResult(result);
          }}
        />
      )}
    </Screen>
  );
}
