import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

import { Banner } from '../../components/Banner';
import { useJobStore } from '../../context/JobStoreContext';
import { isPending } from '../../domain/compressionQueue/job';
import { resumeQueue } from '../../domain/compressionQueue/queueCommands';

/** Renders nothing unless a compression job is waiting. */
export function PausedQueueBanner() {
  const navigation = useNavigation();
  const jobStore = useJobStore();
  const count = useSyncExternalStore(
    jobStore.subscribe,
    () => jobStore.getState().jobs.filter(isPending).length,
  );
  if (count === 0) {
    return null;
  }

  function openQueue(): void {
    resumeQueue(jobStore);
    navigation.navigate('Compressor');
  }

  return (
    <Banner
      icon="pause-circle-outline"
      title={t`Compression paused`}
      message={plural(count, { one: '# item left', other: '# items left' })}
      action={{ label: t`Resume`, onPress: openQueue }}
    />
  );
}
