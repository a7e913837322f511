import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { SessionRow } from './SessionRow';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PersistenceFaultBanner } from '../../components/PersistenceFaultBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { VirtualList } from '../../components/VirtualList';
import { useAppSelector } from '../../store/hooks';
import { MAX_SESSION_COUNT } from '../../store/testSessionsSlice';

export function ReportsScreen() {
  const navigation = useNavigation();
  const sessions = useAppSelector((state) => state.testSessions.sessions);

  const faultBanner = <PersistenceFaultBanner collectionName="testSessions" />;

  return (
    <Screen title={t`Test reports`}>
      {sessions.length === 0 ? (
        <ScrollContent>
          {faultBanner}
          <EmptyState
            icon="clipboard-text-outline"
            title={t`Run a test to see results`}
            description={t`Each check of your phone is kept here, ready to share.`}
            action={{
              label: t`Open phone tests`,
              onPress: () => navigation.navigate('PhoneTests'),
            }}
          />
        </ScrollContent>
      ) : (
        <VirtualList
          data={sessions}
          keyExtractor={(session) => session.id}
          renderItem={({ item: session }) => (
            <SessionRow
              session={session}
              onPress={() => navigation.navigate('ReportDetail', { sessionId: session.id })}
            />
          )}
          ListHeaderComponent={faultBanner}
          ListFooterComponent={
            <AppText variant="caption" color="secondaryText" align="center">
              {t`The latest ${MAX_SESSION_COUNT} reports are kept on this phone.`}
            </AppText>
          }
        />
      )}
    </Screen>
  );
}
