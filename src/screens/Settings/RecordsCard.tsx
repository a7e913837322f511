import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { clearHistory, resetTests } from './clearRecords';
import { AppDialog } from '../../components/AppDialog';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import type { AppThunk } from '../../store/createAppStore';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatBytes } from '../../utils/formatNumber';

export function RecordsCard() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { entries, totalFreedBytes } = useAppSelector((state) => state.cleanupLog);
  const recordCount = useAppSelector((state) => state.notificationHistory.records?.length ?? 0);
  const sessionCount = useAppSelector((state) => state.testSessions.sessions.length);
  const [dialogName, setDialogName] = useState<'clearHistory' | 'resetTests' | null>(null);
  const cleanupCount = entries.length;
  const freedSize = formatBytes(totalFreedBytes);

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
        title={t`Cleanup history`}
        description={cleanupCount > 0 ? t`${freedSize} freed in total` : t`No cleanups yet`}
        onPress={() => navigation.navigate('CleanupHistory')}
      />
      <ListRow
        icon="delete-clock-outline"
        accent="red"
        title={t`Clear history`}
        description={t`Notifications, cleanups and error log`}
        onPress={() => setDialogName('clearHistory')}
      />
      <ListRow
        icon="restart"
        accent="red"
        title={t`Reset tests`}
        description={
          sessionCount > 0
            ? plural(sessionCount, { one: '# test report', other: '# test reports' })
            : t`No reports yet`
        }
        onPress={sessionCount > 0 ? () => setDialogName('resetTests') : undefined}
      />
      {dialogName === 'clearHistory' && (
        <AppDialog
          title={t`Clear history?`}
          message={t`This removes your notification history (${plural(recordCount, { one: '# notification', other: '# notifications' })}), your cleanup history (${plural(cleanupCount, { one: '# cleanup', other: '# cleanups' })}) with its total and file names, your swipe review progress and the error log. Your files, Trash and muted apps stay. This can't be undone.`}
          actions={[
            {
              label: t({ message: 'Clear', context: 'erase history' }),
              variant: 'danger',
              onPress: () => confirmRemoval(clearHistory()),
            },
          ]}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'resetTests' && (
        <AppDialog
          title={t`Reset tests?`}
          message={plural(sessionCount, {
            one: "This removes # test report, with all results and notes. This can't be undone.",
            other: "This removes # test reports, with all results and notes. This can't be undone.",
          })}
          actions={[
            { label: t`Reset`, variant: 'danger', onPress: () => confirmRemoval(resetTests()) },
          ]}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}
