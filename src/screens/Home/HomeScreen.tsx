import { useNavigation } from '@react-navigation/native';

import { DiskSpaceCard } from './DiskSpaceCard';
import { ToolGrid } from './ToolGrid';
import { Banner } from '../../components/Banner';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { FreeSpaceCard } from '../../components/storage/FreeSpaceCard';
import { useDiskSpace } from '../../context/VolumeContext';
import { getUsedFraction } from '../../domain/storage/storageSnapshot';
import { formatBytes } from '../../utils/formatNumber';

const LOW_STORAGE_FRACTION = 0.9;

export function HomeScreen() {
  const navigation = useNavigation();
  const diskSpace = useDiskSpace();

  return (
    <Screen title="Sparebyte">
      <ScrollContent>
        <DiskSpaceCard diskSpace={diskSpace} />
        {diskSpace && getUsedFraction(diskSpace) > LOW_STORAGE_FRACTION && (
          <Banner
            icon="alert-outline"
            accent="orange"
            title="Low storage"
            message={`Only ${formatBytes(diskSpace.freeBytes)} left`}
            action={{ label: 'Find junk', onPress: () => navigation.navigate('JunkScan') }}
          />
        )}
        <FreeSpaceCard />
        <ToolGrid />
      </ScrollContent>
    </Screen>
  );
}
