import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { showMessage } from '../../store/messageSlice';

/** Each function opens a page of Android's Settings, or tells the user how to reach it. */
export function useSystemPages() {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  return {
    openAccessSettings(): void {
      notifications.openAccessSettings().catch(() => {
        dispatch(showMessage('Open Android Settings and search for "notification access".'));
      });
    },
    openAppInfo(): void {
      notifications.openAppInfo().catch(() => {
        dispatch(showMessage('Open Android Settings, then Apps, Sparebyte.'));
      });
    },
  };
}
