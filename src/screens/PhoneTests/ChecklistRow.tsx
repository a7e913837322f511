import { t } from '@lingui/core/macro';
import { useTheme } from 'styled-components/native';

import { TEST_DEFINITIONS } from './testDefinitions';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { STATUS_APPEARANCE } from '../../components/TestStatus';
import type { TestId } from '../../domain/phoneTests/testCatalog';
import type { TestStatus } from '../../domain/phoneTests/testSession';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { TEST_TITLES } from '../../i18n/phoneTestText';

interface Props {
  testId: TestId;
  status: TestStatus | undefined;
  onPress: () => void;
}

export function ChecklistRow({ testId, status, onPress }: Props) {
  const { colors } = useTheme();
  const { icon, accent, summary } = TEST_DEFINITIONS[testId];
  const isFontLarge = useIsFontLarge();
  const appearance = status && STATUS_APPEARANCE[status];
  return (
    <ListRow
      icon={icon}
      accent={status === 'unsupported' ? 'gray' : accent}
      title={t(TEST_TITLES[testId])}
      description={t(appearance?.label ?? summary)}
      trailing={
        appearance &&
        !isFontLarge && <Icon name={appearance.icon} color={colors[appearance.color]} />
      }
      onPress={onPress}
    />
  );
}
