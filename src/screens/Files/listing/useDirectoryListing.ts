import { useCallback, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useAsyncResult } from '../../../utils/useAsyncResult';

/** `listing` is null until `path` has been listed, and keeps its value during a reload. */
export function useDirectoryListing(path: string) {
  const { fileSystem } = useServices();
  const [revision, setRevision] = useState(0);
  const { status, value } = useAsyncResult(
    useCallback(
      async () => ({ path, revision, listing: await fileSystem.listDirectory(path) }),
      [fileSystem, path, revision],
    ),
  );
  const reloadListing = useCallback(() => setRevision((current) => current + 1), []);

  return {
    listing: value?.path === path ? value.listing : null,
    hasFailed: status === 'failed',
    reloadListing,
  };
}
