import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SliderField } from '../../components/SliderField';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MAX_LARGE_FILE_MB, MIN_LARGE_FILE_MB, updateSettings } from '../../store/settingsSlice';
import { formatCount } from '../../utils/formatNumber';

const LARGE_FILE_RANGE = {
  minimumValue: MIN_LARGE_FILE_MB,
  maximumValue: MAX_LARGE_FILE_MB,
  step: 10,
};

export function CleaningCard() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector((state) => state.settings);
  const excludedCount = settings.excludedPaths.length;

  return (
    <Card>
      <SliderField
        icon="weight"
        accent="orange"
        title="Large files"
        description="This size and up"
        unit="MB"
        range={LARGE_FILE_RANGE}
        value={settings.largeFileMb}
        onValueChange={(largeFileMb) => dispatch(updateSettings({ largeFileMb }))}
      />
      <SwitchRow
        icon="image-multiple-outline"
        accent="teal"
        title="Keep originals"
        description="After compressing"
        value={settings.keepOriginalDefault}
        onValueChange={(keepOriginalDefault) => dispatch(updateSettings({ keepOriginalDefault }))}
      />
      <ListRow
        icon="eye-off-outline"
        accent="amber"
        title="Excluded items"
        description={
          excludedCount > 0 ? `${formatCount(excludedCount, 'item')} never shown` : 'None'
        }
        onPress={() => navigation.navigate('ExcludedPaths')}
      />
    </Card>
  );
}
