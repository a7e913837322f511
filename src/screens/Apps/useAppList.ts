import { useCallback } from 'react';

import { sortByLabel } from './appListQuery';
import { useServices } from '../../context/ServicesContext';
import { measureApps, type SizesByPackage } from '../../domain/apps/appSizes';
import { listUserApps, type UserApp } from '../../domain/apps/userApps';
import { type LoadContext, useAsyncResult } from '../../hooks/useAsyncResult';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import type { InstalledAppsPort } from '../../ports/installedApps';

const NO_SIZES: SizesByPackage = new Map();

/** Measures the apps without a size first, and keeps each earlier size until it has a new one. */
async function updateSizes(
  installedApps: InstalledAppsPort,
  apps: UserApp[],
  signal: AbortSignal,
  { previousValue: previousSizes = NO_SIZES, setPartialValue }: LoadContext<SizesByPackage>,
): Promise<SizesByPackage> {
  const mergeSizes = (sizes: SizesByPackage) => new Map([...previousSizes, ...sizes]);
  const unmeasuredApps = apps.filter((app) => !previousSizes.has(app.packageName));
  const measuredApps = apps.filter((app) => previousSizes.has(app.packageName));
  const sizes = await measureApps(installedApps, [...unmeasuredApps, ...measuredApps], {
    signal,
    onProgress: (partialSizes) => setPartialValue(mergeSizes(partialSizes)),
  });
  return mergeSizes(sizes);
}

/**
 * Loads the list and then its sizes each time the screen becomes visible, because apps and usage
 * access change outside it.
 */
export function useAppList() {
  const { installedApps } = useServices();
  const isScreenVisible = useIsScreenVisible();

  const loadList = useCallback(
    async (signal: AbortSignal) => ({
      hasUsageAccess: await installedApps.hasUsageAccess(),
      appsByLabel: sortByLabel(await listUserApps(installedApps, signal)),
    }),
    [installedApps],
  );
  const listResult = useAsyncResult('listApps', loadList, { isPaused: !isScreenVisible });
  const appList = listResult.value;

  const loadSizes = useCallback(
    async (signal: AbortSignal, context: LoadContext<SizesByPackage>) =>
      appList?.hasUsageAccess
        ? updateSizes(installedApps, appList.appsByLabel, signal, context)
        : NO_SIZES,
    [appList, installedApps],
  );
  const sizesResult = useAsyncResult('measureApps', loadSizes, {
    isPaused: listResult.status !== 'loaded',
  });

  return {
    appList,
    sizesByPackage: sizesResult.value ?? NO_SIZES,
    hasFailed: listResult.status === 'failed',
    reloadApps: listResult.reload,
  };
}
