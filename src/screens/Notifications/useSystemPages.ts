import { t } from '@lingui/core/macro';

import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { showError } from '../../store/messageSlice';

/** Each function opens a page of Android's Settings, or tells the user how to reach it. */
export function useSystemPages() {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  return {
    openAccessSettings(): void {
      notifications.openAccessSettings().catch((error) => {
        dispatch(
          showError(
            'openNotificationAccess',
            error,
            t`Open Android Settings and search for “notification access”.`,
          ),
        );
      });
    },
    openAppInfo(): void {
      notifications.openAppInfo().catch((error) => {
        dispatch(showError('openAppInfo', error, t`Open Android Settings, then Apps, Sparebyte.`));
      });
    },
  };
}
