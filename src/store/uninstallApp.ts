import { applyStorageChanges } from './applyStorageChanges';
import type { AppThunk } from './createAppStore';
import { getAppMediaPath } from '../domain/apps/appMedia';
import type { InstalledAppsPort } from '../ports/installedApps';

/** Shows Android's uninstall dialog. Android deletes the app's media directories with the app. */
export function uninstallApp(
  packageName: string,
): AppThunk<ReturnType<InstalledAppsPort['requestUninstall']>> {
  return async (dispatch, getState, { services }) => {
    const outcome = await services.installedApps.requestUninstall(packageName);
    if (outcome === 'uninstalled') {
      const { volumes } = getState().storageStatus;
      const paths = volumes.map(({ rootPath }) => getAppMediaPath(rootPath, packageName));
      await dispatch(applyStorageChanges(paths.map((path) => ({ type: 'vanished', path }))));
    }
    return outcome;
  };
}
