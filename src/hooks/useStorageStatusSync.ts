import { useEffect } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from '../context/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { refreshStorageAccess, refreshVolumes } from '../store/storageStatusSlice';

/** Keeps the access level, the mounted volumes and their free space current. */
export function useStorageStatusSync(): void {
  const { fileSystem } = useServices();
  const dispatch = useAppDispatch();

  useForegroundEffect(() => {
    dispatch(refreshStorageAccess());
    dispatch(refreshVolumes());
  });

  useEffect(
    () => fileSystem.addVolumeListener(() => dispatch(refreshVolumes())),
    [dispatch, fileSystem],
  );
}
