import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useVolume, useVolumes } from '../../context/VolumeContext';
import { useShowVolume } from '../../hooks/useVolumeNavigation';
import { getVolumeName } from '../../i18n/getVolumeName';
import type { Volume } from '../../ports/fileSystem';
import { FilterBar } from '../FilterBar';

interface PickerProps {
  volumes: readonly Volume[];
  selectedVolume: Volume;
  onSelect: (volume: Volume) => void;
}

/** Renders nothing unless there is a choice. */
export function VolumePicker({ volumes, selectedVolume, onSelect }: PickerProps) {
  const options = volumes.map((volume) => ({ value: volume, label: getVolumeName(volume) }));
  return volumes.length > 1 ? (
    <FilterBar
      label={t`Storage`}
      options={options}
      selectedValue={selectedVolume}
      onSelect={onSelect}
    />
  ) : null;
}

/** The pills below a tool's header. Without `onSelect`, they switch the tool's own volume. */
export function VolumeSwitch({ onSelect }: Partial<Pick<PickerProps, 'onSelect'>>) {
  const { spacing } = useTheme();
  const showVolume = useShowVolume();
  const volumes = useVolumes();
  const volume = useVolume();
  return (
    <View style={{ paddingHorizontal: spacing.lg }}>
      <VolumePicker volumes={volumes} selectedVolume={volume} onSelect={onSelect ?? showVolume} />
    </View>
  );
}
