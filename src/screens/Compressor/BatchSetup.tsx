import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import { StackActions, useNavigation } from '@react-navigation/native';

import { CautionList } from './CautionList';
import { describeRequiredSpace, describeSkipReason, listCautions } from './messages';
import { RadioCard } from './RadioCard';
import { StatusRow } from './StatusRow';
import { UnsavedJobsBanner } from './UnsavedJobsBanner';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { StatCards } from '../../components/StatCards';
import { FailureRow } from '../../components/storage/FailureRow';
import { VirtualList } from '../../components/VirtualList';
import { useDiskSpace } from '../../context/VolumeContext';
import { planBatch, type PlannedItem } from '../../domain/compressionQueue/planBatch';
import type { PreparedBatch, SkippedFile } from '../../domain/compressionQueue/prepareBatch';
import { predictLosses } from '../../domain/media/losses';
import { PRESET_NAMES, type PresetName, PRESETS } from '../../domain/media/presets';
import { formatItemCount } from '../../i18n/formatText';
import { formatBytes } from '../../utils/formatNumber';

const PRESET_TEXTS: Record<PresetName, { title: MessageDescriptor; videoHeight: number }> = {
  low: { title: msg`Low: best quality`, videoHeight: 1080 },
  medium: { title: msg`Medium: balanced`, videoHeight: 720 },
  high: { title: msg`High: smallest files`, videoHeight: 480 },
};

function listPresetOptions() {
  return PRESET_NAMES.map((value) => {
    const { imageLongEdge } = PRESETS[value];
    const { title, videoHeight } = PRESET_TEXTS[value];
    const description = t`${imageLongEdge} px photos, ${videoHeight}p videos`;
    return { value, title: t(title), description };
  });
}

interface Props {
  batch: PreparedBatch;
  presetName: PresetName;
  onSelectPreset: (presetName: PresetName) => void;
  onPickMedia: () => void;
  onStart: () => void;
}

export function BatchSetup({ batch, presetName, onSelectPreset, onPickMedia, onStart }: Props) {
  const { items, skippedFiles } = batch;
  const freeBytes = useDiskSpace()?.freeBytes ?? Infinity;

  if (items.length === 0) {
    return <EmptyBatch skippedFiles={skippedFiles} onPickMedia={onPickMedia} />;
  }

  const { plannedItems, sourceBytes, estimatedBytes } = planBatch(items, presetName, freeBytes);
  const blockedItems = plannedItems.filter((item) => !item.hasEnoughSpace);
  const runnableItems = plannedItems.filter((item) => item.hasEnoughSpace);
  const itemCount = items.length;
  const skippedCount = skippedFiles.length;
  const itemCountText = formatItemCount(itemCount);
  const skippedCountText = plural(skippedCount, { one: '# skipped', other: '# skipped' });

  const header = (
    <>
      <StatCards
        statistics={[
          { label: t`Size now`, value: formatBytes(sourceBytes) },
          { label: t`Estimated size`, value: formatBytes(estimatedBytes), color: 'success' },
        ]}
      />
      <UnsavedJobsBanner />
      {blockedItems.length > 0 && (
        <LowSpaceBanner count={blockedItems.length} hasRunnableItems={runnableItems.length > 0} />
      )}
      <RadioCard
        label={t`Compression`}
        options={listPresetOptions()}
        selectedValue={presetName}
        onSelect={onSelectPreset}
      />
    </>
  );

  return (
    <Screen
      title={t`Compressor`}
      subtitle={skippedFiles.length > 0 ? `${itemCountText} · ${skippedCountText}` : itemCountText}
      headerActions={
        <IconButton icon="image-multiple-outline" label={t`Choose again`} onPress={onPickMedia} />
      }
      footer={<PillButton label={t`Start`} detail={itemCountText} onPress={onStart} />}
    >
      <VirtualList
        data={[...skippedFiles, ...blockedItems, ...runnableItems]}
        ListHeaderComponent={header}
        getItemType={(row) => ('reason' in row ? 'skipped' : 'planned')}
        renderItem={({ item: row }) =>
          'reason' in row ? (
            <SkippedRow {...row} />
          ) : (
            <PlannedRow {...row} presetName={presetName} />
          )
        }
      />
    </Screen>
  );
}

function EmptyBatch({
  skippedFiles,
  onPickMedia,
}: Pick<Props, 'onPickMedia'> & Pick<PreparedBatch, 'skippedFiles'>) {
  const navigation = useNavigation();
  const header = skippedFiles.some(({ reason }) => reason === 'hasCopy') ? (
    <EmptyState
      icon="check-circle-outline"
      accent="green"
      title={t`Already compressed`}
      description={t`Replace the originals with their copies to free the space.`}
      action={{
        label: t`Ready to replace`,
        onPress: () => navigation.dispatch(StackActions.replace('ReadyToReplace')),
      }}
    />
  ) : (
    <EmptyState
      icon="image-off-outline"
      accent="orange"
      title={t`Nothing to compress`}
      description={t`Sparebyte takes JPEG, HEIC, AVIF, PNG and WebP photos, and MP4, MOV and 3GP videos.`}
    />
  );
  return (
    <Screen
      title={t`Compressor`}
      footer={<PillButton label={t`Choose again`} variant="secondary" onPress={onPickMedia} />}
    >
      <VirtualList
        data={skippedFiles}
        ListHeaderComponent={header}
        renderItem={({ item }) => <SkippedRow {...item} />}
      />
    </Screen>
  );
}

function LowSpaceBanner({ count, hasRunnableItems }: { count: number; hasRunnableItems: boolean }) {
  return (
    <Banner
      icon="alert-outline"
      accent="orange"
      title={plural(count, { one: "# item doesn't fit yet", other: "# items don't fit yet" })}
      message={
        hasRunnableItems
          ? t`An item needs twice its size free. The others go first, and replacing their originals makes room.`
          : t`An item needs twice its size free. Free up some space first.`
      }
    />
  );
}

function SkippedRow({ path, reason }: SkippedFile) {
  return <FailureRow path={path} message={describeSkipReason(reason)} />;
}

function PlannedRow({
  item: { source, media, keepOnlyReason },
  estimatedBytes,
  hasEnoughSpace,
  presetName,
}: PlannedItem & Pick<Props, 'presetName'>) {
  const sourceSize = formatBytes(source.sizeBytes);
  const estimatedSize = formatBytes(estimatedBytes);
  const cautions = listCautions(media ? predictLosses(media, presetName) : [], keepOnlyReason);
  return (
    <StatusRow file={source} status={t`${sourceSize} → about ${estimatedSize}`}>
      <CautionList
        cautions={hasEnoughSpace ? cautions : [describeRequiredSpace(source), ...cautions]}
      />
    </StatusRow>
  );
}
