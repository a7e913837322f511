import { useState } from 'react';

import { useReloadTask } from './useReloadTask';
import { useServices } from '../../context/ServicesContext';
import { type AppSizes, measureApp } from '../../domain/apps/appSizes';
import { loadUserApp, type UserApp } from '../../domain/apps/userApps';
import type { InstalledAppsPort } from '../../ports/installedApps';

type AppDetailState =
  | { status: 'loading' | 'failed' | 'removed' }
  | { status: 'loaded'; app: UserApp; hasUsageAccess: boolean };

async function loadAppDetail(
  installedApps: InstalledAppsPort,
  packageName: string,
): Promise<AppDetailState> {
  try {
    const hasUsageAccess = await installedApps.hasUsageAccess();
    const app = await loadUserApp(installedApps, packageName);
    return app ? { status: 'loaded', app, hasUsageAccess } : { status: 'removed' };
  } catch {
    return { status: 'failed' };
  }
}

/** Loads the app and then its sizes, which are undefined until then and null if unavailable. */
export function useAppDetail(packageName: string) {
  const { installedApps } = useServices();
  const [state, setState] = useState<AppDetailState>({ status: 'loading' });
  const [sizes, setSizes] = useState<AppSizes | null>();

  const reloadApp = useReloadTask(async (signal) => {
    const nextState = await loadAppDetail(installedApps, packageName);
    if (signal.aborted) {
      return;
    }
    setState(nextState);
    const nextSizes = await measureApp(installedApps, packageName);
    if (!signal.aborted) {
      setSizes(nextSizes);
    }
  });

  return { state, sizes, reloadApp };
}
