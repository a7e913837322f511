import type { SensorPort } from '../../src/ports/sensors';

export function createFakeSensors(): SensorPort {
  return {};
}
