import { clearCleanupLog } from '../../store/cleanupLogSlice';
import type { AppThunk } from '../../store/createAppStore';
import { showMessage } from '../../store/messageSlice';
import { clearNotificationHistory } from '../../store/notificationHistorySlice';
import { checkCollectionLoaded } from '../../store/persistence/persistenceFaultsSlice';
import { getSliceKey } from '../../store/persistence/slicePersistence';
import { getBackupKey } from '../../store/persistence/storedRow';
import { clearTestSessions } from '../../store/testSessionsSlice';

/** Removes the notification history with its queue, and the cleanup log. */
export function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await dispatch(clearNotificationHistory());
      await services.keyValueStorage.removeItem(getBackupKey(getSliceKey('cleanupLog')));
    } catch {
      dispatch(showMessage("Couldn't clear all of your history. Try again."));
      return;
    }
    if (dispatch(checkCollectionLoaded('cleanupLog'))) {
      dispatch(clearCleanupLog());
      dispatch(showMessage('History cleared.'));
    }
  };
}

export function resetTests(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.keyValueStorage.removeItem(getBackupKey(getSliceKey('testSessions')));
    } catch {
      dispatch(showMessage("Couldn't reset your tests. Try again."));
      return;
    }
    if (dispatch(checkCollectionLoaded('testSessions'))) {
      dispatch(clearTestSessions());
      dispatch(showMessage('Tests reset.'));
    }
  };
}
