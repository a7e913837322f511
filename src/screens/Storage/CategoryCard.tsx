import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { SystemRow } from './SystemRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RingChart } from '../../components/RingChart';
import { CATEGORY_APPEARANCE, getCategoryTitle } from '../../components/storage/categoryAppearance';
import { useVolume } from '../../context/VolumeContext';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { getUsedBytes, type StorageSnapshot } from '../../domain/storage/storageSnapshot';
import { FILE_CATEGORIES, STORAGE_CATEGORIES } from '../../utils/fileCategories';
import { formatBytes } from '../../utils/formatNumber';

interface Props {
  index: StorageIndex;
  snapshot: StorageSnapshot;
  isComplete: boolean;
}

function describeFileCount(count: number): string {
  return plural(count, { one: '# file', other: '# files' });
}

export function CategoryCard({ index, snapshot, isComplete }: Props) {
  const navigation = useNavigation();
  const { rootPath } = useVolume();
  const { byCategory, totalBytes, freeBytes } = snapshot;
  const totalSize = formatBytes(totalBytes);
  const chartBytes = Object.values(byCategory).reduce(
    (sum, sizeBytes) => sum + sizeBytes,
    freeBytes,
  );

  return (
    <Card>
      <RingChart
        value={formatBytes(getUsedBytes(snapshot))}
        caption={t`of ${totalSize} used`}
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
          description={describeFileCount(snapshot.fileCounts[category])}
          valueText={formatBytes(byCategory[category])}
          onPress={() => navigation.navigate('Files', { category, rootPath })}
        />
      ))}
      <SystemRow index={index} systemBytes={byCategory.system} isComplete={isComplete} />
    </Card>
  );
}
