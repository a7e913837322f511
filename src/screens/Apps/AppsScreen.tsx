import { AppList } from './AppList';
import { AppsUnreadable } from './AppsUnreadable';
import { useAppList } from './useAppList';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes';

export function AppsScreen({ route }: ScreenProps<'Apps'>) {
  const { state, sizesByPackage, reloadApps } = useAppList();

  if (state.status === 'loaded') {
    return (
      <AppList
        appsByLabel={state.appsByLabel}
        sizesByPackage={sizesByPackage}
        hasUsageAccess={state.hasUsageAccess}
        initialFilter={route.params?.filter ?? 'all'}
        onReload={reloadApps}
      />
    );
  }
  return (
    <Screen title="Apps">
      {state.status === 'loading' ? (
        <LoadingState label="Finding your apps…" />
      ) : (
        <AppsUnreadable title="Couldn't list your apps" onRetry={reloadApps} />
      )}
    </Screen>
  );
}
