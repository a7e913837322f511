export interface ApkIdentity {
  packageName: string;
  versionCode: number;
}

export interface InstalledPackage {
  packageName: string;
  /** True for a preinstalled package, also after it has been updated. */
  isSystem: boolean;
}

export interface InstalledApp {
  packageName: string;
  label: string;
  versionName: string | null;
  installedAtMs: number;
  hasLauncherEntry: boolean;
}

export interface AppStorageStats {
  appBytes: number;
  /** Includes `cacheBytes`. */
  dataBytes: number;
  cacheBytes: number;
}

export interface InstalledAppsPort {
  /** Resolves to null if the manifest of the APK at `path` cannot be read. */
  getApkIdentity(path: string): Promise<ApkIdentity | null>;
  /** Resolves to null if `packageName` is not installed. */
  getInstalledVersionCode(packageName: string): Promise<number | null>;
  listPackages(): Promise<InstalledPackage[]>;
  /** Resolves to null if `packageName` is not installed. */
  getApp(packageName: string): Promise<InstalledApp | null>;
  /** Resolves to a data URI. Rejects if the icon cannot be loaded. */
  getIconUri(packageName: string): Promise<string>;

  hasUsageAccess(): Promise<boolean>;
  /** Opens the system settings page, and resolves when the user returns from it. */
  requestUsageAccess(): Promise<void>;
  /** Can take seconds. Rejects without usage access, or if the app's volume is not mounted. */
  getStorageStats(packageName: string): Promise<AppStorageStats>;
  /** Resolves to epoch milliseconds by package name, for the packages with a recorded use. */
  getLastUseTimes(): Promise<Map<string, number>>;

  openApp(packageName: string): Promise<void>;
  /** Opens the system's App info page, and resolves when the user returns from it. */
  openAppInfo(packageName: string): Promise<void>;
  /** Shows Android's uninstall dialog, and resolves once the uninstall has ended or was cancelled. */
  requestUninstall(packageName: string): Promise<'uninstalled' | 'cancelled' | 'failed'>;
  /** Shows Android's dialog that clears all apps' external caches. Needs all-files access. */
  requestCacheClear(): Promise<void>;
}
