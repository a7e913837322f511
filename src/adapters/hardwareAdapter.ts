import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Linking, type Permission, PermissionsAndroid, Platform } from 'react-native';

import { runActivity } from './activities';
import { hardwareModule } from '../../modules/sparebyte/src/HardwareModule';
import {
  speakerModule,
  TYPE_BUILTIN_EARPIECE,
  TYPE_BUILTIN_SPEAKER,
} from '../../modules/sparebyte/src/SpeakerModule';
import type { HardwareFeature, HardwarePermission, HardwarePort } from '../ports/hardware';

const DISCONNECTED_SIGNAL_DBM = -127;

/** The first of each list is required. Android ignores a request for fine location alone. */
const ANDROID_PERMISSIONS: Record<HardwarePermission, Permission[]> = {
  bluetooth: ['android.permission.BLUETOOTH_CONNECT'],
  camera: ['android.permission.CAMERA'],
  location: [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ],
  microphone: ['android.permission.RECORD_AUDIO'],
};

const SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  wifi: 'android.settings.WIFI_SETTINGS',
};

async function listMissingFeatures(): Promise<HardwareFeature[]> {
  const systemFeatures = new Set(await hardwareModule.listSystemFeatures());
  const outputTypes = speakerModule.getOutputTypes();
  const isPresent: Record<HardwareFeature, boolean> = {
    accelerometer: systemFeatures.has('android.hardware.sensor.accelerometer'),
    backCamera: systemFeatures.has('android.hardware.camera'),
    bluetooth: systemFeatures.has('android.hardware.bluetooth'),
    earpiece: outputTypes.includes(TYPE_BUILTIN_EARPIECE),
    flash: systemFeatures.has('android.hardware.camera.flash'),
    frontCamera: systemFeatures.has('android.hardware.camera.front'),
    gps: systemFeatures.has('android.hardware.location.gps'),
    microphone: systemFeatures.has('android.hardware.microphone'),
    multiTouch: systemFeatures.has('android.hardware.touchscreen.multitouch'),
    proximity: systemFeatures.has('android.hardware.sensor.proximity'),
    speaker: outputTypes.includes(TYPE_BUILTIN_SPEAKER),
    vibrator: await hardwareModule.hasVibrator(),
    wifi: systemFeatures.has('android.hardware.wifi'),
  };
  return (Object.keys(isPresent) as HardwareFeature[]).filter((feature) => !isPresent[feature]);
}

async function requestPermission(permission: HardwarePermission): Promise<boolean> {
  const isGrantedAtInstall = permission === 'bluetooth' && Number(Platform.Version) < 31;
  if (isGrantedAtInstall) {
    return true;
  }
  const androidPermissions = ANDROID_PERMISSIONS[permission];
  const statuses = await PermissionsAndroid.requestMultiple(androidPermissions);
  return statuses[androidPermissions[0]] === 'granted';
}

export function createHardwareAdapter(): HardwarePort {
  return {
    listMissingFeatures,
    requestPermission,
    async openSettings(page) {
      await (page === 'app' ? Linking.openSettings() : runActivity(SETTINGS_ACTIONS[page]));
    },
    vibrate: () => impactAsync(ImpactFeedbackStyle.Heavy),
    addVolumeKeyListener(listener) {
      const subscription = hardwareModule.addListener('onVolumeKey', ({ key }) => listener(key));
      return () => subscription.remove();
    },
    async getWifiState() {
      const { isEnabled, ...connection } = await hardwareModule.getWifiState();
      const isConnected = connection.signalDbm > DISCONNECTED_SIGNAL_DBM;
      return { isEnabled, connection: isConnected ? connection : null };
    },
    getBluetoothState: () => hardwareModule.getBluetoothState(),
    isGpsEnabled: () => hardwareModule.isGpsEnabled(),
    addGpsFixListener(listener) {
      hardwareModule.startGpsUpdates();
      const subscription = hardwareModule.addListener('onGpsFix', listener);
      return () => {
        subscription.remove();
        hardwareModule.stopGpsUpdates();
      };
    },
  };
}
