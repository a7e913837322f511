import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import { useAppDispatch } from '../../store/hooks';
import { showError } from '../../store/messageSlice';

/** `onReturn` is called when the user is back from the settings page. */
export function UsageAccessBanner({ onReturn }: { onReturn: () => void }) {
  const { installedApps } = useServices();
  const dispatch = useAppDispatch();
  const { runTask } = useExclusiveTask();

  function requestUsageAccess(): void {
    runTask(() => installedApps.requestUsageAccess().then(onReturn)).catch((error) => {
      dispatch(
        showError(
          'requestUsageAccess',
          error,
          'Open Android Settings and search for "Usage access".',
        ),
      );
    });
  }

  return (
    <Banner
      icon="chart-timeline-variant"
      title="See sizes and unused apps"
      message="Allow usage access for Sparebyte to see each app's size and when you last used it. None of it leaves your phone."
      action={{ label: 'Allow usage access', onPress: requestUsageAccess }}
    />
  );
}
