import { GROUP_APPEARANCE } from './groupAppearance';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { JUNK_GROUPS } from '../../domain/junk/junkItem';

export function ScanIntroduction({ onStart }: { onStart: () => void }) {
  return (
    <Screen title="Junk scan" footer={<PillButton label="Start" onPress={onStart} />}>
      <ScrollContent>
        <EmptyState
          icon="broom"
          accent="green"
          title="Find what apps left behind"
          description="You review everything first. Your photos, videos and documents are never listed."
        />
        <Card>
          {JUNK_GROUPS.map((group) => (
            <ListRow key={group} {...GROUP_APPEARANCE[group]} />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
