import type {
  ApkIdentity,
  AppStorageStats,
  InstalledApp,
  InstalledAppsPort,
  InstalledPackage,
} from '../../src/ports/installedApps';
import { normalizeSearchText } from '../../src/utils/searchText';
import { DAY_MS, MB } from '../../src/utils/units';

/** A null field is one that the system cannot supply. */
export interface FakeApp extends InstalledApp, InstalledPackage {
  iconUri: string | null;
  storageStats: AppStorageStats | null;
  lastUsedAtMs: number | null;
}

interface FakePackages {
  apps?: FakeApp[];
  isUsageAccessGranted?: boolean;
  /** Version codes by package name. */
  installed?: Record<string, number>;
  /** Keyed by absolute path. Any other APK is unreadable. */
  apkFiles?: Record<string, ApkIdentity>;
}

interface FakeInstalledApps extends InstalledAppsPort {
  apps: FakeApp[];
  isUsageAccessGranted: boolean;
}

export function getTimeDaysAgo(dayCount: number): number {
  return Date.now() - dayCount * DAY_MS;
}

/** Returns a 10 MB user app that was installed a year ago and used yesterday. */
export function createFakeApp(label: string, overrides: Partial<FakeApp> = {}): FakeApp {
  return {
    packageName: `com.example.${normalizeSearchText(label).replace(/\W/g, '')}`,
    label,
    versionName: '1.0',
    installedAtMs: getTimeDaysAgo(365),
    hasLauncherEntry: true,
    isSystem: false,
    iconUri: null,
    storageStats: { appBytes: 10 * MB, dataBytes: 0, cacheBytes: 0 },
    lastUsedAtMs: getTimeDaysAgo(1),
    ...overrides,
  };
}

/** The user grants usage access and confirms an uninstall whenever asked. */
export function createFakeInstalledApps({
  apps = [],
  isUsageAccessGranted = true,
  installed = {},
  apkFiles = {},
}: FakePackages = {}): FakeInstalledApps {
  function findApp(packageName: string): FakeApp | undefined {
    return fake.apps.find((app) => app.packageName === packageName);
  }

  const fake: FakeInstalledApps = {
    apps,
    isUsageAccessGranted,
    getApkIdentity: async (path) => apkFiles[path] ?? null,
    getInstalledVersionCode: async (packageName) => installed[packageName] ?? null,
    listPackages: async () =>
      fake.apps.map(({ packageName, isSystem }) => ({ packageName, isSystem })),
    async getApp(packageName) {
      const app = findApp(packageName);
      if (!app) {
        return null;
      }
      const { label, versionName, installedAtMs, hasLauncherEntry } = app;
      return { packageName, label, versionName, installedAtMs, hasLauncherEntry };
    },
    async getIconUri(packageName) {
      const iconUri = findApp(packageName)?.iconUri;
      if (!iconUri) {
        throw new Error(`No icon for packageName ${packageName}`);
      }
      return iconUri;
    },

    hasUsageAccess: async () => fake.isUsageAccessGranted,
    async requestUsageAccess() {
      fake.isUsageAccessGranted = true;
    },
    async getStorageStats(packageName) {
      const storageStats = findApp(packageName)?.storageStats;
      if (!storageStats || !fake.isUsageAccessGranted) {
        throw new Error(`No storage stats for packageName ${packageName}`);
      }
      return storageStats;
    },
    async getLastUseTimes() {
      const lastUseTimes = new Map<string, number>();
      for (const { packageName, lastUsedAtMs } of fake.apps) {
        if (lastUsedAtMs !== null && fake.isUsageAccessGranted) {
          lastUseTimes.set(packageName, lastUsedAtMs);
        }
      }
      return lastUseTimes;
    },

    openApp: async () => undefined,
    openAppInfo: async () => undefined,
    async requestUninstall(packageName) {
      fake.apps = fake.apps.filter((app) => app.packageName !== packageName);
      return 'uninstalled';
    },
    requestCacheClear: async () => undefined,
  };
  return fake;
}
