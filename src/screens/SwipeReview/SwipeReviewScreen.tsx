import { t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';

import { SwipeFlow } from './SwipeFlow';
import { SwipeLoadingScreen } from './SwipeLoadingScreen';
import { createSwipeSession, type SwipeSession } from './swipeSession';
import { type ArrangeFiles, useSwipeFiles } from './useSwipeFiles';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import { getMonth, isInMonth } from '../../domain/storage/months';
import { useDirectoryFormatter } from '../../hooks/useDirectoryFormatter';
import type { ScreenProps, StackRoutes } from '../../routes';
import { formatMonth } from '../../utils/formatDate';
import { getBaseName } from '../../utils/paths';

type Params = StackRoutes['SwipeReview'];

function useTitle({ source, monthStartMs }: Params): string {
  const formatDirectory = useDirectoryFormatter();
  if (monthStartMs !== undefined) {
    return formatMonth(monthStartMs);
  }
  return source.kind === 'directory'
    ? getBaseName(formatDirectory(source.directoryPath))
    : t`Swipe review`;
}

export function SwipeReviewScreen({ route }: ScreenProps<'SwipeReview'>) {
  const title = useTitle(route.params);
  return (
    <StorageAccessGate
      title={title}
      requiredAccess="media"
      explanation={t`Sparebyte needs all-files access to show your photos and videos.`}
    >
      <SwipeReview {...route.params} title={title} />
    </StorageAccessGate>
  );
}

function SwipeReview({ source, monthStartMs, title }: Params & { title: string }) {
  const createSession = useCallback<ArrangeFiles<SwipeSession>>(
    (files, decisions, slicer) => {
      const month = monthStartMs === undefined ? null : getMonth(monthStartMs);
      const monthFiles = month ? files.filter((file) => isInMonth(month, file)) : files;
      return createSwipeSession(monthFiles, decisions, slicer);
    },
    [monthStartMs],
  );
  const [session, setSession] = useState<SwipeSession>();
  const { value, hasFailed, retryLoading } = useSwipeFiles(source, createSession, {
    isPaused: session !== undefined,
  });
  if (value && !session) {
    setSession(value);
  }

  if (!session) {
    return <SwipeLoadingScreen title={title} hasFailed={hasFailed} onRetry={retryLoading} />;
  }
  const tool = source.kind === 'camera' ? 'freeSpace' : 'files';
  return <SwipeFlow title={title} tool={tool} initialSession={session} />;
}
