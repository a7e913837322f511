import { useCallback, useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { omitTrashDirectory } from '../../../domain/trash/trashLayout';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useTrashRevision } from '../../../hooks/useTrash';
import { applyStorageChanges } from '../../../store/applyStorageChanges';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

/** `listing` is null until `path` has been listed, and keeps its value during a reload. */
export function useDirectoryListing(path: string) {
  const { fileSystem } = useServices();
  const dispatch = useAppDispatch();
  const isVolumeRoot = useAppSelector((state) =>
    state.storageStatus.volumes.some(({ rootPath }) => rootPath === path),
  );
  const loadListing = useCallback(async () => {
    const listing = await fileSystem.listDirectory(path);
    return { path, listing: isVolumeRoot ? omitTrashDirectory(listing) : listing };
  }, [fileSystem, path, isVolumeRoot]);
  // Undo can restore entries into `path`.
  const { status, value, reload } = useAsyncResult('listDirectory', loadListing, {
    revision: useTrashRevision(),
  });

  useEffect(() => {
    if (value) {
      dispatch(applyStorageChanges([{ type: 'listed', path: value.path, listing: value.listing }]));
    }
  }, [dispatch, value]);

  return {
    listing: value?.path === path ? value.listing : null,
    hasFailed: status === 'failed',
    reloadListing: reload,
  };
}
