import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { measureApp } from '../../domain/apps/appSizes';
import { loadUserApp } from '../../domain/apps/userApps';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/**
 * Loads the app and then its sizes each time the screen becomes visible. `detail.app` is null if the
 * app is not installed. `sizes` is undefined until measured, and null if unavailable.
 */
export function useAppDetail(packageName: string) {
  const { installedApps } = useServices();
  const isScreenVisible = useIsScreenVisible();

  const loadDetail = useCallback(
    async () => ({
      hasUsageAccess: await installedApps.hasUsageAccess(),
      app: await loadUserApp(installedApps, packageName),
    }),
    [installedApps, packageName],
  );
  const detailResult = useAsyncResult('loadApp', loadDetail, { isPaused: !isScreenVisible });
  const detail = detailResult.value;

  const loadSizes = useCallback(
    async () =>
      detail?.app && detail.hasUsageAccess ? measureApp(installedApps, packageName) : null,
    [detail, installedApps, packageName],
  );
  const { value: sizes } = useAsyncResult('measureApp', loadSizes, {
    isPaused: detailResult.status !== 'loaded',
  });

  return {
    detail,
    sizes,
    hasFailed: detailResult.status === 'failed',
    reloadApp: detailResult.reload,
  };
}
