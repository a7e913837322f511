import { t } from '@lingui/core/macro';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { RingChart } from '../../components/RingChart';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { JunkScanProgress } from '../../domain/junk/scanJunk';
import { useDirectoryFormatter } from '../../hooks/useDirectoryFormatter';
import { useScreenAwake } from '../../hooks/useScreenAwake';
import { formatBytes, formatPercent } from '../../utils/formatNumber';

interface Props {
  progress: JunkScanProgress;
  onCancel: () => void;
}

/** Cancel is not in the footer, where the second tap of a double tap on Start would hit it. */
export function RunningScan({ progress: { fraction, currentPath, junkBytes }, onCancel }: Props) {
  const formatDirectory = useDirectoryFormatter();
  const junkSize = formatBytes(junkBytes);
  useScreenAwake();

  return (
    <Screen title={t`Junk scan`}>
      <ScrollContent>
        <Card>
          <RingChart
            segments={[{ fraction }]}
            value={formatPercent(fraction)}
            caption={t({ message: 'scanned', comment: 'Below a percentage: 45% scanned' })}
          />
          <AppText variant="heading" align="center">
            {t`${junkSize} of junk found`}
          </AppText>
          <AppText
            variant="detail"
            color="secondaryText"
            align="center"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {formatDirectory(currentPath)}
          </AppText>
          <PillButton label={t`Cancel`} variant="secondary" onPress={onCancel} />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
