import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import { useExclusiveTask } from '../../hooks/useExclusiveTask';
import type { InstalledApp } from '../../ports/installedApps';
import { useAppDispatch } from '../../store/hooks';
import { showError, showMessage } from '../../store/messageSlice';
import { uninstallApp } from '../../store/uninstallApp';

export function useAppActions({ packageName, label }: InstalledApp) {
  const { installedApps, sharing } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { runTask } = useExclusiveTask();

  function runAction(operation: string, action: () => Promise<void>, failureMessage: string): void {
    runTask(action).catch((error) => dispatch(showError(operation, error, failureMessage)));
  }

  async function requestUninstall(): Promise<void> {
    const outcome = await dispatch(uninstallApp(packageName));
    if (outcome === 'failed') {
      dispatch(showMessage(t`${label} wasn't uninstalled. You can also try from App info.`));
    } else if (outcome === 'uninstalled') {
      dispatch(showMessage(t`${label} was uninstalled.`));
      // The user can go back before Android's dialog appears.
      if (navigation.isFocused()) {
        navigation.goBack();
      }
    }
  }

  return {
    openApp: () =>
      runAction('openApp', () => installedApps.openApp(packageName), t`Couldn't open ${label}.`),
    openAppInfo: () =>
      runAction(
        'openAppInfo',
        () => installedApps.openAppInfo(packageName),
        t`Open Android Settings, then Apps, ${label}.`,
      ),
    sharePackageName: () =>
      runAction(
        'sharePackageName',
        () => sharing.shareText(packageName),
        t`Couldn't share the package name.`,
      ),
    uninstallApp: () =>
      runAction(
        'uninstallApp',
        requestUninstall,
        t`Android didn't open that dialog. Uninstall from App info.`,
      ),
  };
}
