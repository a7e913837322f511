import type { SensorPort } from '../ports/sensors';

export function createSensorsAdapter(): SensorPort {
  return {};
}
