import { PERMISSION_PURPOSES } from './permissionPurposes';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';

export function AboutScreen() {
  return (
    <Screen title="About Sparebyte" subtitle={`Version ${version}`}>
      <ScrollContent>
        <EmptyState
          icon="shield-check-outline"
          accent="green"
          title="Nothing leaves this phone"
          description="Sparebyte has no internet access, account, ads or tracking. Another app gets something only when you share, copy or open it."
        />
        <AppText role="heading" variant="heading">
          What each permission is for
        </AppText>
        <Card>
          {PERMISSION_PURPOSES.map((purpose) => (
            <ListRow key={purpose.title} {...purpose} />
          ))}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
