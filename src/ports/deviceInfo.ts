export interface DeviceSensor {
  name: string;
  vendor: string;
}

export interface DeviceDetails {
  manufacturer: string | null;
  model: string | null;
  board: string | null;
  /** The release number, for example "15". */
  androidVersion: string | null;
  /** A date in the form 2026-11-05. */
  securityPatch: string | null;
  buildId: string | null;
  displayWidthPx: number | null;
  displayHeightPx: number | null;
  densityDpi: number | null;
  refreshRateHz: number | null;
  cpuCoreCount: number | null;
  /** The preferred ABI comes first. */
  abis: string[] | null;
  sensors: DeviceSensor[] | null;
}

export interface MemoryStatus {
  totalBytes: number | null;
  availableBytes: number | null;
}

export type BatteryHealth = 'good' | 'overheated' | 'dead' | 'overVoltage' | 'failure' | 'cold';

/** `paused`: a charger is connected but the battery is not charging, as at a charge limit. */
export type ChargingState = 'charging' | 'full' | 'paused' | 'unplugged';

export interface BatteryStatus {
  /** From 0 to 1. */
  level: number | null;
  health: BatteryHealth | null;
  temperatureCelsius: number | null;
  chargingState: ChargingState | null;
  /** Positive. Needs Android 14, and not every phone supplies it. */
  cycleCount: number | null;
}

/** No function rejects: a field that fails, or that the system does not know, is null. */
export interface DeviceInfoPort {
  getDeviceDetails(): Promise<DeviceDetails>;
  getMemoryStatus(): Promise<MemoryStatus>;
  getBatteryStatus(): Promise<BatteryStatus>;
}
