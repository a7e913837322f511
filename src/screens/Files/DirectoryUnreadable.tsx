import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';

export function DirectoryUnreadable({ onRetry }: { onRetry: () => void }) {
  return (
    <ScrollContent>
      <EmptyState
        icon="folder-lock-outline"
        accent="orange"
        title="Couldn't open this folder"
        description="Android keeps it private, or it was moved or deleted."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollContent>
  );
}
