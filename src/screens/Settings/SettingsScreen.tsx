import { useNavigation } from '@react-navigation/native';

import { CleaningCard } from './CleaningCard';
import { RecordsCard } from './RecordsCard';
import { Card } from '../../components/Card';
import { FilterBar, type FilterOption } from '../../components/FilterBar';
import { ListRow } from '../../components/ListRow';
import { PersistenceFaultBanner } from '../../components/PersistenceFaultBanner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { COLLECTION_NAMES } from '../../store/persistence/storedFormats';
import { type Settings, updateSettings } from '../../store/settingsSlice';

const THEME_OPTIONS: FilterOption<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const selectedTheme = useAppSelector((state) => state.settings.theme);

  return (
    <Screen title="Settings">
      <ScrollContent>
        {COLLECTION_NAMES.map((name) => (
          <PersistenceFaultBanner key={name} collectionName={name} />
        ))}
        <Card>
          <ListRow
            icon="theme-light-dark"
            accent="purple"
            title="Theme"
            description="System follows your phone"
          />
          <FilterBar
            label="Theme"
            isWrapping
            options={THEME_OPTIONS}
            selectedValue={selectedTheme}
            onSelect={(theme) => dispatch(updateSettings({ theme }))}
          />
        </Card>
        <CleaningCard />
        <RecordsCard />
        <Card>
          <ListRow
            icon="information-outline"
            title="About"
            description="Privacy, permissions and error log"
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
