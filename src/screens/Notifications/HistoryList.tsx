import { plural, t } from '@lingui/core/macro';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HistoryRecordRow } from './HistoryRecordRow';
import { type HistoryFilter, type HistoryRow, queryHistory } from './historyRows';
import { MuteDialog } from './MuteDialog';
import { formatDay, useToday } from './relativeDay';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { FilterBar } from '../../components/FilterBar';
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

const NO_FILTER: HistoryFilter = { query: '' };

function NoMatches({ onReset }: { onReset: () => void }) {
  return (
    <EmptyState
      icon="magnify"
      title={t`No matches`}
      description={t`Try another word, app or day.`}
      action={{ label: t`Show all`, onPress: onReset }}
    />
  );
}

function NoHistory() {
  return (
    <EmptyState
      icon="history"
      title={t`No history yet`}
      description={plural(RETENTION_DAYS, {
        one: 'Notifications are kept here for # day, even after they are dismissed.',
        other: 'Notifications are kept here for # days, even after they are dismissed.',
      })}
    />
  );
}

export function HistoryList() {
  const styles = useThemedStyles(createStyles);
  const records = useAppSelector((state) => state.notificationHistory.records);
  const todayMs = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const [appToMute, setAppToMute] = useState<AppIdentity | null>(null);
  const { value: listing } = useAsyncResult(
    'queryHistory',
    useCallback(
      async (signal: AbortSignal) => records && queryHistory(records, filter, signal),
      [records, filter],
    ),
  );

  function renderRow({ item: row }: { item: HistoryRow }) {
    return 'id' in row ? (
      <HistoryRecordRow record={row} onMute={() => setAppToMute(row)} />
    ) : (
      <AppText role="heading" variant="label" color="secondaryText" style={styles.day}>
        {formatDay(row.startedAt, todayMs)} · {formatInteger(row.recordCount)}
      </AppText>
    );
  }

  if (!listing) {
    return <LoadingState label={t`Loading history…`} />;
  }
  const { rows, appLabels, dayStarts } = listing;
  const hasRecords = appLabels.length > 0;
  const filterControls = (
    <>
      <SearchField
        label={t`Search history`}
        value={filter.query}
        onChangeText={(query) => setFilter({ ...filter, query })}
      />
      <View>
        <FilterBar
          label={t`App`}
          options={[
            { value: undefined, label: t`All apps` },
            ...appLabels.map((value) => ({ value, label: value })),
          ]}
          selectedValue={filter.appLabel}
          onSelect={(appLabel) => setFilter({ ...filter, appLabel })}
        />
        <FilterBar
          label={t`Day`}
          options={[
            { value: undefined, label: t`All days` },
            ...dayStarts.map((value) => ({ value, label: formatDay(value, todayMs) })),
          ]}
          selectedValue={filter.dayStartedAt}
          onSelect={(dayStartedAt) => setFilter({ ...filter, dayStartedAt })}
        />
      </View>
    </>
  );
  return (
    <>
      <VirtualList
        data={rows}
        renderItem={renderRow}
        keyExtractor={(row) => ('id' in row ? String(row.id) : row.startedAt)}
        getItemType={(row) => ('id' in row ? 'record' : 'day')}
        ListHeaderComponent={
          <>
            {hasRecords && filterControls}
            <PersistenceFaultBanner collectionName="notificationHistory" />
          </>
        }
        ListEmptyComponent={
          hasRecords ? <NoMatches onReset={() => setFilter(NO_FILTER)} /> : <NoHistory />
        }
      />
      {appToMute && <MuteDialog app={appToMute} onClose={() => setAppToMute(null)} />}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    day: { paddingVertical: spacing.xs },
  });
