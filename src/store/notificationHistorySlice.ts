import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { AppThunk } from './createAppStore';
import type { HistoryPages } from './persistence/historyPages';
import { type PersistenceFault, reportFault } from './persistence/persistenceFaultsSlice';
import type { NotificationRecord } from '../domain/notifications/notificationRecord';
import { updateHistory } from '../domain/notifications/updateHistory';
import type { NotificationPort } from '../ports/notifications';
import { createErrorHandler } from '../utils/errors';

const EVENT_BATCH_SIZE = 500;

/** `records` is null until the first sync has finished. */
const initialState: { records: NotificationRecord[] | null } = { records: null };

/** A copy of what `HistoryPages` has stored, for the screens. */
export const notificationHistorySlice = createSlice({
  name: 'notificationHistory',
  initialState,
  reducers: {
    setRecords(state, action: PayloadAction<NotificationRecord[]>) {
      // Immer does not traverse a frozen array.
      state.records = freeze(action.payload);
    },
  },
});

/** Removes each batch of events from the queue only after its records have been stored. */
async function drainQueue(
  notifications: NotificationPort,
  historyPages: HistoryPages,
): Promise<PersistenceFault | null> {
  const status = await historyPages.loadPages();
  if (status === 'unreadable' || status === 'newerVersion') {
    return status;
  }
  let events;
  do {
    events = await notifications.readEvents(EVENT_BATCH_SIZE);
    await historyPages.saveRecords(updateHistory(historyPages.getRecords(), events, Date.now()));
    if (events.length > 0) {
      await notifications.removeEvents(events.map((event) => event.id));
    }
  } while (events.length === EVENT_BATCH_SIZE);
  return status === 'corrupt' ? status : null;
}

/** Reports only a changed `fault`, because each notification starts a sync. */
function publishHistory(fault: PersistenceFault | null): AppThunk<void> {
  return (dispatch, getState, { historyPages }) => {
    dispatch(notificationHistorySlice.actions.setRecords(historyPages.getRecords()));
    if (fault !== getState().persistenceFaults.notificationHistory) {
      dispatch(reportFault('notificationHistory', fault));
    }
  };
}

/** Moves the queued events into the history, and prunes it. */
export function syncNotificationHistory(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, historyPages, historyTasks }) =>
    historyTasks.runTask(async () => {
      const drain = drainQueue(services.notifications, historyPages);
      const fault = await drain.catch(createErrorHandler('syncNotificationHistory', 'unsaved'));
      dispatch(publishHistory(fault));
    });
}

/** Removes the history and the queue. Rejects if a part of either remains. */
export function clearNotificationHistory(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { services, historyPages, historyTasks }) =>
    historyTasks.runTask(async () => {
      await services.notifications.clearEvents();
      await historyPages.clearPages();
      dispatch(publishHistory(null));
    });
}
