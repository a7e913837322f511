import { useEffect, useRef } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useDatabase } from '../context/DatabaseContext';
import { useServices } from '../context/ServicesContext';
import { useVolumes } from '../context/VolumeContext';
import { saveDailyTotal } from '../domain/growth/dailyTotals';
import { getUsedBytes } from '../domain/storage/storageSnapshot';
import { findVolume } from '../domain/storage/volumes';
import type { Volume } from '../ports/fileSystem';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshStorageAccess, refreshVolumes } from '../store/storageStatusSlice';
import { runPartialFileCleanup } from '../store/transferOperations';
import { createErrorHandler } from '../utils/errors';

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

/** Stores each measurement of a volume's used space as its total for today. */
function useDailyTotalRecording(): void {
  const database = useDatabase();
  const diskSpaceByRootPath = useAppSelector((state) => state.storageStatus.diskSpaceByRootPath);
  useEffect(() => {
    for (const [rootPath, diskSpace] of Object.entries(diskSpaceByRootPath)) {
      if (diskSpace) {
        saveDailyTotal(database, rootPath, getUsedBytes(diskSpace)).catch(
          createErrorHandler('saveDailyTotal'),
        );
      }
    }
  }, [database, diskSpaceByRootPath]);
}

/** Keeps the access level, the mounted volumes and their free space current. */
export function useStorageStatusSync(): void {
  const { fileSystem } = useServices();
  const dispatch = useAppDispatch();

  useDailyTotalRecording();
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
