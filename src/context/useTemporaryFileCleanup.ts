import { useEffect } from 'react';

import { useServices } from './ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { refreshDiskSpace } from '../store/storageStatusSlice';

/** Deletes the temporary files that a killed process left. The next launch retries a failure. */
export function useTemporaryFileCleanup(): void {
  const { mediaFiles } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    mediaFiles.deleteAllTemporaryFiles().then(
      () => dispatch(refreshDiskSpace()),
      () => undefined,
    );
  }, [dispatch, mediaFiles]);
}
