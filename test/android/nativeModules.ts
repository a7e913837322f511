import fs from 'node:fs';
import path from 'node:path';

import { version as nitroVersion } from 'react-native-nitro-modules/package.json';

import { ROOT_PATH } from '../fakes/fileTree';

export const IMAGE_FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/images');
export const WINDOW_SIZE = { width: 390, height: 844 };

const STUBBED_TURBO_MODULES = [
  'BlobModule',
  'FileReaderModule',
  'I18nManager',
  'ImageLoader',
  'NativeAnimatedModule',
  'NativeReactNativeFeatureFlagsCxx',
  'RNGestureHandlerModule',
  'RNViewShot',
  'SourceCode',
  'StatusBarManager',
  'WorkletsModule',
];

const STUBBED_EXPO_MODULES = [
  'ExpoAsset',
  'ExpoAudio',
  'ExpoBarometer',
  'ExpoCamera',
  'ExpoClipboard',
  'ExpoFontLoader',
  'ExpoImage',
  'ExpoImageManipulator',
  'ExpoKeepAwake',
  'ExpoLightSensor',
  'ExpoMediaLibraryNext',
  'ExpoNavigationBar',
  'ExponentAccelerometer',
  'ExponentDeviceMotion',
  'ExponentGyroscope',
  'ExponentImagePicker',
  'ExponentMagnetometer',
  'ExponentMagnetometerUncalibrated',
  'ExponentPedometer',
  'SparebyteActivities',
  'SparebytePhotos',
  'SparebyteSharing',
];

class SharedObject {
  addListener() {
    return { remove: () => undefined };
  }
}

class VideoPlayer extends SharedObject {
  play() {}
  release() {}
}

class EmptyDirectory {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {}
  create() {}
  delete() {}
  listAsRecords() {
    return [];
  }
}

/** A member that `members` lacks does nothing, whether it is called or extended as a class. */
export function createStub(members = {}) {
  return new Proxy(Object.assign(new SharedObject(), { getConstants: () => ({}) }, members), {
    // Libraries recognize a native object by its claim to have every key.
    has: () => true,
    get(target, name) {
      // With a `then`, awaiting the stub would never end.
      if (name in target || name === 'then') {
        return target[name];
      }
      return String(name).endsWith('Async') ? async () => undefined : function () {};
    },
  });
}

function createStubs(moduleNames) {
  return Object.fromEntries(moduleNames.map((name) => [name, createStub()]));
}

function createConstantsModule(constants) {
  return createStub({ ...constants, getConstants: () => constants });
}

function createAsyncStorageModule({ rows }) {
  return {
    multiGet: (keys, onDone) =>
      onDone(
        null,
        keys.map((key) => [key, rows.get(key) ?? null]),
      ),
    multiSet(pairs, onDone) {
      pairs.forEach(([key, value]) => rows.set(key, value));
      onDone();
    },
    multiRemove(keys, onDone) {
      keys.forEach((key) => rows.delete(key));
      onDone();
    },
  };
}

/** A file has the content of the image fixture of the same name. */
function createFileSystemModule(BundleUint8Array) {
  class FixtureFile {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    bytes() {
      return BundleUint8Array.from(
        fs.readFileSync(path.join(IMAGE_FIXTURE_DIRECTORY, path.basename(this.uri))),
      );
    }
    open() {
      const handle = createStub({
        readBytes: (lengthBytes) => this.bytes().slice(handle.offset, handle.offset + lengthBytes),
      });
      return handle;
    }
  }
  return createStub({
    cacheDirectory: 'file:///data/cache/',
    FileSystemDirectory: EmptyDirectory,
    FileSystemFile: FixtureFile,
  });
}

function createLocalizationModule(localization) {
  const { locales, uses24HourClock } = localization.getPreferences();
  return createStub({
    getLocales: () =>
      locales.map((locale) => ({ ...locale, languageRegionCode: locale.regionCode })),
    getCalendars: () => [{ uses24hourClock: uses24HourClock }],
  });
}

function createSqliteModule(database) {
  class NativeDatabase {
    async initAsync() {}
    async prepareAsync(statement, sql) {
      statement.sql = sql;
    }
  }
  class NativeStatement {
    async runAsync(_nativeDatabase, parametersByIndex) {
      this.rows = await database.executeSql(this.sql, Object.values(parametersByIndex));
      return { firstRowValues: Object.values(this.rows[0] ?? {}) };
    }
    getColumnNamesAsync = async () => Object.keys(this.rows[0] ?? {});
    getAllAsync = async () => this.rows.slice(1).map(Object.values);
    async finalizeAsync() {}
  }
  return createStub({ NativeDatabase, NativeStatement, defaultDatabaseDirectory: '/data/SQLite' });
}

/** The modules of React Native and of the libraries outside Expo. */
export function createTurboModules({ keyValueStorage }) {
  const window = { ...WINDOW_SIZE, scale: 1, fontScale: 1 };
  const modules = {
    AppState: createConstantsModule({ initialAppState: 'active' }),
    DeviceInfo: createConstantsModule({ Dimensions: { window, screen: window } }),
    // Every view has the size of the window, so a list renders its first rows.
    NativeDOMCxx: createStub({
      measureLayout: (_node, _ancestor, _onFailure, onSuccess) =>
        onSuccess(0, 0, window.width, window.height),
    }),
    NativeIdleCallbacksCxx: {
      requestIdleCallback: setImmediate,
      cancelIdleCallback: clearImmediate,
    },
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: createStub({ now: () => performance.now() }),
    PermissionsAndroid: { checkPermission: async () => true },
    PlatformConstants: createConstantsModule({
      Version: 34,
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
    RNCAsyncStorage: createAsyncStorageModule(keyValueStorage),
    RNDeviceInfo: createStub({ getSupportedAbis: async () => ['arm64-v8a'] }),
  };
  return { ...createStubs(STUBBED_TURBO_MODULES), ...modules };
}

/** A function of the app's own module is served by the fake port's function of the same name. */
export function createExpoModules(
  { database, fileSystem, installedApps, localization, notifications },
  BundleUint8Array,
) {
  const modules = {
    ExpoLocalization: createLocalizationModule(localization),
    ExpoSQLite: createSqliteModule(database),
    ExpoVideo: createStub({ VideoPlayer }),
    FileSystem: createFileSystemModule(BundleUint8Array),
    SparebyteApps: {
      ...installedApps,
      getIconUri: async (packageName) => `file:///cache/${packageName}.png`,
      getUsageAccessState: async () => ({ appOpMode: 0, hasPermission: true }),
      listUsageRecords: async () => [],
    },
    SparebyteDevice: createStub({ listSensors: async () => [] }),
    SparebyteFiles: createStub({
      ...fileSystem,
      getRootPath: () => ROOT_PATH,
      hasAllFilesAccess: () => true,
      listVolumes: async () => [],
      readMountTable: async () => '',
      getDiskSpace: () => fileSystem.getDiskSpace(fileSystem.internalVolume),
    }),
    SparebyteHardware: createStub({ listSystemFeatures: async () => [] }),
    SparebyteNotifications: createStub(notifications),
    SparebyteSpeaker: createStub({ getOutputTypes: () => [] }),
  };
  return {
    EventEmitter: SharedObject,
    NativeModule: SharedObject,
    SharedObject,
    SharedRef: SharedObject,
    getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    modules: { ...createStubs(STUBBED_EXPO_MODULES), ...modules },
  };
}

/** react-native-compressor gets its native object from Nitro. */
export function createNitroProxy() {
  return createStub({
    version: nitroVersion,
    createHybridObject: () => createStub(),
    box: (value) => createStub({ unbox: () => value }),
  });
}
