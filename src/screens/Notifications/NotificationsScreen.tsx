import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { AccessExplainer } from './AccessExplainer';
import { groupByApp } from './appGroups';
import { CurrentList } from './CurrentList';
import { HistoryList } from './HistoryList';
import { MutedAppList } from './MutedAppList';
import { TopTabs } from './TopTabs';
import { useListenerState } from './useListenerState';
import { useSystemPages } from './useSystemPages';
import { EmptyState } from '../../components/EmptyState';
import type { FilterOption } from '../../components/FilterBar';
import { LoadingState } from '../../components/LoadingState';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppSelector } from '../../store/hooks';

function ListenerDisconnected() {
  const { openAccessSettings } = useSystemPages();
  return (
    <ScrollContent>
      <EmptyState
        icon="bell-alert-outline"
        accent="orange"
        title={t`Not receiving notifications`}
        description={t`Sparebyte has asked Android to reconnect. If this stays, turn its notification access off and on again.`}
        action={{ label: t`Open settings`, onPress: openAccessSettings }}
      />
    </ScrollContent>
  );
}

type TabName = 'current' | 'history' | 'muted';

export function NotificationsScreen() {
  const listenerState = useListenerState();
  const { openAccessSettings } = useSystemPages();
  const mutedApps = useAppSelector((state) => state.mutedApps.apps);
  const [tabName, setTabName] = useState<TabName>('current');

  if (listenerState === null) {
    return (
      <Screen title={t`Notifications`}>
        <LoadingState label={t`Checking access…`} />
      </Screen>
    );
  }

  const { status } = listenerState;
  const isConnected = status === 'connected';
  const activeNotifications = isConnected ? listenerState.notifications : [];
  const groups = groupByApp(activeNotifications, mutedApps);
  const currentCount = groups.reduce((count, group) => count + group.notifications.length, 0);
  const tabs: FilterOption<TabName>[] = [
    {
      value: 'current',
      label: t({ message: 'Current', context: 'notifications' }),
      count: currentCount || undefined,
    },
    { value: 'history', label: t`History` },
    {
      value: 'muted',
      label: t({ message: 'Muted', context: 'apps' }),
      count: mutedApps.length || undefined,
    },
  ];

  return (
    <Screen
      title={t`Notifications`}
      subtitle={isConnected ? undefined : t`Muting and history are paused`}
      footer={
        status === 'noAccess' && (
          <PillButton label={t`Open settings`} onPress={openAccessSettings} />
        )
      }
    >
      <TopTabs tabs={tabs} selectedValue={tabName} onSelect={setTabName} />
      {tabName === 'current' && isConnected && (
        <CurrentList groups={groups} activeNotifications={activeNotifications} />
      )}
      {tabName === 'current' && status === 'disconnected' && <ListenerDisconnected />}
      {tabName === 'current' && status === 'noAccess' && <AccessExplainer />}
      {tabName === 'history' && <HistoryList />}
      {tabName === 'muted' && <MutedAppList mutedApps={mutedApps} />}
    </Screen>
  );
}
