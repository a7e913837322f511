import { useCallback, useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { type AppWithMedia, separateAppMedia } from '../../domain/apps/appMedia';
import { findUnusedApps } from '../../domain/apps/unusedApps';
import { createPart } from '../../domain/plan/plan';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/**
 * Reads the apps each time the screen becomes visible, as after Android's uninstall dialog. Their
 * sizes leave out their media, which other suggestions count. `withheldPackageNames` is undefined
 * while the kept copies are unknown, and any app with media could then hold one.
 */
export function useUnusedApps(
  index: StorageIndex | null,
  withheldPackageNames?: ReadonlySet<string>,
) {
  const { installedApps } = useServices();
  const loadApps = useCallback(() => findUnusedApps(installedApps), [installedApps]);
  const { status, value } = useAsyncResult('findUnusedApps', loadApps, {
    isPaused: !useIsScreenVisible(),
  });
  const suggestion = useMemo(() => {
    const apps = index && value?.status === 'loaded' ? separateAppMedia(value.apps, index) : [];
    const isWithheld = ({ packageName, mediaBytes }: AppWithMedia) =>
      withheldPackageNames?.has(packageName) ?? mediaBytes > 0;
    apps.sort((left, right) => right.sizeBytes - left.sizeBytes);
    return createPart('unusedApps', { apps: apps.filter((app) => !isWithheld(app)) });
  }, [index, value, withheldPackageNames]);
  return { status: value?.status ?? status, suggestion };
}
