import type { Unsubscribe } from './lifecycle';

export type HardwareFeature =
  | 'accelerometer'
  | 'backCamera'
  | 'bluetooth'
  | 'earpiece'
  | 'flash'
  | 'frontCamera'
  | 'gps'
  | 'microphone'
  | 'multiTouch'
  | 'proximity'
  | 'speaker'
  | 'vibrator'
  | 'wifi';

export type HardwarePermission = 'bluetooth' | 'camera' | 'location' | 'microphone';
export type SettingsPage = 'app' | 'bluetooth' | 'location' | 'wifi';
export type VolumeKey = 'up' | 'down';

export interface WifiState {
  isEnabled: boolean;
  connection: { signalDbm: number; frequencyMhz: number } | null;
}

export interface GpsFix {
  accuracyMeters: number;
  /** True if an app supplied the fix in place of the receiver. */
  isMock: boolean;
}

export interface HardwarePort {
  /** Lists the features that the system does not declare. */
  listMissingFeatures(): Promise<HardwareFeature[]>;
  /** Resolves to whether it is granted. Approximate location counts as refused. */
  requestPermission(permission: HardwarePermission): Promise<boolean>;
  openSettings(page: SettingsPage): Promise<void>;
  /** Starts one pulse of about 60 ms. */
  vibrate(): Promise<void>;
  /** The keys do not change the volume while they have a listener. */
  addVolumeKeyListener(listener: (key: VolumeKey) => void): Unsubscribe;
  getWifiState(): Promise<WifiState>;
  getBluetoothState(): Promise<{ isEnabled: boolean; pairedDeviceCount: number }>;
  isGpsEnabled(): Promise<boolean>;
  /** The receiver is powered only while it has its one listener. */
  addGpsFixListener(listener: (fix: GpsFix) => void): Unsubscribe;
}
