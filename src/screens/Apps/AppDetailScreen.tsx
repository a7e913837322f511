import { AppDetail } from './AppDetail';
import { AppsUnreadable } from './AppsUnreadable';
import { useAppDetail } from './useAppDetail';
import { EmptyState } from '../../components/EmptyState';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { ScreenProps } from '../../routes';

export function AppDetailScreen({ route, navigation }: ScreenProps<'AppDetail'>) {
  const { state, sizes, reloadApp } = useAppDetail(route.params.packageName);

  if (state.status === 'loaded') {
    return (
      <AppDetail
        app={state.app}
        sizes={sizes}
        hasUsageAccess={state.hasUsageAccess}
        onReload={reloadApp}
      />
    );
  }
  return (
    <Screen title="App details">
      {state.status === 'loading' && <LoadingState label="Reading the app's details…" />}
      {state.status === 'failed' && (
        <AppsUnreadable title="Couldn't load this app" onRetry={reloadApp} />
      )}
      {state.status === 'removed' && (
        <ScrollContent>
          <EmptyState
            icon="delete-outline"
            accent="green"
            title="No longer installed"
            description="This app has been removed from your phone."
            action={{ label: 'Back to apps', onPress: navigation.goBack }}
          />
        </ScrollContent>
      )}
    </Screen>
  );
}
