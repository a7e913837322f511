import { EmptyState } from '../EmptyState';

/** The error state of a walk that could not list the storage root. */
export function StorageUnreadable({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState
      icon="folder-alert-outline"
      accent="red"
      title="Couldn't read your storage"
      description="Check that Sparebyte still has file access, then try again."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
