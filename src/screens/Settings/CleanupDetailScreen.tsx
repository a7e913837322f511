import { plural, t } from '@lingui/core/macro';
import { useCallback } from 'react';

import { type CleanupFile, CleanupFileRow } from './CleanupFileRow';
import { getCleanupTitle } from './CleanupLogRow';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { DatabaseFaultBanner } from '../../components/storage/DatabaseFaultBanner';
import { VirtualList } from '../../components/VirtualList';
import { useDatabase } from '../../context/DatabaseContext';
import { readJournalEntries } from '../../domain/journal/journal';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useTrashRevision } from '../../hooks/useTrash';
import type { ScreenProps } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { formatDateTime } from '../../utils/formatDate';

/** The files of one cleanup. Those that it failed to delete come first. */
export function CleanupDetailScreen({ route }: ScreenProps<'CleanupDetail'>) {
  const { cleanupId } = route.params;
  const database = useDatabase();
  const log = useAppSelector((state) =>
    state.cleanupLog.entries.find(({ id }) => id === cleanupId),
  );
  const journal = useAsyncResult(
    'readJournal',
    useCallback((signal) => readJournalEntries(database, cleanupId, signal), [database, cleanupId]),
    { revision: useTrashRevision() },
  );
  if (!log) {
    return <Screen title={t`Cleanup`} />;
  }

  const unlistedCount = log.failedCount - log.failedPaths.length;
  const files = log.failedPaths
    .map((path): CleanupFile => ({ action: 'failed', path }))
    .concat(journal.value ?? []);
  const header = (
    <>
      {journal.status === 'failed' && (
        <DatabaseFaultBanner title={t`The file names can't be read`} onRetry={journal.reload} />
      )}
      {unlistedCount > 0 && (
        <Banner
          message={plural(unlistedCount, {
            one: '# more item was not deleted and is not listed.',
            other: '# more items were not deleted and are not listed.',
          })}
        />
      )}
    </>
  );
  const isUnrecorded = log.itemCount > 0 && journal.value?.length === 0;

  return (
    <Screen title={getCleanupTitle(log)} subtitle={formatDateTime(log.at)}>
      {journal.status === 'loading' && !journal.value ? (
        <LoadingState label={t`Loading files…`} />
      ) : (
        <VirtualList
          data={files}
          keyExtractor={(_file, index) => String(index)}
          renderItem={({ item }) => <CleanupFileRow file={item} />}
          ListHeaderComponent={header}
          ListFooterComponent={
            isUnrecorded ? (
              <EmptyState
                icon="file-question-outline"
                title={t`No file names`}
                description={t`Only the totals of this cleanup were recorded.`}
              />
            ) : null
          }
        />
      )}
    </Screen>
  );
}
