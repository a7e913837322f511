import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { AppearanceCard } from './AppearanceCard';
import { CleaningCard } from './CleaningCard';
import { RecordsCard } from './RecordsCard';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PersistenceFaultBanner } from '../../components/PersistenceFaultBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { COLLECTION_NAMES } from '../../store/persistence/storedFormats';

export function SettingsScreen() {
  const navigation = useNavigation();

  return (
    <Screen title={t`Settings`}>
      <ScrollContent>
        {COLLECTION_NAMES.map((name) => (
          <PersistenceFaultBanner key={name} collectionName={name} />
        ))}
        <AppearanceCard />
        <CleaningCard />
        <RecordsCard />
        <Card>
          <ListRow
            icon="information-outline"
            title={t`About`}
            description={t`Privacy, permissions and error log`}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
