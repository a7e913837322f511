import { createFakeEvent } from './fakeEvent';
import type {
  GpsFix,
  HardwareFeature,
  HardwarePermission,
  HardwarePort,
  VolumeKey,
} from '../../src/ports/hardware';

export function createFakeHardware() {
  const missingFeatures = new Set<HardwareFeature>();
  const deniedPermissions = new Set<HardwarePermission>();
  const disabledRadios = new Set<'bluetooth' | 'gps' | 'wifi'>();
  const volumeKeyEvent = createFakeEvent<VolumeKey>();
  const gpsFixEvent = createFakeEvent<GpsFix>();

  const port: HardwarePort = {
    listMissingFeatures: async () => [...missingFeatures],
    requestPermission: async (permission) => !deniedPermissions.has(permission),
    openSettings: async () => undefined,
    vibrate: async () => undefined,
    addVolumeKeyListener: volumeKeyEvent.addListener,
    getWifiState: async () =>
      disabledRadios.has('wifi')
        ? { isEnabled: false, connection: null }
        : { isEnabled: true, connection: { signalDbm: -52, frequencyMhz: 5180 } },
    getBluetoothState: async () => ({
      isEnabled: !disabledRadios.has('bluetooth'),
      pairedDeviceCount: 2,
    }),
    isGpsEnabled: async () => !disabledRadios.has('gps'),
    addGpsFixListener: gpsFixEvent.addListener,
  };
  return {
    ...port,
    missingFeatures,
    deniedPermissions,
    disabledRadios,
    volumeKeyEvent,
    gpsFixEvent,
  };
}
