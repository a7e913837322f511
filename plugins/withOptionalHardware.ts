import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const FEATURE_NAMES = [
  'bluetooth',
  'camera',
  'camera.autofocus',
  'location',
  'location.gps',
  'microphone',
  'wifi',
];

/** A permission implies that its hardware is required. Phone tests must also run without it. */
const withOptionalHardware: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = FEATURE_NAMES.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });

export default withOptionalHardware;
