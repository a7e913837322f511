import { useSystemPages } from './useSystemPages';
import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';

export function ListenerDisconnected() {
  const { openAccessSettings } = useSystemPages();
  return (
    <ScrollContent>
      <EmptyState
        icon="bell-alert-outline"
        accent="orange"
        title="Not receiving notifications"
        description="Sparebyte has asked Android to reconnect. If this stays, turn its notification access off and on again."
        action={{ label: 'Open settings', onPress: openAccessSettings }}
      />
    </ScrollContent>
  );
}
