import { t } from '@lingui/core/macro';

import { AppDetail } from './AppDetail';
import { AppsUnreadable } from './AppsUnreadable';
import { useAppDetail } from './useAppDetail';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { ScreenProps } from '../../routes';

export function AppDetailScreen({ route, navigation }: ScreenProps<'AppDetail'>) {
  const { detail, sizes, hasFailed, reloadApp } = useAppDetail(route.params.packageName);

  if (detail?.app) {
    return (
      <AppDetail
        app={detail.app}
        sizes={sizes}
        hasUsageAccess={detail.hasUsageAccess}
        onReload={reloadApp}
      />
    );
  }
  return (
    <Screen title={t`App details`}>
      {!detail && !hasFailed && <LoadingState label={t`Reading the app's details…`} />}
      {hasFailed && <AppsUnreadable title={t`Couldn't load this app`} onRetry={reloadApp} />}
      {detail?.app === null && (
        <ScrollContent>
          <EmptyState
            icon="delete-outline"
            accent="green"
            title={t`No longer installed`}
            description={t`This app has been removed from your phone.`}
            action={{ label: t`Back to apps`, onPress: navigation.goBack }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
