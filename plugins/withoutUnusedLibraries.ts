import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

const EXCLUDED_GROUPS = [
  // react-native-device-info contacts Play's install referrer at launch if it finds its classes.
  'com.android.installreferrer',
  // TAndroidLame, a GPL-3.0 MP3 encoder, and JLayer, an MP3 decoder. react-native-compressor loads
  // them only to compress an audio file, which the app never requests.
  'com.github.kaushik-naik',
  'javazoom',
];

const EXCLUSION_BLOCK = `
configurations.configureEach {
${EXCLUDED_GROUPS.map((group) => `    exclude group: '${group}'`).join('\n')}
}
`;

/** Excludes them from the app module only, so each library still compiles against its own. */
const withoutUnusedLibraries: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(EXCLUSION_BLOCK)) {
      mod.modResults.contents += EXCLUSION_BLOCK;
    }
    return mod;
  });

export default withoutUnusedLibraries;
