import { useNavigation } from '@react-navigation/native';

import { useVolume, useVolumes } from '../context/VolumeContext';
import { findVolume } from '../domain/storage/volumes';
import type { Volume } from '../ports/fileSystem';

/** Returns a function that restarts the tool of the surrounding `VolumeScope` on a volume. */
export function useShowVolume(): (volume: Volume) => void {
  const navigation = useNavigation();
  return ({ rootPath }) => navigation.replaceParams({ rootPath });
}

/** Returns a function that opens the trash of the volume of `path`, or else of the tool's own. */
export function useOpenTrash(): (path?: string) => void {
  const navigation = useNavigation();
  const volumes = useVolumes();
  const { rootPath } = useVolume();
  return (path = rootPath) =>
    navigation.navigate('Trash', { rootPath: findVolume(volumes, path)?.rootPath });
}
