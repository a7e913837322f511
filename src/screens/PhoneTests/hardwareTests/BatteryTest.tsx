import { LoadingState } from '../../../components/LoadingState';
import { useServices } from '../../../context/ServicesContext';
import type { BatteryHealth, BatteryStatus } from '../../../ports/deviceInfo';
import { formatPercent } from '../../../utils/formatNumber';
import {
  SOFTWARE_ERROR_OUTCOME,
  type TestOutcome,
  type TestProps,
  useTestProcedure,
} from '../testProcedure';

const HEALTH_TEXTS: Record<BatteryHealth, string> = {
  good: 'good',
  overheated: 'overheated',
  dead: 'dead',
  overVoltage: 'over voltage',
  failure: 'failure',
  cold: 'too cold',
};

function createOutcome({ level, health, temperatureCelsius }: BatteryStatus): TestOutcome {
  const readings = [
    health !== null && `health: ${HEALTH_TEXTS[health]}`,
    level !== null && `level: ${formatPercent(level)}`,
    temperatureCelsius !== null && `temperature: ${temperatureCelsius.toFixed(1)} °C`,
  ].filter(Boolean);
  return readings.length > 0
    ? { status: 'completed', measured: readings.join(', ') }
    : SOFTWARE_ERROR_OUTCOME;
}

export function BatteryTest({ onOutcome }: TestProps) {
  const { deviceInfo } = useServices();
  useTestProcedure(async () => createOutcome(await deviceInfo.getBatteryStatus()), onOutcome);
  return <LoadingState label="Reading the battery…" />;
}
