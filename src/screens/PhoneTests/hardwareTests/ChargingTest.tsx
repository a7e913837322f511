import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import type { ChargingState } from '../../../ports/deviceInfo';
import {
  SOFTWARE_ERROR_OUTCOME,
  type TestOutcome,
  type TestProps,
  useTestProcedure,
} from '../testProcedure';

const OUTCOMES: Record<ChargingState, TestOutcome> = {
  charging: { status: 'completed', measured: 'charger: connected, battery: charging' },
  full: { status: 'completed', measured: 'charger: connected, battery: full' },
  paused: {
    status: 'inconclusive',
    measured: 'charger: connected, battery: not charging',
    message:
      "The charger is connected, but the battery isn't charging. Turn off any charge limit or let the phone cool, then tap Retry.",
  },
  unplugged: {
    status: 'inconclusive',
    measured: 'charger: not detected',
    message: 'No charger was detected. Plug one in, then tap Retry.',
  },
};

export function ChargingTest({ onOutcome }: TestProps) {
  const { deviceInfo } = useServices();
  useTestProcedure(async () => {
    const { chargingState } = await deviceInfo.getBatteryStatus();
    return chargingState ? OUTCOMES[chargingState] : SOFTWARE_ERROR_OUTCOME;
  }, onOutcome);
  return <LoadingState label="Looking for a charger…" />;
}
