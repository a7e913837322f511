import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { findUnusedApps, type UnusedAppsResult } from '../../domain/apps/unusedApps';
import type { Suggestion } from '../../domain/suggestions/suggestion';

type UnusedAppsState = UnusedAppsResult | { status: 'loading' | 'failed' };

/** Reads the apps each time the screen gains focus, which follows a visit to the Apps tool. */
export function useUnusedApps(): { status: UnusedAppsState['status']; suggestion: Suggestion } {
  const { installedApps } = useServices();
  const [state, setState] = useState<UnusedAppsState>({ status: 'loading' });

  useFocusEffect(
    useCallback(() => {
      findUnusedApps(installedApps).then(setState, () => setState({ status: 'failed' }));
    }, [installedApps]),
  );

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
