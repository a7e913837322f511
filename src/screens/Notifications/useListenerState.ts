import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useForegroundEffect } from '../../context/useForegroundEffect';
import type { ListenerState } from '../../ports/notifications';
import { useAppDispatch } from '../../store/hooks';
import { syncNotificationHistory } from '../../store/notificationHistorySlice';

/** A burst of changes, such as after Clear all, causes one refresh. */
const REFRESH_DELAY_MS = 150;
const DISCONNECTED: ListenerState = { status: 'disconnected' };

/**
 * Returns the live state of the listener service, or null until it has been read. While mounted, it
 * also keeps the history current, and requests a rebind whenever it finds the listener disconnected.
 */
export function useListenerState(): ListenerState | null {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const [listenerState, setListenerState] = useState<ListenerState | null>(null);
  const requestCountRef = useRef(0);

  async function refreshState(): Promise<void> {
    dispatch(syncNotificationHistory());
    requestCountRef.current += 1;
    const requestNumber = requestCountRef.current;
    const state = await notifications.getListenerState().catch(() => DISCONNECTED);
    if (requestNumber === requestCountRef.current) {
      setListenerState(state);
    }
    if (state.status === 'disconnected') {
      // After a rejection the disconnected state stays on screen, with the manual steps.
      await notifications.requestRebind().catch(() => undefined);
    }
  }

  useForegroundEffect(refreshState);

  const refreshAfterChange = useEffectEvent(refreshState);
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = notifications.addChangeListener(() => {
      if (timeout === undefined) {
        timeout = setTimeout(() => {
          timeout = undefined;
          refreshAfterChange();
        }, REFRESH_DELAY_MS);
      }
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [notifications]);

  return listenerState;
}
