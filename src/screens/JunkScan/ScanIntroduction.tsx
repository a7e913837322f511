import { t } from '@lingui/core/macro';

import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { getGroupAppearance } from '../../components/storage/junk/groupAppearance';
import { VolumeSwitch } from '../../components/storage/VolumeSwitch';
import { JUNK_GROUPS } from '../../domain/junk/junkItem';

export function ScanIntroduction({ onStart }: { onStart: () => void }) {
  return (
    <Screen title={t`Junk scan`} footer={<PillButton label={t`Start`} onPress={onStart} />}>
      <VolumeSwitch />
      <ScrollContent>
        <EmptyState
          icon="broom"
          accent="green"
          title={t`Find what apps left behind`}
          description={t`You review everything first. Your photos, videos and documents are never listed.`}
        />
        <Card>
          {JUNK_GROUPS.map((group) => (
            <ListRow key={group} {...getGroupAppearance(group)} />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
