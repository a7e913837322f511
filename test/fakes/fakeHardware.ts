import type { HardwarePort } from '../../src/ports/hardware';

export function createFakeHardware(): HardwarePort {
  return {};
}
