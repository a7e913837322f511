import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { sumSavedBytes } from '../../domain/compressionQueue/job';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useReadyJobs } from '../../hooks/useReadyJobs';
import { formatBytes } from '../../utils/formatNumber';
import { Card } from '../Card';
import { ListRow } from '../ListRow';

/** Leads to the compressed copies whose originals still exist. Renders nothing without any. */
export function ReadyToReplaceCard() {
  const navigation = useNavigation();
  const { value: readyJobs = [] } = useReadyJobs({ isPaused: !useIsScreenVisible() });
  const count = readyJobs.length;
  if (count === 0) {
    return null;
  }
  const size = formatBytes(sumSavedBytes(readyJobs));
  return (
    <Card>
      <ListRow
        icon="swap-horizontal"
        accent="purple"
        title={t`Ready to replace`}
        description={plural(count, {
          one: `# copy saves ${size}`,
          other: `# copies save ${size}`,
        })}
        onPress={() => navigation.navigate('ReadyToReplace')}
      />
    </Card>
  );
}
