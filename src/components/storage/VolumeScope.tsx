import { t } from '@lingui/core/macro';
import { type RouteProp, useRoute } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { useVolumes, VolumeProvider } from '../../context/VolumeContext';
import { findVolume } from '../../domain/storage/volumes';
import { useShowVolume } from '../../hooks/useVolumeNavigation';
import type { StackRoutes } from '../../routes';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScrollContent } from '../ScrollContent';

/**
 * Provides the volume that the route names. A switch of volume, or its removal, unmounts the tool,
 * which aborts its running work.
 */
export function VolumeScope({ children }: PropsWithChildren) {
  const { params } = useRoute<RouteProp<StackRoutes, 'Files'>>();
  const showVolume = useShowVolume();
  const volumes = useVolumes();
  const [internalVolume] = volumes;
  const path = params?.rootPath ?? params?.revealedPath;
  const volume = path ? findVolume(volumes, path) : internalVolume;

  if (!volume) {
    return (
      <Screen title={t`Storage removed`}>
        <ScrollContent>
          <EmptyState
            icon="micro-sd"
            accent="orange"
            title={t`The card or drive was removed`}
            description={t`Insert it again to see its files.`}
            action={{ label: t`Show internal storage`, onPress: () => showVolume(internalVolume) }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <VolumeProvider key={volume.rootPath} value={volume}>
      {children}
    </VolumeProvider>
  );
}
