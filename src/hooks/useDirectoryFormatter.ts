import { t } from '@lingui/core/macro';

import { findVolume } from '../domain/storage/volumes';
import { useAppSelector } from '../store/hooks';
import { getRelativePath } from '../utils/paths';

/** Returns a function that names a directory for the user: "DCIM/Camera", or its volume's name. */
export function useDirectoryFormatter(): (directoryPath: string) => string {
  const volumes = useAppSelector((state) => state.storageStatus.volumes);
  return (directoryPath) => {
    const volume = findVolume(volumes, directoryPath);
    return volume
      ? getRelativePath(volume.rootPath, directoryPath) || t`Internal storage`
      : directoryPath;
  };
}
