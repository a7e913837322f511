import { t } from '@lingui/core/macro';

import { EmptyState } from '../EmptyState';

/** The error state of a walk that could not list the storage root. */
export function StorageUnreadable({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState
      icon="folder-alert-outline"
      accent="red"
      title={t`Couldn't read your storage`}
      description={t`Check that Sparebyte still has file access, then try again.`}
      action={{ label: t`Try again`, onPress: onRetry }}
    />
  );
}
