import { useEffect } from 'react';

import { useForegroundEffect } from './useForegroundEffect';
import { useAppDispatch } from '../store/hooks';
import { syncMutedApps } from '../store/mutedAppsSlice';
import { syncNotificationHistory } from '../store/notificationHistorySlice';

/** Gives the listener service the muted apps, and stores what it queued while the app was closed. */
export function useNotificationSync(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(syncMutedApps());
  }, [dispatch]);
  useForegroundEffect(() => dispatch(syncNotificationHistory()));
}
