import type { HardwarePort } from '../ports/hardware';

export function createHardwareAdapter(): HardwarePort {
  return {};
}
