import { useSystemPages } from './useSystemPages';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { RETENTION_DAYS } from '../../domain/notifications/updateHistory';

export function AccessExplainer() {
  const { openAccessSettings, openAppInfo } = useSystemPages();
  return (
    <Screen
      title="Notifications"
      footer={<PillButton label="Open settings" onPress={openAccessSettings} />}
    >
      <ScrollContent>
        <EmptyState
          icon="bell-cog-outline"
          title="Notification access needed"
          description={`Turn it on for Sparebyte to dismiss and mute notifications and keep a ${RETENTION_DAYS}-day history. They stay on this phone.`}
        />
        <Banner
          icon="lock-outline"
          accent="orange"
          title="Is the switch grayed out?"
          message={
            'Tap it once. Then open App info, tap the three dots and choose "Allow restricted settings".'
          }
          action={{ label: 'Open App info', onPress: openAppInfo }}
        />
      </ScrollContent>
    </Screen>
  );
}
