import { useCallback } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useAsyncResult } from '../../../utils/useAsyncResult';

/** `listing` is null until `path` has been listed, and keeps its value during a reload. */
export function useDirectoryListing(path: string) {
  const { fileSystem } = useServices();
  const loadListing = useCallback(
    async () => ({ path, listing: await fileSystem.listDirectory(path) }),
    [fileSystem, path],
  );
  const { status, value, reload } = useAsyncResult('listDirectory', loadListing);

  return {
    listing: value?.path === path ? value.listing : null,
    hasFailed: status === 'failed',
    reloadListing: reload,
  };
}
