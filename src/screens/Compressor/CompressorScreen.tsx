import { t } from '@lingui/core/macro';
import { type PropsWithChildren, useEffect, useMemo, useState } from 'react';

import { BatchSetup } from './BatchSetup';
import { JobResults } from './JobResults';
import { MediaChoice } from './MediaChoice';
import { RetryBanner } from './RetryBanner';
import { RunningQueue } from './RunningQueue';
import { useMediaSelection } from './useMediaSelection';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import { useJobStore, useJobStoreState } from '../../context/JobStoreContext';
import { hasOutput, isPending, type JobInput } from '../../domain/compressionQueue/job';
import { enqueueJobs, listBatchJobs } from '../../domain/compressionQueue/queueCommands';
import type { PresetName } from '../../domain/media/presets';
import type { ScreenProps } from '../../routes';
import { closeBatch } from '../../store/compressionQueue';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatInteger } from '../../utils/formatNumber';

export function MediaAccessGate({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <StorageAccessGate
      title={title}
      requiredAccess="media"
      explanation={t`Sparebyte needs all-files access to read your photos and videos with their date and location.`}
    >
      {children}
    </StorageAccessGate>
  );
}

export function CompressorScreen(props: ScreenProps<'Compressor'>) {
  return (
    <MediaAccessGate title={t`Compressor`}>
      <CompressorContent {...props} />
    </MediaAccessGate>
  );
}

function CompressorContent({ navigation, route }: ScreenProps<'Compressor'>) {
  const dispatch = useAppDispatch();
  const keepOriginalDefault = useAppSelector((state) => state.settings.keepOriginalDefault);
  const jobStore = useJobStore();
  const { jobs, syncStatus } = useJobStoreState();
  const batchJobs = useMemo(() => listBatchJobs(jobs), [jobs]);
  const { selection, pickMedia, chooseFiles, clearSelection } = useMediaSelection(
    route.params?.files ?? [],
  );
  const [presetName, setPresetName] = useState<PresetName>('medium');

  useEffect(
    () => () => {
      dispatch(closeBatch());
    },
    [dispatch],
  );

  function startBatch(inputs: JobInput[]): void {
    enqueueJobs(jobStore, inputs, presetName);
    clearSelection();
    // A language change remounts this screen, which must not offer the same files again.
    navigation.setParams({ files: [] });
  }

  if (selection.status === 'preparing' || syncStatus === 'loading') {
    return (
      <Screen title={t`Compressor`}>
        <LoadingState label={t`Reading your photos and videos…`} />
      </Screen>
    );
  }
  if (selection.status === 'ready') {
    return (
      <BatchSetup
        batch={selection.batch}
        presetName={presetName}
        onSelectPreset={setPresetName}
        onPickMedia={pickMedia}
        onStart={() => startBatch(selection.batch.items)}
      />
    );
  }
  if (selection.status === 'pickerFailed' || batchJobs.length === 0) {
    return (
      <MediaChoice hasPickerFailed={selection.status === 'pickerFailed'} onPickMedia={pickMedia} />
    );
  }
  if (batchJobs.some(isPending)) {
    return <RunningQueue jobs={batchJobs} />;
  }

  const copyCount = formatInteger(batchJobs.filter(hasOutput).length);
  const totalCount = formatInteger(batchJobs.length);
  return (
    <JobResults
      title={t`Compressor`}
      subtitle={t`${copyCount} of ${totalCount} compressed`}
      jobs={batchJobs}
      isReplaceDefault={!keepOriginalDefault}
    >
      <RetryBanner jobs={batchJobs} onChooseAgain={chooseFiles} />
    </JobResults>
  );
}
