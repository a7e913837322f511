import type { DeviceInfoPort } from '../../src/ports/deviceInfo';

export function createFakeDeviceInfo(): DeviceInfoPort {
  return {};
}
