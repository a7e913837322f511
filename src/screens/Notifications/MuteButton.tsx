import { t } from '@lingui/core/macro';

import { IconButton } from '../../components/IconButton';

interface Props {
  appLabel: string;
  isMuted: boolean;
  onPress: () => void;
}

export function MuteButton({ appLabel, isMuted, onPress }: Props) {
  return (
    <IconButton
      icon={isMuted ? 'pencil-outline' : 'bell-off-outline'}
      variant="plain"
      label={isMuted ? t`Edit mute for ${appLabel}` : t`Mute ${appLabel}`}
      onPress={onPress}
    />
  );
}
