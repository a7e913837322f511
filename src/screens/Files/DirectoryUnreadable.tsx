import { EmptyState } from '../../components/EmptyState';
import { ScrollContent } from '../../components/ScrollContent';

export function DirectoryUnreadable({ onRetry }: { onRetry: () => void }) {
  return (
    <ScrollContent>
      <EmptyState
        icon="folder-lock-outline"
        accent="orange"
        title="Couldn't open this folder"
        description="It was moved or deleted, or Android keeps it private, as it does Android/data."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollContent>
  );
}
