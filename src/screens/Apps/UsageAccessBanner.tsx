import { t } from '@lingui/core/macro';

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
          t`Open Android Settings and search for "Usage access".`,
        ),
      );
    });
  }

  return (
    <Banner
      icon="chart-timeline-variant"
      title={t`See sizes and unused apps`}
      message={t`Allow usage access for Sparebyte to see each app's size and when you last used it. None of it leaves your phone.`}
      action={{ label: t`Allow usage access`, onPress: requestUsageAccess }}
    />
  );
}
