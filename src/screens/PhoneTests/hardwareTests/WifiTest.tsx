import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import type { WifiState } from '../../../ports/hardware';
import { type TestOutcome, type TestProps, useTestProcedure } from '../testProcedure';

function createOutcome({ isEnabled, connection }: WifiState): TestOutcome {
  if (!isEnabled) {
    return {
      status: 'inconclusive',
      measured: 'radio: off',
      message: 'Wi-Fi is off. Turn it on, then tap Retry.',
      settingsPage: 'wifi',
    };
  }
  const measured = connection
    ? `signal: ${connection.signalDbm} dBm, frequency: ${connection.frequencyMhz} MHz`
    : 'radio: on, network: not connected';
  return { status: 'completed', measured };
}

export function WifiTest({ onOutcome }: TestProps) {
  const { hardware } = useServices();
  useTestProcedure(async () => createOutcome(await hardware.getWifiState()), onOutcome);
  return <LoadingState label="Checking Wi-Fi…" />;
}
