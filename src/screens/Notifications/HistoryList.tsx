import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';

import { formatDay } from './formatPostedTime';
import { HistoryRecordRow } from './HistoryRecordRow';
import { type HistoryRow, listHistoryRows } from './historyRows';
import { MuteDialog } from './MuteDialog';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { PersistenceFaultBanner } from '../../components/PersistenceFaultBanner';
import { SearchField } from '../../components/SearchField';
import { VirtualList } from '../../components/VirtualList';
import { RETENTION_DAYS } from '../../domain/notifications/updateHistory';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppSelector } from '../../store/hooks';
import type { AppIdentity } from '../../store/mutedAppsSlice';
import type { Theme } from '../../theme/themes';
import { formatInteger } from '../../utils/formatNumber';

const NO_MATCHES = {
  icon: 'magnify',
  title: 'No matches',
  description: "Try an app's name or another word from the notification.",
} as const;

const NO_HISTORY = {
  icon: 'history',
  title: 'No history yet',
  description: `Notifications are kept here for ${RETENTION_DAYS} days, even after they are dismissed.`,
} as const;

export function HistoryList() {
  const styles = useThemedStyles(createStyles);
  const records = useAppSelector((state) => state.notificationHistory.records);
  const [query, setQuery] = useState('');
  const [appToMute, setAppToMute] = useState<AppIdentity | null>(null);
  const { value: rows } = useAsyncResult(
    'listHistoryRows',
    useCallback(
      async (signal: AbortSignal) => records && listHistoryRows(records, query, signal),
      [records, query],
    ),
  );

  function renderRow({ item: row }: { item: HistoryRow }) {
    return 'id' in row ? (
      <HistoryRecordRow record={row} onMute={() => setAppToMute(row)} />
    ) : (
      <AppText role="heading" variant="label" color="secondaryText" style={styles.day}>
        {formatDay(row.startedAt)} · {formatInteger(row.recordCount)}
      </AppText>
    );
  }

  if (!rows) {
    return <LoadingState label="Loading history…" />;
  }
  return (
    <>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => ('id' in row ? String(row.id) : row.startedAt)}
        getItemType={(row) => ('id' in row ? 'record' : 'day')}
        ListHeaderComponent={
          <>
            <SearchField label="Search history" value={query} onChangeText={setQuery} />
            <PersistenceFaultBanner collectionName="notificationHistory" />
          </>
        }
        ListEmptyComponent={<EmptyState {...(records?.length ? NO_MATCHES : NO_HISTORY)} />}
      />
      {appToMute && <MuteDialog app={appToMute} onClose={() => setAppToMute(null)} />}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    day: { paddingVertical: spacing.xs },
  });
