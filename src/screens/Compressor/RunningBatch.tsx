import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { describeJob } from './messages';
import { StatusRow } from './StatusRow';
import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { CompressionJob } from '../../domain/media/compressionJob';
import { sumSizes } from '../../domain/storage/storageIndex';
import { useScreenAwake } from '../../hooks/useScreenAwake';

interface Props {
  jobs: CompressionJob[];
  onCancel: () => void;
}

function getProcessedBytes(job: CompressionJob): number {
  if (job.state === 'queued') {
    return 0;
  }
  return job.source.entry.sizeBytes * (job.state === 'running' ? job.progress : 1);
}

/** Cancel is not in the footer, where the second tap of a double tap on Start would hit it. */
export function RunningBatch({ jobs, onCancel }: Props) {
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  useScreenAwake();
  usePreventRemove(true, () => setIsConfirmingStop(true));

  const totalBytes = sumSizes(jobs.map((job) => job.source.entry));
  const processedBytes = jobs.reduce((sum, job) => sum + getProcessedBytes(job), 0);
  const runningIndex = jobs.findIndex((job) => job.state === 'running');

  return (
    <Screen title="Compressor">
      <ScrollContent>
        <Card>
          <AppText variant="heading" aria-live="polite">
            Compressing {runningIndex + 1} of {jobs.length}
          </AppText>
          <ProgressBar label="All items" fraction={processedBytes / totalBytes} />
          <AppText variant="detail" color="secondaryText">
            Keep Sparebyte open. Your originals are not changed.
          </AppText>
          <PillButton label="Cancel" variant="secondary" onPress={onCancel} />
        </Card>
        <View>
          {jobs.map((job) => (
            <StatusRow
              key={job.source.entry.path}
              path={job.source.entry.path}
              status={describeJob(job)}
            >
              {job.state === 'running' && (
                <ProgressBar label="This item" fraction={job.progress} height={4} />
              )}
            </StatusRow>
          ))}
        </View>
      </ScrollContent>
      {isConfirmingStop && (
        <AppDialog
          title="Stop compressing?"
          message="Copies that are already saved will stay."
          cancelLabel="Continue"
          actions={[{ label: 'Stop', onPress: onCancel }]}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </Screen>
  );
}
