import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { AttemptState } from './useTestAttempt';
import { Banner } from '../../components/Banner';
import type { ButtonAction } from '../../components/PillButton';
import { useServices } from '../../context/ServicesContext';
import type { TestStatus } from '../../domain/phoneTests/testSession';
import { describeReading } from '../../i18n/describeReading';
import type { HardwarePermission, SettingsPage } from '../../ports/hardware';
import { useAppDispatch } from '../../store/hooks';
import { showError } from '../../store/messageSlice';

/** Each names the permission as Android's settings do. */
const PERMISSION_MESSAGES: Record<HardwarePermission, MessageDescriptor> = {
  bluetooth: msg`This test needs the Nearby devices permission. Allow it, then tap Retry.`,
  camera: msg`This test needs the Camera permission. Allow it, then tap Retry.`,
  location: msg`This test needs the precise Location permission. Allow it, then tap Retry.`,
  microphone: msg`This test needs the Microphone permission. Allow it, then tap Retry.`,
};

interface Props {
  state: AttemptState;
  /** The status that the report has for this test. */
  recordedStatus: TestStatus | undefined;
}

function describeDenial(recordedStatus: TestStatus | undefined): string {
  switch (recordedStatus) {
    case 'pass':
      return t`Permission denied. The earlier pass is kept.`;
    case 'fail':
      return t`Permission denied. The earlier fail is kept.`;
    default:
      return t`Skipped: permission denied`;
  }
}

export function OutcomeBanner({ state, recordedStatus }: Props) {
  const { hardware } = useServices();
  const dispatch = useAppDispatch();

  function createSettingsAction(page: SettingsPage): ButtonAction {
    return {
      label: t`Open settings`,
      onPress: () =>
        hardware
          .openSettings(page)
          .catch((error) =>
            dispatch(
              showError('openSettings', error, t`Couldn't open that page. Use the Settings app.`),
            ),
          ),
    };
  }

  switch (state.status) {
    case 'verified': {
      const { summary, detail } = describeReading(state.measured);
      const title = [t`Passed`, summary].join(' · ');
      return (
        <Banner isLiveRegion icon="check-circle" accent="green" title={title} message={detail} />
      );
    }
    case 'completed': {
      const { summary, detail } = describeReading(state.measured);
      return <Banner isLiveRegion icon="gauge" title={summary} message={detail} />;
    }
    case 'inconclusive':
      return (
        <Banner
          isLiveRegion
          icon="alert-circle-outline"
          accent="orange"
          title={state.measured ? describeReading(state.measured).summary : t`No result yet`}
          message={t(state.message)}
          action={state.settingsPage && createSettingsAction(state.settingsPage)}
        />
      );
    case 'denied':
      return (
        <Banner
          isLiveRegion
          icon="lock-outline"
          accent="orange"
          title={describeDenial(recordedStatus)}
          message={t(PERMISSION_MESSAGES[state.permission])}
          action={createSettingsAction('app')}
        />
      );
    default:
      return null;
  }
}
