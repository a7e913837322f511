import { useCallback, useMemo } from 'react';

import { useServices } from '../../context/ServicesContext';
import { separateAppMedia } from '../../domain/apps/appMedia';
import { findUnusedApps } from '../../domain/apps/unusedApps';
import { createPart } from '../../domain/plan/plan';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

/**
 * Reads the apps each time the screen becomes visible, as after Android's uninstall dialog. Their
 * sizes leave out their media, which other suggestions count.
 */
export function useUnusedApps(index: StorageIndex | null) {
  const { installedApps } = useServices();
  const loadApps = useCallback(() => findUnusedApps(installedApps), [installedApps]);
  const { status, value } = useAsyncResult('findUnusedApps', loadApps, {
    isPaused: !useIsScreenVisible(),
  });
  const suggestion = useMemo(() => {
    const apps = index && value?.status === 'loaded' ? separateAppMedia(value.apps, index) : [];
    apps.sort((left, right) => right.sizeBytes - left.sizeBytes);
    return createPart('unusedApps', { apps });
  }, [index, value]);
  return { status: value?.status ?? status, suggestion };
}
