import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RingChart } from '../../components/RingChart';
import { CATEGORY_APPEARANCE, getCategoryTitle } from '../../components/storage/categoryAppearance';
import { useVolume } from '../../context/VolumeContext';
import { getUsedBytes, type StorageSnapshot } from '../../domain/storage/storageSnapshot';
import { useAppSelector } from '../../store/hooks';
import { FILE_CATEGORIES, STORAGE_CATEGORIES } from '../../utils/fileCategories';
import { formatBytes, formatCount } from '../../utils/formatNumber';

interface Props {
  snapshot: StorageSnapshot;
  isComplete: boolean;
}

function describeSystemCategory(isMediaOnly: boolean, isComplete: boolean): string {
  if (isMediaOnly) {
    return "Includes files Sparebyte can't see";
  }
  return isComplete ? 'Android, apps and their data' : 'Includes files not scanned yet';
}

export function CategoryCard({ snapshot, isComplete }: Props) {
  const navigation = useNavigation();
  const { rootPath } = useVolume();
  const isMediaOnly = useAppSelector((state) => state.storageStatus.access === 'media');
  const { byCategory, totalBytes, freeBytes } = snapshot;
  const chartBytes = Object.values(byCategory).reduce(
    (sum, sizeBytes) => sum + sizeBytes,
    freeBytes,
  );

  return (
    <Card>
      <RingChart
        value={formatBytes(getUsedBytes(snapshot))}
        caption={`of ${formatBytes(totalBytes)} used`}
        segments={STORAGE_CATEGORIES.map((category) => ({
          fraction: byCategory[category] / chartBytes,
          accent: CATEGORY_APPEARANCE[category].accent,
        }))}
      />
      {FILE_CATEGORIES.map((category) => (
        <ListRow
          key={category}
          {...CATEGORY_APPEARANCE[category]}
          title={getCategoryTitle(category)}
          description={formatCount(snapshot.fileCounts[category], 'file')}
          valueText={formatBytes(byCategory[category])}
          onPress={() => navigation.navigate('Files', { category, rootPath })}
        />
      ))}
      <ListRow
        {...CATEGORY_APPEARANCE.system}
        title={getCategoryTitle('system')}
        description={describeSystemCategory(isMediaOnly, isComplete)}
        valueText={formatBytes(byCategory.system)}
      />
    </Card>
  );
}
