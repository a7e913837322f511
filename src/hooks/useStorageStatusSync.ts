import { useEffect, useRef } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useServices } from '../context/ServicesContext';
import { useVolumes } from '../context/VolumeContext';
import { findVolume } from '../domain/storage/volumes';
import type { Volume } from '../ports/fileSystem';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshStorageAccess, refreshVolumes } from '../store/storageStatusSlice';
import { runPartialFileCleanup } from '../store/transferOperations';

/** Cleans a volume only when it becomes accessible, because a transfer can be running on another. */
function usePartialFileCleanup(): void {
  const dispatch = useAppDispatch();
  const volumes = useVolumes();
  const hasAllFilesAccess = useAppSelector((state) => state.storageStatus.access === 'all');
  const cleanedVolumesRef = useRef<Volume[]>([]);

  useEffect(() => {
    const accessibleVolumes = hasAllFilesAccess ? volumes : [];
    accessibleVolumes
      .filter(({ rootPath }) => !findVolume(cleanedVolumesRef.current, rootPath))
      .forEach((volume) => dispatch(runPartialFileCleanup(volume)));
    cleanedVolumesRef.current = accessibleVolumes;
  }, [dispatch, hasAllFilesAccess, volumes]);
}

/** Keeps the access level, the mounted volumes and their free space current. */
export function useStorageStatusSync(): void {
  const { fileSystem } = useServices();
  const dispatch = useAppDispatch();

  usePartialFileCleanup();
  useForegroundEffect(() => {
    dispatch(refreshStorageAccess());
    dispatch(refreshVolumes());
  });

  useEffect(
    () => fileSystem.addVolumeListener(() => dispatch(refreshVolumes())),
    [dispatch, fileSystem],
  );
}
