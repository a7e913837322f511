import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { findUnusedApps, type UnusedAppsResult } from '../../domain/apps/unusedApps';
import type { Suggestion } from '../../domain/suggestions/suggestion';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';

type UnusedAppsState = UnusedAppsResult | { status: 'loading' | 'failed' };

/** Reads the apps each time the screen becomes visible, as after a visit to the Apps tool. */
export function useUnusedApps(): { status: UnusedAppsState['status']; suggestion: Suggestion } {
  const { installedApps } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const loadApps = useCallback(() => findUnusedApps(installedApps), [installedApps]);
  const result = useAsyncResult('findUnusedApps', loadApps, { isPaused: !isScreenVisible });

  const state: UnusedAppsState = result.value ?? {
    status: result.status === 'failed' ? 'failed' : 'loading',
  };
  const { apps, totalBytes } = state.status === 'loaded' ? state : { apps: [], totalBytes: 0 };
  return {
    status: state.status,
    suggestion: {
      kind: 'unusedApps',
      apps,
      files: [],
      itemCount: apps.length,
      sizeBytes: totalBytes,
    },
  };
}
