export interface ApkIdentity {
  packageName: string;
  versionCode: number;
}

export interface InstalledAppsPort {
  /** Resolves to null if the manifest of the APK at `path` cannot be read. */
  getApkIdentity(path: string): Promise<ApkIdentity | null>;
  /** Resolves to null if `packageName` is not installed. */
  getInstalledVersionCode(packageName: string): Promise<number | null>;
  /** Shows Android's dialog that clears all apps' external caches. Needs all-files access. */
  requestCacheClear(): Promise<void>;
}
