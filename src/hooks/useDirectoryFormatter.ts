import { useVolumes } from '../context/VolumeContext';
import { findVolume } from '../domain/storage/volumes';
import { getVolumeName } from '../i18n/getVolumeName';
import { getRelativePath } from '../utils/paths';

/**
 * Returns a function that names a directory for the user: "DCIM/Camera", "SD card/DCIM/Camera", or
 * for a root the name of its volume.
 */
export function useDirectoryFormatter(): (directoryPath: string) => string {
  const volumes = useVolumes();
  return (directoryPath) => {
    const volume = findVolume(volumes, directoryPath);
    if (!volume) {
      return directoryPath;
    }
    return volume.kind === 'internal' && directoryPath !== volume.rootPath
      ? getRelativePath(volume.rootPath, directoryPath)
      : getVolumeName(volume) + directoryPath.slice(volume.rootPath.length);
  };
}
