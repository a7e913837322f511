export type DeviceInfoPort = object;
