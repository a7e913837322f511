import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { CleanupLogRow } from './CleanupLogRow';
import { EmptyState } from '../../components/EmptyState';
import { PersistenceFaultBanner } from '../../components/PersistenceFaultBanner';
import { Screen } from '../../components/Screen';
import { StatCards } from '../../components/StatCards';
import { DatabaseFaultBanner } from '../../components/storage/DatabaseFaultBanner';
import { VirtualList } from '../../components/VirtualList';
import { useAppSelector } from '../../store/hooks';
import { formatBytes } from '../../utils/formatNumber';

export function CleanupHistoryScreen() {
  const navigation = useNavigation();
  const { entries, totalFreedBytes } = useAppSelector((state) => state.cleanupLog);
  const databaseFault = useAppSelector((state) => state.storageStatus.databaseFault);

  const header = (
    <>
      <PersistenceFaultBanner collectionName="cleanupLog" />
      {databaseFault && <DatabaseFaultBanner title={t`Some details are not recorded`} />}
      {entries.length > 0 && (
        <StatCards
          statistics={[
            {
              label: t`Total space freed`,
              value: formatBytes(totalFreedBytes),
              color: 'success',
            },
          ]}
        />
      )}
    </>
  );

  return (
    <Screen title={t`Cleanup history`}>
      <VirtualList
        data={entries}
        keyExtractor={(log) => log.id}
        renderItem={({ item }) => <CleanupLogRow log={item} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="broom"
            accent="green"
            title={t`No cleanups yet`}
            description={t`Each cleanup is listed here with its files and the space it freed.`}
            action={{ label: t`Find junk`, onPress: () => navigation.navigate('JunkScan') }}
          />
        }
      />
    </Screen>
  );
}
