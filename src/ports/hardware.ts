export type HardwarePort = object;
