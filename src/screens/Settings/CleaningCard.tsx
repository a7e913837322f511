import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SliderField } from '../../components/SliderField';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { MAX_LARGE_FILE_MB, MIN_LARGE_FILE_MB, updateSettings } from '../../store/settingsSlice';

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
        title={t`Large files`}
        description={t`This size and up`}
        unit="MB"
        range={LARGE_FILE_RANGE}
        value={settings.largeFileMb}
        onValueChange={(largeFileMb) => dispatch(updateSettings({ largeFileMb }))}
      />
      <SwitchRow
        icon="image-multiple-outline"
        accent="teal"
        title={t`Keep originals`}
        description={t`After compressing`}
        value={settings.keepOriginalDefault}
        onValueChange={(keepOriginalDefault) => dispatch(updateSettings({ keepOriginalDefault }))}
      />
      <ListRow
        icon="eye-off-outline"
        accent="amber"
        title={t`Excluded items`}
        description={
          excludedCount > 0
            ? plural(excludedCount, { one: '# item never shown', other: '# items never shown' })
            : t({ message: 'None', context: 'excluded items' })
        }
        onPress={() => navigation.navigate('ExcludedPaths')}
      />
    </Card>
  );
}
