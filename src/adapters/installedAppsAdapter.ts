import {
  ActivityAction,
  openApplication,
  ResultCode,
  startActivityAsync,
} from 'expo-intent-launcher';

import { openOwnSettingsPage, toPackageUri } from './packageIntents';
import { appsModule } from '../../modules/sparebyte/src/AppsModule';
import type { InstalledAppsPort } from '../ports/installedApps';

const ACTION_CLEAR_APP_CACHE = 'android.os.storage.action.CLEAR_APP_CACHE';
const ACTION_UNINSTALL_PACKAGE = 'android.intent.action.UNINSTALL_PACKAGE';
/** Makes the uninstall dialog return the outcome, and only after the package has been removed. */
const EXTRA_RETURN_RESULT = 'android.intent.extra.RETURN_RESULT';
const APP_OP_MODE_ALLOWED = 0;
const APP_OP_MODE_DEFAULT = 3;
const ICON_SIZE_PX = 144;

/** A foreground service counts as use: a music player or a VPN works without being opened. */
async function getLastUseTimes(): Promise<Map<string, number>> {
  const lastUseTimes = new Map<string, number>();
  for (const record of await appsModule.listUsageRecords()) {
    const usedAtMs = Math.max(record.activityUsedAtMs, record.foregroundServiceUsedAtMs);
    const latestUsedAtMs = lastUseTimes.get(record.packageName) ?? 0;
    if (usedAtMs >= record.intervalStartMs && usedAtMs > latestUsedAtMs) {
      lastUseTimes.set(record.packageName, usedAtMs);
    }
  }
  return lastUseTimes;
}

export function createInstalledAppsAdapter(): InstalledAppsPort {
  const cachedIconUris = new Map<string, string>();

  return {
    getApkIdentity: (path) => appsModule.getApkIdentity(path),
    getInstalledVersionCode: (packageName) => appsModule.getInstalledVersionCode(packageName),
    listPackages: () => appsModule.listPackages(),
    getApp: (packageName) => appsModule.getApp(packageName),
    async getIconUri(packageName) {
      const iconUri =
        cachedIconUris.get(packageName) ?? (await appsModule.getIconUri(packageName, ICON_SIZE_PX));
      cachedIconUris.set(packageName, iconUri);
      return iconUri;
    },

    async hasUsageAccess() {
      const { appOpMode, hasPermission } = await appsModule.getUsageAccessState();
      return appOpMode === APP_OP_MODE_DEFAULT ? hasPermission : appOpMode === APP_OP_MODE_ALLOWED;
    },
    async requestUsageAccess() {
      const action = ActivityAction.USAGE_ACCESS_SETTINGS;
      // Some phones have no page for a single app, only the list of all apps.
      await openOwnSettingsPage(action).catch(() => startActivityAsync(action));
    },
    getStorageStats: (packageName) => appsModule.getStorageStats(packageName),
    getLastUseTimes,

    openApp: async (packageName) => openApplication(packageName),
    async openAppInfo(packageName) {
      await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: toPackageUri(packageName),
      });
    },
    async requestUninstall(packageName) {
      const { resultCode } = await startActivityAsync(ACTION_UNINSTALL_PACKAGE, {
        data: toPackageUri(packageName),
        extra: { [EXTRA_RETURN_RESULT]: true },
      });
      if (resultCode === ResultCode.Success) {
        return 'uninstalled';
      }
      return resultCode === ResultCode.Canceled ? 'cancelled' : 'failed';
    },
    async requestCacheClear() {
      await startActivityAsync(ACTION_CLEAR_APP_CACHE);
    },
  };
}
