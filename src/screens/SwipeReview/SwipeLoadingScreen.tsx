import { t } from '@lingui/core/macro';

import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { StorageUnreadable } from '../../components/storage/StorageUnreadable';

interface Props {
  title: string;
  hasFailed: boolean;
  onRetry: () => void;
}

export function SwipeLoadingScreen({ title, hasFailed, onRetry }: Props) {
  return (
    <Screen title={title}>
      <ScrollContent>
        {hasFailed ? (
          <StorageUnreadable onRetry={onRetry} />
        ) : (
          <LoadingState label={t`Finding photos and videos…`} />
        )}
      </ScrollContent>
    </Screen>
  );
}
