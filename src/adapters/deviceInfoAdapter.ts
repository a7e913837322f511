import type { DeviceInfoPort } from '../ports/deviceInfo';

export function createDeviceInfoAdapter(): DeviceInfoPort {
  return {};
}
