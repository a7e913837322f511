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
          "Android didn't open that dialog. Use each app's App info page.",
        ),
      );
    });
  }

  return (
    <Banner
      message="Apps also keep caches that only Android can clear."
      action={{ label: 'Clear app caches', onPress: requestCacheClear }}
    />
  );
}
