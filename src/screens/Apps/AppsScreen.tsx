import { t } from '@lingui/core/macro';

import { AppList } from './AppList';
import { AppsUnreadable } from './AppsUnreadable';
import { useAppList } from './useAppList';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes';

export function AppsScreen({ route }: ScreenProps<'Apps'>) {
  const { appList, sizesByPackage, hasFailed, reloadApps } = useAppList();

  if (appList) {
    return (
      <AppList
        appsByLabel={appList.appsByLabel}
        sizesByPackage={sizesByPackage}
        hasUsageAccess={appList.hasUsageAccess}
        initialFilter={route.params?.filter ?? 'all'}
        onReload={reloadApps}
      />
    );
  }
  return (
    <Screen title={t`Apps`}>
      {hasFailed ? (
        <AppsUnreadable title={t`Couldn't list your apps`} onRetry={reloadApps} />
      ) : (
        <LoadingState label={t`Finding your apps…`} />
      )}
    </Screen>
  );
}
