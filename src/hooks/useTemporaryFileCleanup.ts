import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { refreshDiskSpace } from '../store/storageStatusSlice';
import { createErrorHandler } from '../utils/errors';

/** Deletes the temporary files that a killed process left. The next launch retries a failure. */
export function useTemporaryFileCleanup(): void {
  const { mediaFiles } = useServices();
  const dispatch = useAppDispatch();

  useEffect(() => {
    mediaFiles
      .deleteAllTemporaryFiles()
      .then(() => dispatch(refreshDiskSpace()), createErrorHandler('deleteTemporaryFiles'));
  }, [dispatch, mediaFiles]);
}
