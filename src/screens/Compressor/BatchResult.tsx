import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { DoneJobRow } from './DoneJobRow';
import { describeJob } from './messages';
import { RadioCard } from './RadioCard';
import { ReplaceDialog } from './ReplaceDialog';
import { ResultSummary } from './ResultSummary';
import { SkippedRows } from './SkippedRows';
import { StatusRow } from './StatusRow';
import { useReplacement } from './useReplacement';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SelectionButton } from '../../components/SelectionButton';
import type { CompressionJob, SkippedFile } from '../../domain/media/compressionJob';
import { sumSizes } from '../../domain/storage/storageIndex';
import { formatBytes, formatCount } from '../../utils/formatNumber';

function listReplaceOptions(hasReplaced: boolean) {
  const subject = hasReplaced ? 'the rest' : 'originals';
  return [
    { value: false, title: `Keep ${subject}`, description: 'Both versions stay' },
    { value: true, title: `Replace ${subject}`, description: 'Delete them to free space' },
  ];
}

interface Props {
  jobs: CompressionJob[];
  skippedFiles: SkippedFile[];
  onRetry: () => void;
}

export function BatchResult({ jobs, skippedFiles, onRetry }: Props) {
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const doneJobs = jobs.filter((job) => job.state === 'done');
  const replacement = useReplacement(doneJobs);
  const { isReplacing, selectedJobs } = replacement;

  const footer = isReplacing ? (
    <SelectionButton
      selectedCount={selectedJobs.length}
      emptyLabel="Select originals to replace"
      label={`Replace ${formatCount(selectedJobs.length, 'original')}`}
      detail={formatBytes(sumSizes(selectedJobs.map((job) => job.source.entry)))}
      variant="danger"
      onPress={() => setIsConfirming(true)}
    />
  ) : (
    <PillButton label="Done" onPress={navigation.goBack} />
  );

  function renderJob(job: CompressionJob) {
    const { path } = job.source.entry;
    return job.state === 'done' ? (
      <DoneJobRow key={path} job={job} replacement={replacement} />
    ) : (
      <StatusRow key={path} path={path} status={describeJob(job)} />
    );
  }

  return (
    <Screen
      title="Compressor"
      subtitle={`${doneJobs.length} of ${jobs.length + skippedFiles.length} compressed`}
      footer={footer}
    >
      <ScrollContent>
        <ResultSummary doneJobs={doneJobs} replacedJobs={replacement.replacedJobs} />
        {replacement.replaceableJobs.length > 0 && (
          <RadioCard
            label="Originals"
            options={listReplaceOptions(replacement.replacedJobs.length > 0)}
            selectedValue={isReplacing}
            onSelect={replacement.setIsReplaceChosen}
          />
        )}
        <View>
          {jobs.map(renderJob)}
          <SkippedRows skippedFiles={skippedFiles} />
        </View>
        {doneJobs.length === 0 && <PillButton label="Try again" variant="text" onPress={onRetry} />}
      </ScrollContent>
      {isConfirming && (
        <ReplaceDialog
          jobs={selectedJobs}
          onCancel={() => setIsConfirming(false)}
          onFinished={(result) => {
            setIsConfirming(false);
            replacement.recordDeletion(result);
          }}
        />
      )}
    </Screen>
  );
}
