import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const ML_KIT_REMOVAL = {
  'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
  'tools:node': 'remove',
};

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

export default withoutMlKitDownload;
