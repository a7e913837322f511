import { IconButton } from '../../components/IconButton';

export function MuteButton({ appLabel, onPress }: { appLabel: string; onPress: () => void }) {
  return (
    <IconButton
      icon="bell-off-outline"
      variant="plain"
      label={`Mute ${appLabel}`}
      onPress={onPress}
    />
  );
}
