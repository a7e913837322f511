import { View } from 'react-native';

import { CautionList } from './CautionList';
import { listCautions } from './messages';
import { RadioCard } from './RadioCard';
import { SkippedRows } from './SkippedRows';
import { StatusRow } from './StatusRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StatCards } from '../../components/StatCards';
import type { PreparedBatch } from '../../domain/media/compressionJob';
import { estimateOutputBytes } from '../../domain/media/estimateSize';
import { predictLosses } from '../../domain/media/losses';
import { PRESET_NAMES, type PresetName, PRESETS } from '../../domain/media/presets';
import { sumSizes } from '../../domain/storage/storageIndex';
import { formatBytes, formatCount } from '../../utils/formatNumber';

const PRESET_TEXTS: Record<PresetName, { title: string; videoLabel: string }> = {
  low: { title: 'Low: best quality', videoLabel: '1080p' },
  medium: { title: 'Medium: balanced', videoLabel: '720p' },
  high: { title: 'High: smallest files', videoLabel: '480p' },
};

const PRESET_OPTIONS = PRESET_NAMES.map((value) => {
  const { imageLongEdge } = PRESETS[value];
  const { title, videoLabel } = PRESET_TEXTS[value];
  const description = `${imageLongEdge} px photos, ${videoLabel} videos`;
  return { value, title, description };
});

interface Props {
  batch: PreparedBatch;
  presetName: PresetName;
  onSelectPreset: (presetName: PresetName) => void;
  onPickMedia: () => void;
  onStart: () => void;
}

export function BatchSetup({ batch, presetName, onSelectPreset, onPickMedia, onStart }: Props) {
  const { inputs, skippedFiles } = batch;

  if (inputs.length === 0) {
    return (
      <Screen title="Compressor" footer={<PillButton label="Choose again" onPress={onPickMedia} />}>
        <ScrollContent>
          <EmptyState
            icon="image-off-outline"
            accent="orange"
            title="Nothing to compress"
            description="Sparebyte takes JPEG, HEIC, AVIF, PNG and WebP photos, and MP4, MOV and 3GP videos."
          />
          <View>
            <SkippedRows skippedFiles={skippedFiles} />
          </View>
        </ScrollContent>
      </Screen>
    );
  }

  const sourceBytes = sumSizes(inputs.map(({ source }) => source.entry));
  const estimates = inputs.map(({ source }) => estimateOutputBytes(source, presetName));
  const estimatedBytes = estimates.reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  const itemCountText = formatCount(inputs.length, 'item');

  return (
    <Screen
      title="Compressor"
      subtitle={
        skippedFiles.length > 0
          ? `${itemCountText} · ${skippedFiles.length} skipped`
          : itemCountText
      }
      headerActions={
        <IconButton icon="image-multiple-outline" label="Choose again" onPress={onPickMedia} />
      }
      footer={<PillButton label="Start" detail={itemCountText} onPress={onStart} />}
    >
      <ScrollContent>
        <StatCards
          statistics={[
            { label: 'Size now', value: formatBytes(sourceBytes) },
            { label: 'Estimated size', value: formatBytes(estimatedBytes), color: 'success' },
          ]}
        />
        <RadioCard
          label="Compression"
          options={PRESET_OPTIONS}
          selectedValue={presetName}
          onSelect={onSelectPreset}
        />
        <View>
          <SkippedRows skippedFiles={skippedFiles} />
          {inputs.map(({ source, keepOnlyReason }, index) => (
            <StatusRow
              key={source.entry.path}
              path={source.entry.path}
              status={`${formatBytes(source.entry.sizeBytes)} → about ${formatBytes(estimates[index])}`}
            >
              <CautionList
                cautions={listCautions(predictLosses(source, presetName), keepOnlyReason)}
              />
            </StatusRow>
          ))}
        </View>
      </ScrollContent>
    </Screen>
  );
}
