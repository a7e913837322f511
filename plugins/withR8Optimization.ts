import {
  AndroidConfig,
  type ConfigPlugin,
  withAppBuildGradle,
  withGradleProperties,
} from 'expo/config-plugins';

/** The template's default rules include `-dontoptimize`, under which R8 removes no log call. */
const withOptimizingRules: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = mod.modResults.contents.replace(
      'proguard-android.txt',
      'proguard-android-optimize.txt',
    );
    return mod;
  });

/** R8 runs inside the Gradle daemon, whose default limits are set for a build without it. */
const withLargerGradleHeap: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'org.gradle.jvmargs',
      '-Xmx4096m -XX:MaxMetaspaceSize=1024m',
    );
    return mod;
  });

const withR8Optimization: ConfigPlugin = (config) =>
  withLargerGradleHeap(withOptimizingRules(config));

export default withR8Optimization;
