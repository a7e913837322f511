import { t } from '@lingui/core/macro';

import { useServices } from '../context/ServicesContext';
import { useAppDispatch } from '../store/hooks';
import { showError } from '../store/messageSlice';
import { refreshDiskSpace } from '../store/storageStatusSlice';

/** Returns a function that opens Android's dialog for clearing the external caches of all apps. */
export function useCacheClear(): () => void {
  const { installedApps } = useServices();
  const dispatch = useAppDispatch();
  return () => {
    installedApps.requestCacheClear().then(
      () => dispatch(refreshDiskSpace()),
      (error) => {
        const message = t`Android didn't open that dialog. Use each app's App info page.`;
        dispatch(showError('requestCacheClear', error, message));
      },
    );
  };
}
