import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { clearHistory, resetTests } from './clearRecords';
import { AppDialog } from '../../components/AppDialog';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatFreedBytes } from '../../i18n/describeDeletion';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatNumber';

export function RecordsCard() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { entries, totalFreedBytes } = useAppSelector((state) => state.cleanupLog);
  const recordCount = useAppSelector((state) => state.notificationHistory.records?.length ?? 0);
  const sessionCount = useAppSelector((state) => state.testSessions.sessions.length);
  const [dialogName, setDialogName] = useState<'clearHistory' | 'resetTests' | null>(null);

  function closeDialog(): void {
    setDialogName(null);
  }

  function confirmRemoval(removal: AppThunk<Promise<void>>): void {
    closeDialog();
    dispatch(removal);
  }

  return (
    <Card>
      <ListRow
        icon="broom"
        accent="green"
        title="Cleanup history"
        description={
          entries.length > 0
            ? `${formatFreedBytes(totalFreedBytes)} freed in total`
            : 'No cleanups yet'
        }
        onPress={() => navigation.navigate('CleanupHistory')}
      />
      <ListRow
        icon="delete-clock-outline"
        accent="red"
        title="Clear history"
        description="Notifications, cleanups and error log"
        onPress={() => setDialogName('clearHistory')}
      />
      <ListRow
        icon="restart"
        accent="red"
        title="Reset tests"
        description={sessionCount > 0 ? formatCount(sessionCount, 'test report') : 'No reports yet'}
        onPress={sessionCount > 0 ? () => setDialogName('resetTests') : undefined}
      />
      {dialogName === 'clearHistory' && (
        <AppDialog
          title="Clear history?"
          message={`This removes your notification history (${formatCount(recordCount, 'notification')}), your cleanup history (${formatCount(entries.length, 'cleanup')}) with its total, and the error log. Your files and muted apps stay. This can't be undone.`}
          actions={[
            { label: 'Clear', variant: 'danger', onPress: () => confirmRemoval(clearHistory()) },
          ]}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'resetTests' && (
        <AppDialog
          title="Reset tests?"
          message={`This removes ${formatCount(sessionCount, 'test report')}, with all results and notes. This can't be undone.`}
          actions={[
            { label: 'Reset', variant: 'danger', onPress: () => confirmRemoval(resetTests()) },
          ]}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}
