import { t } from '@lingui/core/macro';

import { useSystemPages } from './useSystemPages';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';
import { RETENTION_DAYS } from '../../domain/notifications/updateHistory';

export function AccessExplainer() {
  const { openAppInfo } = useSystemPages();
  return (
    <ScrollContent>
      <EmptyState
        icon="bell-cog-outline"
        title={t`Notification access needed`}
        description={t`Turn it on for Sparebyte to dismiss and mute notifications and keep a ${RETENTION_DAYS}-day history. They stay on this phone.`}
      />
      <Banner
        icon="lock-outline"
        accent="orange"
        title={t`Is the switch grayed out?`}
        message={t`Tap it once. Then open App info, tap the three dots and choose “Allow restricted settings”.`}
        action={{ label: t`Open App info`, onPress: openAppInfo }}
      />
    </ScrollContent>
  );
}
