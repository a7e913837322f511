import { readFileSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import LANGUAGE_NAMES from './src/domain/locale/languageNames.json';

const FONT_PATHS = ['400Regular', '600SemiBold', '700Bold'].map(
  (weight) => `./node_modules/@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
);

/** Plugins and module manifests add more. docs/privacy.md lists them all, with their purposes. */
const PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_WIFI_STATE',
  'BLUETOOTH_CONNECT',
  'MANAGE_EXTERNAL_STORAGE',
  'PACKAGE_USAGE_STATS',
  'QUERY_ALL_PACKAGES',
  'REQUEST_DELETE_PACKAGES',
];

/** Added by the Expo template or by a library, and not needed. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACTIVITY_RECOGNITION',
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function qualifyPermission(name: string): string {
  return `android.permission.${name}`;
}

const config: ExpoConfig = {
  name: 'Sparebyte',
  slug: 'sparebyte',
  version,
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  android: {
    package: 'com.sparebyte.app',
    versionCode: 2,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundImage: './assets/icon-background.png',
    },
    permissions: PERMISSIONS.map(qualifyPermission),
    blockedPermissions: BLOCKED_PERMISSIONS.map(qualifyPermission),
  },
  plugins: [
    ['expo-audio', { enableBackgroundPlayback: false }],
    [
      'expo-build-properties',
      {
        android: {
          minSdkVersion: 30,
          enableMinifyInReleaseBuilds: true,
          extraProguardRules: readFileSync(`${__dirname}/plugins/proguard-rules.pro`, 'utf8'),
        },
      },
    ],
    // The option takes effect only because package.json has expo-camera built from source.
    ['expo-camera', { barcodeScannerEnabled: false }],
    ['expo-font', { fonts: FONT_PATHS }],
    ['expo-localization', { supportedLocales: Object.keys(LANGUAGE_NAMES), supportsRTL: false }],
    ['expo-media-library', { isAccessMediaLocationEnabled: true }],
    // With enforced contrast, the bar follows the system theme and not the Theme setting.
    ['expo-navigation-bar', { enforceContrast: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F5F7FA',
        dark: { backgroundColor: '#171717' },
      },
    ],
    './plugins/withDebugInternet.ts',
    './plugins/withOptionalHardware.ts',
    './plugins/withoutBackup.ts',
    './plugins/withoutMlKitDownload.ts',
    './plugins/withoutUnusedLibraries.ts',
    './plugins/withR8Optimization.ts',
  ],
  experiments: { reactCompiler: true },
};

export default config;
