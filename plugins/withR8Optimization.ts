import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

/** The template's default rules include `-dontoptimize`, under which R8 removes no log call. */
const withR8Optimization: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return mod;
  });

export default withR8Optimization;
