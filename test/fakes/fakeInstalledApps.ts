import type { ApkIdentity, InstalledAppsPort } from '../../src/ports/installedApps';

interface FakePackages {
  /** Version codes by package name. */
  installed?: Record<string, number>;
  /** Keyed by absolute path. Any other APK is unreadable. */
  apkFiles?: Record<string, ApkIdentity>;
}

export function createFakeInstalledApps({
  installed = {},
  apkFiles = {},
}: FakePackages = {}): InstalledAppsPort {
  return {
    getApkIdentity: async (path) => apkFiles[path] ?? null,
    getInstalledVersionCode: async (packageName) => installed[packageName] ?? null,
    requestCacheClear: async () => undefined,
  };
}
