import { useCallback, useEffect } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { applyStorageChanges } from '../../../store/applyStorageChanges';
import { useAppDispatch } from '../../../store/hooks';

/** `listing` is null until `path` has been listed, and keeps its value during a reload. */
export function useDirectoryListing(path: string) {
  const { fileSystem } = useServices();
  const dispatch = useAppDispatch();
  const loadListing = useCallback(
    async () => ({ path, listing: await fileSystem.listDirectory(path) }),
    [fileSystem, path],
  );
  const { status, value, reload } = useAsyncResult('listDirectory', loadListing);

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
