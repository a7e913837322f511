import { t } from '@lingui/core/macro';

import { Banner } from '../../components/Banner';
import { useVolume, useVolumes } from '../../context/VolumeContext';
import { useTrash } from '../../hooks/useTrash';
import { useShowVolume } from '../../hooks/useVolumeNavigation';
import { getVolumeName } from '../../i18n/getVolumeName';
import type { Volume } from '../../ports/fileSystem';
import { formatBytes } from '../../utils/formatNumber';

function TrashBanner({ volume }: { volume: Volume }) {
  const showVolume = useShowVolume();
  const trash = useTrash(volume).value;
  if (!trash?.items.length) {
    return null;
  }
  const size = formatBytes(trash.sizeBytes);
  return (
    <Banner
      icon="trash-can-outline"
      title={getVolumeName(volume)}
      message={t`${size} more in Trash`}
      action={{
        label: t({ message: 'Show', context: 'button' }),
        onPress: () => showVolume(volume),
      }}
    />
  );
}

/** Accounts for the rest of the size on Home, which sums the trash of all volumes. */
export function OtherTrashBanners() {
  const { rootPath } = useVolume();
  return useVolumes()
    .filter((volume) => volume.rootPath !== rootPath)
    .map((volume) => <TrashBanner key={volume.rootPath} volume={volume} />);
}
