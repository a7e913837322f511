import { PERMISSION_PURPOSES } from './permissionPurposes';
import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { ScreenProps } from '../../routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  return (
    <Screen title="About Sparebyte" subtitle={`Version ${version}`}>
      <ScrollContent>
        <EmptyState
          icon="shield-check-outline"
          accent="green"
          title="Nothing leaves this phone"
          description="Sparebyte has no internet access, account, ads or tracking. Another app gets something only when you share, copy or open it."
        />
        <Card>
          <ListRow
            icon="text-box-search-outline"
            accent="orange"
            title="Error log"
            description="See or share what went wrong"
            onPress={() => navigation.navigate('Diagnostics')}
          />
        </Card>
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
