import { useCallback } from 'react';

import { type AsyncResult, useAsyncResult } from './useAsyncResult';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useServices } from '../context/ServicesContext';
import { useVolumes } from '../context/VolumeContext';
import { listTrash, type TrashContent } from '../domain/trash/listTrash';
import type { Volume } from '../ports/fileSystem';
import { useAppSelector } from '../store/hooks';

/** Changes after each operation that moves an entry into or out of the trash. */
export function useTrashRevision(): number {
  return useAppSelector((state) => state.trash.revision);
}

/**
 * The trash of `volume`, or of all mounted volumes. Other apps can change it, so it is read again on
 * each return to the screen. It is empty without all-files access.
 */
export function useTrash(volume?: Volume): AsyncResult<TrashContent> {
  const { fileSystem } = useServices();
  const volumes = useVolumes();
  const hasAccess = useAppSelector((state) => state.storageStatus.access === 'all');
  const loadTrash = useCallback(
    (signal: AbortSignal) => {
      const requestedVolumes = volume ? [volume] : volumes;
      return listTrash(fileSystem, hasAccess ? requestedVolumes : [], signal);
    },
    [fileSystem, volume, volumes, hasAccess],
  );
  return useAsyncResult('listTrash', loadTrash, {
    isPaused: !useIsScreenVisible(),
    revision: useTrashRevision(),
  });
}
