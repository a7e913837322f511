import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { XML } from 'expo/config-plugins';

import { readDocumentedPermissions } from './documentedPermissions';
import { PROJECT_ROOT, runAutolinking, runExpo } from './expoCli';

const INTERNET = 'android.permission.INTERNET';

let projectCopy;
let mainManifest;
let libraryManifests;

async function readManifest(manifestPath) {
  return (await XML.readXMLAsync({ path: manifestPath })).manifest;
}

function getGeneratedPath(relativePath) {
  return path.join(projectCopy, 'android', relativePath);
}

function readGeneratedFile(relativePath) {
  return fs.readFileSync(getGeneratedPath(relativePath), 'utf8');
}

/** Some libraries keep a second manifest, such as AndroidManifestNew.xml, for newer Gradle. */
function findLibraryManifestPaths() {
  const expoProjects = runAutolinking('resolve').modules.flatMap((module) => module.projects);
  const reactNativeProjects = Object.values(runAutolinking('react-native-config').dependencies).map(
    (dependency) => dependency.platforms.android,
  );
  return [...expoProjects, ...reactNativeProjects].flatMap(({ sourceDir }) =>
    fs
      .readdirSync(`${sourceDir}/src/main`)
      .filter((name) => name.startsWith('AndroidManifest'))
      .map((name) => `${sourceDir}/src/main/${name}`),
  );
}

function listDeclaredPermissions() {
  return [mainManifest, ...libraryManifests].flatMap(
    (manifest) => manifest['uses-permission'] ?? [],
  );
}

function getReleasePermissions() {
  const removedNames = mainManifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  const declaredNames = listDeclaredPermissions().map(({ $ }) => $['android:name']);
  return new Set(declaredNames.filter((name) => !removedNames.includes(name)));
}

// Prebuild runs in a copy, so that a contributor's own android/ stays as it is.
beforeAll(async () => {
  projectCopy = fs.mkdtempSync(path.join(os.tmpdir(), 'sparebyte-prebuild-'));
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/domain/locale']) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(projectCopy, name), { recursive: true });
  }
  fs.symlinkSync(`${PROJECT_ROOT}/node_modules`, `${projectCopy}/node_modules`, 'junction');
  runExpo('prebuild', projectCopy, '--platform', 'android', '--no-install');

  mainManifest = await readManifest(getGeneratedPath('app/src/main/AndroidManifest.xml'));
  libraryManifests = await Promise.all(findLibraryManifestPaths().map(readManifest));
});

afterAll(() => fs.rmSync(projectCopy, { recursive: true }));

describe('per-app language setting', () => {
  it('lists each bundled language', () => {
    const localesConfig = readGeneratedFile('app/src/main/res/xml/locales_config.xml');

    expect(mainManifest.application[0].$['android:localeConfig']).toBe('@xml/locales_config');
    expect(localesConfig.match(/(?<=name=")[^"]+/g)).toEqual(['en', 'es', 'pt-BR', 'hi', 'id']);
  });
});

describe('release configuration', () => {
  it('holds exactly the permissions that docs/privacy.md lists', () => {
    const expectedNames = readDocumentedPermissions().flatMap((row) => row.permissionNames);

    expect(getReleasePermissions()).toEqual(new Set(expectedNames));
  });

  it('limits BLUETOOTH to Android 11', () => {
    const maxSdkVersions = listDeclaredPermissions()
      .filter(({ $ }) => $['android:name'] === 'android.permission.BLUETOOTH')
      .map(({ $ }) => $['android:maxSdkVersion']);

    expect(maxSdkVersions).toEqual(['30']);
  });

  it('has no INTERNET permission', () => {
    expect(getReleasePermissions()).not.toContain(INTERNET);
  });

  it('gives INTERNET back to debug builds', async () => {
    const manifest = await readManifest(getGeneratedPath('app/src/debug/AndroidManifest.xml'));

    expect(manifest['uses-permission']).toEqual([
      { $: { 'android:name': INTERNET, 'tools:node': 'replace' } },
    ]);
  });

  it('exports no unprotected component but the launcher activity', () => {
    const exportedNames = [mainManifest, ...libraryManifests]
      .flatMap((manifest) => manifest.application ?? [])
      .flatMap(({ activity, service, receiver, provider }) => [
        activity,
        service,
        receiver,
        provider,
      ])
      .flatMap((components) => components ?? [])
      .filter(({ $ }) => $['android:exported'] === 'true' && !$['android:permission'])
      .map(({ $ }) => $['android:name']);

    expect(exportedNames).toEqual(['.MainActivity']);
  });

  it('turns backup off', () => {
    expect(mainManifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it("overrides a library's allowBackup, so that the manifests merge", () => {
    expect(mainManifest.application[0].$['tools:replace']).toBe('android:allowBackup');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async (section) => {
    const document = await XML.readXMLAsync({
      path: getGeneratedPath('app/src/main/res/xml/data_extraction_rules.xml'),
    });

    const [{ exclude }] = document['data-extraction-rules'][section];
    expect(exclude.map(({ $ }) => $.domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  });

  it('builds expo-camera from source without ML Kit', () => {
    expect(runAutolinking('resolve').configuration.buildFromSource).toContain('expo-camera');
    expect(readGeneratedFile('gradle.properties')).toContain(
      'expo.camera.barcode-scanner-enabled=false',
    );
  });

  it('removes the request to download an ML Kit module', () => {
    expect(mainManifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });

  it('excludes the install referrer', () => {
    expect(readGeneratedFile('app/build.gradle')).toContain(
      "exclude group: 'com.android.installreferrer'",
    );
  });

  it.each(['TAndroidLame', 'jlayer'])('excludes the MP3 library %s', (artifactName) => {
    const compressorGradle = fs.readFileSync(
      `${PROJECT_ROOT}/node_modules/react-native-compressor/android/build.gradle`,
      'utf8',
    );

    const [, group] = compressorGradle.match(`'([^':]+):${artifactName}:`);
    expect(readGeneratedFile('app/build.gradle')).toContain(`exclude group: '${group}'`);
  });

  it.each(['com.naman14.androidlame', 'javazoom'])('lets R8 pass without %s', (packageName) => {
    expect(readGeneratedFile('app/proguard-rules.pro')).toContain(`-dontwarn ${packageName}.**`);
  });

  it('runs R8 with optimization', () => {
    expect(readGeneratedFile('gradle.properties')).toContain(
      'android.enableMinifyInReleaseBuilds=true',
    );
    expect(readGeneratedFile('app/build.gradle')).toContain('proguard-android-optimize.txt');
  });

  it("exempts Expo's classes from R8's optimizer", () => {
    expect(readGeneratedFile('app/proguard-rules.pro')).toContain(
      '-keep class expo.modules.** { *; }',
    );
  });

  it('gives R8 a 4 GB heap', () => {
    expect(readGeneratedFile('gradle.properties').match(/^org\.gradle\.jvmargs=\S+/gm)).toEqual([
      'org.gradle.jvmargs=-Xmx4096m',
    ]);
  });

  it('strips every logging method of android.util.Log', () => {
    const [, ruleBody] = readGeneratedFile('app/proguard-rules.pro').match(
      /-assumenosideeffects class android\.util\.Log \{([^}]*)\}/,
    );

    expect(ruleBody.match(/\w+(?=\()/g)).toEqual(['v', 'd', 'i', 'w', 'e', 'wtf', 'println']);
  });
});
