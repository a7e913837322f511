import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';

import { SystemRow } from './SystemRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { RingChart } from '../../components/RingChart';
import { CATEGORY_APPEARANCE, getCategoryTitle } from '../../components/storage/categoryAppearance';
import { TRASH_APPEARANCE, TrashRow } from '../../components/storage/TrashRow';
import { useVolume } from '../../context/VolumeContext';
import { type StorageIndex, sumSizes } from '../../domain/storage/storageIndex';
import { getUsedBytes, type StorageSnapshot } from '../../domain/storage/storageSnapshot';
import type { TrashContent } from '../../domain/trash/listTrash';
import { formatFileCount } from '../../i18n/formatText';
import { FILE_CATEGORIES } from '../../utils/fileCategories';
import { formatBytes } from '../../utils/formatNumber';

interface Props {
  index: StorageIndex;
  snapshot: StorageSnapshot;
  trash: TrashContent | undefined;
  isComplete: boolean;
}

export function CategoryCard({ index, snapshot, trash, isComplete }: Props) {
  const navigation = useNavigation();
  const { rootPath } = useVolume();
  const { byCategory, totalBytes, freeBytes } = snapshot;
  const totalSize = formatBytes(totalBytes);
  const slices = [
    ...FILE_CATEGORIES.map((category) => ({
      ...CATEGORY_APPEARANCE[category],
      sizeBytes: byCategory[category],
    })),
    { ...TRASH_APPEARANCE, sizeBytes: snapshot.trashBytes },
    { ...CATEGORY_APPEARANCE.system, sizeBytes: byCategory.system },
  ];
  const chartBytes = sumSizes(slices) + freeBytes;

  return (
    <Card>
      <RingChart
        value={formatBytes(getUsedBytes(snapshot))}
        caption={t`of ${totalSize} used`}
        segments={slices.map(({ accent, sizeBytes }) => ({
          accent,
          fraction: sizeBytes / chartBytes,
        }))}
      />
      {FILE_CATEGORIES.map((category) => (
        <ListRow
          key={category}
          {...CATEGORY_APPEARANCE[category]}
          title={getCategoryTitle(category)}
          description={formatFileCount(snapshot.fileCounts[category])}
          valueText={formatBytes(byCategory[category])}
          onPress={() => navigation.navigate('Files', { category, rootPath })}
        />
      ))}
      <TrashRow trash={trash} />
      <SystemRow index={index} systemBytes={byCategory.system} isComplete={isComplete} />
    </Card>
  );
}
