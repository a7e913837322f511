import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import { useIndexStore } from '../../context/StorageIndexContext';
import { removePaths } from '../../domain/storage/indexUpdates';
import type { InstalledApp } from '../../ports/installedApps';
import { useAppDispatch } from '../../store/hooks';
import { showMessage } from '../../store/messageSlice';
import { refreshDiskSpace } from '../../store/storageStatusSlice';
import { useExclusiveTask } from '../../utils/useExclusiveTask';

export function useAppActions({ packageName, label }: InstalledApp) {
  const { fileSystem, installedApps, sharing } = useServices();
  const indexStore = useIndexStore();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runTask } = useExclusiveTask();

  function runAction(action: () => Promise<void>, failureMessage: string): void {
    runTask(action).catch(() => dispatch(showMessage(failureMessage)));
  }

  async function uninstallApp(): Promise<void> {
    const outcome = await installedApps.requestUninstall(packageName);
    if (outcome === 'failed') {
      dispatch(showMessage(`${label} wasn't uninstalled. You can also try from App info.`));
    } else if (outcome === 'uninstalled') {
      dispatch(showMessage(`${label} was uninstalled.`));
      dispatch(refreshDiskSpace());
      // Android deletes this directory with the app.
      const mediaDirectoryPath = `${fileSystem.rootPath}/Android/media/${packageName}`;
      indexStore.updateIndex((index) => removePaths(index, [mediaDirectoryPath]));
      // The user can go back before Android's dialog appears.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return {
    openApp: () => runAction(() => installedApps.openApp(packageName), `Couldn't open ${label}.`),
    openAppInfo: () =>
      runAction(
        () => installedApps.openAppInfo(packageName),
        `Open Android Settings, then Apps, ${label}.`,
      ),
    sharePackageName: () =>
      runAction(() => sharing.shareText(packageName), "Couldn't share the package name."),
    uninstallApp: () =>
      runAction(uninstallApp, "Android didn't open that dialog. Uninstall from App info."),
  };
}
