import { msg, t } from '@lingui/core/macro';

import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import type { WifiState } from '../../../ports/hardware';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

function createOutcome({ isEnabled, connection }: WifiState): TestOutcome {
  if (!isEnabled) {
    return {
      status: 'inconclusive',
      measured: { kind: 'radioOff' },
      message: msg`Wi-Fi is off. Turn it on, then tap Retry.`,
      settingsPage: 'wifi',
    };
  }
  return { status: 'completed', measured: { kind: 'wifi', connection } };
}

export function WifiTest({ onOutcome }: TestProps) {
  const { hardware } = useServices();
  useTestProcedure(async () => createOutcome(await hardware.getWifiState()), onOutcome);
  return <LoadingState label={t`Checking Wi-Fi…`} />;
}
