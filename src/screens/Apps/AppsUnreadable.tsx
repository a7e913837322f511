import { t } from '@lingui/core/macro';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';

export function AppsUnreadable({ title, onRetry }: { title: string; onRetry: () => void }) {
  return (
    <ScrollContent>
      <EmptyState
        icon="alert-circle-outline"
        accent="red"
        title={title}
        description={t`Android didn't answer. This can happen while apps are updating.`}
        action={{ label: t`Try again`, onPress: onRetry }}
      />
    </ScrollContent>
  );
}
