import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AppGroupHeader } from './AppGroupHeader';
import { type AppGroup, getKeysToDismiss } from './appGroups';
import { CurrentRow } from './CurrentRow';
import { MuteDialog } from './MuteDialog';
import { useToday } from './relativeDay';
import { EmptyState } from '../../components/EmptyState';
import { VirtualList } from '../../components/VirtualList';
import { useServices } from '../../context/ServicesContext';
import type { PostedNotification } from '../../ports/notifications';
import { useAppDispatch } from '../../store/hooks';
import { showError } from '../../store/messageSlice';

interface Props {
  groups: AppGroup[];
  /** Includes the summaries that `groups` omits. */
  activeNotifications: PostedNotification[];
}

type Row = AppGroup | PostedNotification;

export function CurrentList({ groups, activeNotifications }: Props) {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const todayMs = useToday();
  const [groupToMute, setGroupToMute] = useState<AppGroup | null>(null);

  async function dismissNotifications(targets: PostedNotification[]): Promise<boolean> {
    try {
      await notifications.dismissNotifications(getKeysToDismiss(targets, activeNotifications));
      return true;
    } catch (error) {
      dispatch(
        showError('dismissNotifications', error, t`Couldn't dismiss. Try again in a moment.`),
      );
      return false;
    }
  }

  function renderRow({ item: row }: { item: Row }) {
    return 'key' in row ? (
      <CurrentRow
        notification={row}
        todayMs={todayMs}
        onDismiss={() => dismissNotifications([row])}
      />
    ) : (
      <AppGroupHeader
        group={row}
        onClear={() => dismissNotifications(row.notifications)}
        onMute={() => setGroupToMute(row)}
      />
    );
  }

  return (
    <>
      <VirtualList
        data={groups.flatMap<Row>((group) => [group, ...group.notifications])}
        renderItem={renderRow}
        keyExtractor={(row) => ('key' in row ? row.key : row.packageName)}
        getItemType={(row) => ('key' in row ? 'notification' : 'app')}
        ListEmptyComponent={
          <EmptyState
            icon="bell-check-outline"
            accent="green"
            title={t`All clear`}
            description={t`New notifications appear here as they arrive.`}
          />
        }
      />
      {groupToMute && <MuteDialog app={groupToMute} onClose={() => setGroupToMute(null)} />}
    </>
  );
}
