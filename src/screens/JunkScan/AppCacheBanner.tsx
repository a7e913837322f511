import { t } from '@lingui/core/macro';

import { Banner } from '../../components/Banner';
import { useServices } from '../../context/ServicesContext';
import { useAppDispatch } from '../../store/hooks';
import { showError } from '../../store/messageSlice';

export function AppCacheBanner() {
  const { installedApps } = useServices();
  const dispatch = useAppDispatch();

  function requestCacheClear(): void {
    installedApps.requestCacheClear().catch((error) => {
      dispatch(
        showError(
          'requestCacheClear',
          error,
          t`Android didn't open that dialog. Use each app's App info page.`,
        ),
      );
    });
  }

  return (
    <Banner
      message={t`Apps also keep caches that only Android can clear.`}
      action={{ label: t`Clear app caches`, onPress: requestCacheClear }}
    />
  );
}
