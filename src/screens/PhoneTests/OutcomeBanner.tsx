import type { AttemptState } from './useTestAttempt';
import { Banner } from '../../components/Banner';
import type { ButtonAction } from '../../components/PillButton';
import { useServices } from '../../context/ServicesContext';
import type { HardwarePermission, SettingsPage } from '../../ports/hardware';
import { useAppDispatch } from '../../store/hooks';
import { showError } from '../../store/messageSlice';

/** As Android's settings name them. */
const PERMISSION_NAMES: Record<HardwarePermission, string> = {
  bluetooth: 'Nearby devices',
  camera: 'Camera',
  location: 'precise Location',
  microphone: 'Microphone',
};

export function OutcomeBanner({ state }: { state: AttemptState }) {
  const { hardware } = useServices();
  const dispatch = useAppDispatch();

  function createSettingsAction(page: SettingsPage): ButtonAction {
    return {
      label: 'Open settings',
      onPress: () =>
        hardware
          .openSettings(page)
          .catch((error) =>
            dispatch(
              showError('openSettings', error, "Couldn't open that page. Use the Settings app."),
            ),
          ),
    };
  }

  switch (state.status) {
    case 'verified':
      return (
        <Banner
          isLiveRegion
          icon="check-circle"
          accent="green"
          title="Passed"
          message={state.measured}
        />
      );
    case 'completed':
      return <Banner isLiveRegion icon="gauge" title="Measured" message={state.measured} />;
    case 'inconclusive':
      return (
        <Banner
          isLiveRegion
          icon="alert-circle-outline"
          accent="orange"
          title="No result yet"
          message={state.message}
          action={state.settingsPage && createSettingsAction(state.settingsPage)}
        />
      );
    case 'denied':
      return (
        <Banner
          isLiveRegion
          icon="lock-outline"
          accent="orange"
          title="Skipped: permission denied"
          message={`This test needs the ${PERMISSION_NAMES[state.permission]} permission. Allow it, then tap Retry.`}
          action={createSettingsAction('app')}
        />
      );
    default:
      return null;
  }
}
