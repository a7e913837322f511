import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { DiskSpaceCard, LOW_STORAGE_FRACTION } from './DiskSpaceCard';
import { PausedQueueBanner } from './PausedQueueBanner';
import { ToolGrid } from './ToolGrid';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { FreeSpaceCard } from '../../components/storage/FreeSpaceCard';
import { TrashLink } from '../../components/storage/TrashRow';
import { useDiskSpace } from '../../context/VolumeContext';
import { getUsedFraction } from '../../domain/storage/storageSnapshot';
import { formatBytes } from '../../utils/formatNumber';

export function HomeScreen() {
  const navigation = useNavigation();
  const diskSpace = useDiskSpace();
  const freeSize = formatBytes(diskSpace?.freeBytes ?? 0);

  return (
    <Screen title="Sparebyte">
      <ScrollContent>
        <DiskSpaceCard />
        {diskSpace && getUsedFraction(diskSpace) > LOW_STORAGE_FRACTION && (
          <Banner
            icon="alert-outline"
            accent="orange"
            title={t`Low storage`}
            message={t`Only ${freeSize} left`}
            action={{ label: t`Find junk`, onPress: () => navigation.navigate('JunkScan') }}
          />
        )}
        <PausedQueueBanner />
        <FreeSpaceCard />
        <TrashLink />
        <ToolGrid />
      </ScrollContent>
    </Screen>
  );
}
