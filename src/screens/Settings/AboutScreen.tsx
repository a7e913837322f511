import { t } from '@lingui/core/macro';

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
  // Section 3.2 of MPL-2.0 requires telling users where to get the source of ExifReader.
  const sourceUrl = 'github.com/mattiasw/ExifReader';
  return (
    <Screen title={t`About Sparebyte`} subtitle={t`Version ${version}`}>
      <ScrollContent>
        <EmptyState
          icon="shield-check-outline"
          accent="green"
          title={t`Nothing leaves this phone`}
          description={t`Sparebyte has no internet access, account, ads or tracking. Another app gets something only when you share, copy or open it.`}
        />
        <Card>
          <ListRow
            icon="text-box-search-outline"
            accent="orange"
            title={t`Error log`}
            description={t`See or share what went wrong`}
            onPress={() => navigation.navigate('Diagnostics')}
          />
        </Card>
        <AppText role="heading" variant="heading">
          {t`What each permission is for`}
        </AppText>
        <Card>
          {PERMISSION_PURPOSES.map(({ title, description, ...badge }) => (
            <ListRow key={title.id} {...badge} title={t(title)} description={t(description)} />
          ))}
        </Card>
        <AppText role="heading" variant="heading">
          {t`Open-source licenses`}
        </AppText>
        <Card>
          <AppText selectable variant="detail" color="secondaryText">
            {t`Sparebyte includes ExifReader, under the Mozilla Public License 2.0. You can get its source code and license at ${sourceUrl}.`}
          </AppText>
        </Card>
      </ScrollContent>
    </Screen>
  );
}
