import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppBuildGradle,
} from 'expo/config-plugins';

const REFERRER_EXCLUSION = `
configurations.configureEach {
    exclude group: 'com.android.installreferrer'
}
`;

const ML_KIT_REMOVAL = {
  'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
  'tools:node': 'remove',
};

/** react-native-device-info contacts Play's install referrer at launch if it finds its classes. */
const withoutInstallReferrer: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(REFERRER_EXCLUSION)) {
      mod.modResults.contents += REFERRER_EXCLUSION;
    }
    return mod;
  });

/** Even without its scanner, expo-camera's manifest has Play services download an ML Kit module. */
const withoutMlKitDownload: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(
      application,
      ML_KIT_REMOVAL['android:name'],
    );
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: ML_KIT_REMOVAL }];
    return mod;
  });

const withoutPlayServices: ConfigPlugin = (config) =>
  withoutMlKitDownload(withoutInstallReferrer(config));

export default withoutPlayServices;
