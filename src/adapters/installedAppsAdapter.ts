import { startActivityAsync } from 'expo-intent-launcher';

import { appsModule } from '../../modules/sparebyte/src/AppsModule';
import type { InstalledAppsPort } from '../ports/installedApps';

const ACTION_CLEAR_APP_CACHE = 'android.os.storage.action.CLEAR_APP_CACHE';

export function createInstalledAppsAdapter(): InstalledAppsPort {
  return {
    getApkIdentity: (path) => appsModule.getApkIdentity(path),
    getInstalledVersionCode: (packageName) => appsModule.getInstalledVersionCode(packageName),
    async requestCacheClear() {
      await startActivityAsync(ACTION_CLEAR_APP_CACHE);
    },
  };
}
