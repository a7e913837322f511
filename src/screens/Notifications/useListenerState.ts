import { useCallback, useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import type { ListenerState } from '../../ports/notifications';
import { useAppDispatch } from '../../store/hooks';
import { syncNotificationHistory } from '../../store/notificationHistorySlice';
import { createErrorHandler } from '../../utils/errors';

/** A burst of changes, such as after Clear all, causes one reload. */
const RELOAD_DELAY_MS = 150;
const DISCONNECTED: ListenerState = { status: 'disconnected' };

/**
 * Returns the live state of the listener service, or null until it has been read. While mounted, it
 * also keeps the history current, and requests a rebind whenever it finds the listener disconnected.
 */
export function useListenerState(): ListenerState | null {
  const { lifecycle, notifications } = useServices();
  const dispatch = useAppDispatch();

  const loadState = useCallback(async () => {
    dispatch(syncNotificationHistory());
    const state = await notifications
      .getListenerState()
      .catch(createErrorHandler('getListenerState', DISCONNECTED));
    if (state.status === 'disconnected') {
      // After a rejection the disconnected state stays on screen, with the manual steps.
      notifications.requestRebind().catch(createErrorHandler('rebindListener'));
    }
    return state;
  }, [dispatch, notifications]);
  const { value: listenerState, reload } = useAsyncResult('getListenerState', loadState);

  useEffect(
    () =>
      lifecycle.addForegroundListener((isForeground) => {
        if (isForeground) {
          reload();
        }
      }),
    [lifecycle, reload],
  );

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = notifications.addChangeListener(() => {
      if (timeout === undefined) {
        timeout = setTimeout(() => {
          timeout = undefined;
          reload();
        }, RELOAD_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [notifications, reload]);

  return listenerState ?? null;
}
