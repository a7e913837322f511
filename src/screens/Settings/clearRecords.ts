import { t } from '@lingui/core/macro';

import { clearJobHistory } from '../../domain/compressionQueue/queueCommands';
import { clearFileCaches } from '../../domain/database/fileCache';
import { clearDailyTotals } from '../../domain/growth/dailyTotals';
import { clearJournal } from '../../domain/journal/journal';
import { clearDecisions } from '../../domain/swipeReview/decisionTable';
import { clearCleanupLog } from '../../store/cleanupLogSlice';
import { closeBatch } from '../../store/compressionQueue';
import type { AppThunk } from '../../store/createAppStore';
import { showError, showMessage } from '../../store/messageSlice';
import { clearNotificationHistory } from '../../store/notificationHistorySlice';
import { checkCollectionLoaded } from '../../store/persistence/persistenceFaultsSlice';
import { getSliceKey } from '../../store/persistence/slicePersistence';
import { getBackupKey } from '../../store/persistence/storedRow';
import { clearTestSessions } from '../../store/testSessionsSlice';

/** Removes every history, log and cache. Kept copies, test reports and muted apps stay. */
export function clearHistory(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, database, jobStore, diagnosticsLog }) => {
    try {
      await dispatch(clearNotificationHistory());
      await services.keyValueStorage.removeItem(getBackupKey(getSliceKey('cleanupLog')));
      await diagnosticsLog.clearEntries();
      if (dispatch(checkCollectionLoaded('cleanupLog'))) {
        dispatch(clearCleanupLog());
        // Last, so that a failing database keeps nothing else from being cleared.
        await dispatch(closeBatch());
        await clearJobHistory(jobStore, services.fileSystem);
        await clearJournal(database);
        await clearDailyTotals(database);
        await clearDecisions(database);
        await clearFileCaches(database);
        dispatch(showMessage(t`History cleared.`));
      }
    } catch (error) {
      dispatch(showError('clearHistory', error, t`Couldn't clear all of your history. Try again.`));
    }
  };
}

export function resetTests(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    try {
      await services.keyValueStorage.removeItem(getBackupKey(getSliceKey('testSessions')));
    } catch (error) {
      dispatch(showError('resetTests', error, t`Couldn't reset your tests. Try again.`));
      return;
    }
    if (dispatch(checkCollectionLoaded('testSessions'))) {
      dispatch(clearTestSessions());
      dispatch(showMessage(t`Tests reset.`));
    }
  };
}
