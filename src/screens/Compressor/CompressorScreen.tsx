import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { BatchResult } from './BatchResult';
import { BatchSetup } from './BatchSetup';
import { MediaChoice } from './MediaChoice';
import { RunningBatch } from './RunningBatch';
import { useCompressor } from './useCompressor';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import type { PresetName } from '../../domain/media/presets';
import type { ScreenProps } from '../../routes';

export function CompressorScreen({ route }: ScreenProps<'Compressor'>) {
  return (
    <StorageAccessGate
      title="Compressor"
      requiredAccess="media"
      explanation={t`Sparebyte needs all-files access to read your photos and videos with their date and location.`}
    >
      <CompressorContent paths={route.params?.paths ?? []} />
    </StorageAccessGate>
  );
}

function CompressorContent({ paths }: { paths: string[] }) {
  const { state, pickMedia, startBatch, cancelBatch, reopenBatch } = useCompressor(paths);
  const [presetName, setPresetName] = useState<PresetName>('medium');

  switch (state.status) {
    case 'choosing':
      return <MediaChoice error={state.error} onPickMedia={pickMedia} />;
    case 'preparing':
      return (
        <Screen title="Compressor">
          <LoadingState label="Reading your photos and videos…" />
        </Screen>
      );
    case 'ready':
      return (
        <BatchSetup
          batch={state.batch}
          presetName={presetName}
          onSelectPreset={setPresetName}
          onPickMedia={pickMedia}
          onStart={() => startBatch(state.batch, presetName)}
        />
      );
    case 'running':
      return <RunningBatch jobs={state.jobs} onCancel={cancelBatch} />;
    case 'finished':
      return (
        <BatchResult
          jobs={state.jobs}
          skippedFiles={state.batch.skippedFiles}
          onRetry={() => reopenBatch(state.batch)}
        />
      );
  }
}
