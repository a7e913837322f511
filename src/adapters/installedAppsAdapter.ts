import { ACTION_APP_INFO, openSpecialAccessPage, runActivity } from './activities';
import {
  activitiesModule,
  RESULT_CANCELED,
  RESULT_OK,
} from '../../modules/sparebyte/src/ActivitiesModule';
import { appsModule } from '../../modules/sparebyte/src/AppsModule';
import type { InstalledAppsPort } from '../ports/installedApps';

const ACTION_CLEAR_APP_CACHE = 'android.os.storage.action.CLEAR_APP_CACHE';
const ACTION_UNINSTALL_PACKAGE = 'android.intent.action.UNINSTALL_PACKAGE';
const ACTION_USAGE_ACCESS = 'android.settings.USAGE_ACCESS_SETTINGS';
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
    requestUsageAccess: () => openSpecialAccessPage(ACTION_USAGE_ACCESS, ACTION_USAGE_ACCESS),
    getStorageStats: (packageName) => appsModule.getStorageStats(packageName),
    getLastUseTimes,

    openApp: (packageName) => activitiesModule.startApp(packageName),
    async openAppInfo(packageName) {
      await runActivity(ACTION_APP_INFO, { packageName });
    },
    async requestUninstall(packageName) {
      const extras = { [EXTRA_RETURN_RESULT]: true };
      const resultCode = await runActivity(ACTION_UNINSTALL_PACKAGE, { packageName, extras });
      if (resultCode === RESULT_OK) {
        return 'uninstalled';
      }
      return resultCode === RESULT_CANCELED ? 'cancelled' : 'failed';
    },
    async requestCacheClear() {
      await runActivity(ACTION_CLEAR_APP_CACHE);
    },
  };
}
