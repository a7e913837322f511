import { msg, t } from '@lingui/core/macro';

import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

const DISABLED_OUTCOME: TestOutcome = {
  status: 'inconclusive',
  measured: { kind: 'radioOff' },
  message: msg`Bluetooth is off. Turn it on, then tap Retry.`,
  settingsPage: 'bluetooth',
};

export function BluetoothTest({ onOutcome }: TestProps) {
  const { hardware } = useServices();
  useTestProcedure(async () => {
    const { isEnabled, pairedDeviceCount } = await hardware.getBluetoothState();
    return isEnabled
      ? { status: 'completed', measured: { kind: 'bluetooth', pairedDeviceCount } }
      : DISABLED_OUTCOME;
  }, onOutcome);
  return <LoadingState label={t`Checking Bluetooth…`} />;
}
