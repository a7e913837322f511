import { t } from '@lingui/core/macro';

import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';

export function DirectoryUnreadable({ onRetry }: { onRetry: () => void }) {
  return (
    <ScrollContent>
      <EmptyState
        icon="folder-lock-outline"
        accent="orange"
        title={t`Couldn't open this folder`}
        description={t`Android keeps it private, or it was moved or deleted.`}
        action={{ label: t`Try again`, onPress: onRetry }}
      />
    </ScrollContent>
  );
}
