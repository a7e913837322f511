import { useState } from 'react';

import { sortByLabel } from './appListQuery';
import { useReloadTask } from './useReloadTask';
import { useServices } from '../../context/ServicesContext';
import { measureApps, type SizesByPackage } from '../../domain/apps/appSizes';
import { listUserApps, type UserApp } from '../../domain/apps/userApps';
import type { InstalledAppsPort } from '../../ports/installedApps';

type AppListState =
  | { status: 'loading' | 'failed' }
  | { status: 'loaded'; appsByLabel: UserApp[]; hasUsageAccess: boolean };

async function loadAppList(
  installedApps: InstalledAppsPort,
  signal: AbortSignal,
): Promise<AppListState> {
  try {
    const hasUsageAccess = await installedApps.hasUsageAccess();
    const appsByLabel = sortByLabel(await listUserApps(installedApps, signal));
    return { status: 'loaded', appsByLabel, hasUsageAccess };
  } catch {
    return { status: 'failed' };
  }
}

/** Loads the list and then its sizes. A reload keeps each earlier size until it is measured again. */
export function useAppList() {
  const { installedApps } = useServices();
  const [state, setState] = useState<AppListState>({ status: 'loading' });
  const [sizesByPackage, setSizesByPackage] = useState<SizesByPackage>(new Map());

  async function loadSizes(apps: UserApp[], signal: AbortSignal): Promise<void> {
    function mergeSizes(measuredSizes: SizesByPackage): void {
      if (!signal.aborted) {
        setSizesByPackage((previousSizes) => new Map([...previousSizes, ...measuredSizes]));
      }
    }
    const unmeasuredApps = apps.filter((app) => !sizesByPackage.has(app.packageName));
    const measuredApps = apps.filter((app) => sizesByPackage.has(app.packageName));
    const options = { signal, onProgress: mergeSizes };
    mergeSizes(await measureApps(installedApps, [...unmeasuredApps, ...measuredApps], options));
  }

  const reloadApps = useReloadTask(async (signal) => {
    const nextState = await loadAppList(installedApps, signal);
    if (signal.aborted) {
      return;
    }
    setState(nextState);
    if (nextState.status === 'loaded' && nextState.hasUsageAccess) {
      await loadSizes(nextState.appsByLabel, signal);
    } else {
      setSizesByPackage(new Map());
    }
  });

  return { state, sizesByPackage, reloadApps };
}
