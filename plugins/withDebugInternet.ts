import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const DEBUG_SOURCE_SETS = ['debug', 'debugOptimized'];
const INTERNET_ATTRIBUTES = {
  'android:name': 'android.permission.INTERNET',
  'tools:node': 'replace',
};

/** The main manifest removes INTERNET. Debug builds get it back, because they load from Metro. */
const withDebugInternet: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      for (const sourceSet of DEBUG_SOURCE_SETS) {
        const manifestPath = path.join(
          mod.modRequest.platformProjectRoot,
          `app/src/${sourceSet}/AndroidManifest.xml`,
        );
        const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
        document.manifest['uses-permission'] = [{ $: INTERNET_ATTRIBUTES }];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
      }
      return mod;
    },
  ]);

export default withDebugInternet;
