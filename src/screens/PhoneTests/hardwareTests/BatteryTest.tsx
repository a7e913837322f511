import { t } from '@lingui/core/macro';

import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import { readBattery } from '../../../domain/phoneTests/phoneFacts';
import type { DeviceInfoPort } from '../../../ports/deviceInfo';
import {
  SOFTWARE_ERROR_OUTCOME,
  type TestOutcome,
  type TestProps,
  useTestProcedure,
} from '../testProcedure';

async function testBattery(deviceInfo: DeviceInfoPort): Promise<TestOutcome> {
  const measured = await readBattery(deviceInfo);
  const { health, level, temperatureCelsius } = measured;
  const hasValue = [health, level, temperatureCelsius].some((value) => value !== null);
  return hasValue ? { status: 'completed', measured } : SOFTWARE_ERROR_OUTCOME;
}

export function BatteryTest({ onOutcome }: TestProps) {
  const { deviceInfo } = useServices();
  useTestProcedure(() => testBattery(deviceInfo), onOutcome);
  return <LoadingState label={t`Reading the battery…`} />;
}
